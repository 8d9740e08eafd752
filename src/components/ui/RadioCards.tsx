import { CONTROL_HEIGHT, CORNER, GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import type { Choice } from './choice';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  /** `description` goes below the label, and `detail`, such as a price, beside it. */
  choices: (Choice<Value> & { description?: string; detail?: string })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function RadioCards<Value>({ label, choices, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <Row isExpanded isWrapping justify="space-between">
              <Column style={styles.labels}>
                <Typography variant="cardTitle">{choice.label}</Typography>
                {choice.description !== undefined && (
                  <Typography variant="supporting" tone="neutral">
                    {choice.description}
                  </Typography>
                )}
              </Column>
              {choice.detail !== undefined && (
                <Typography variant="cardTitle" weight="bold">
                  {choice.detail}
                </Typography>
              )}
            </Row>
            <Icon
              name={isSelected ? 'selected' : 'unselected'}
              tone={isSelected ? 'action' : 'neutral'}
              size={22}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: CORNER.card,
  },
  selected: { borderColor: palette.action.text, backgroundColor: palette.action.tint },
  labels: { flexShrink: 1 },
}));
