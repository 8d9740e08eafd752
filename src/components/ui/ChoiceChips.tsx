import { CORNER, GAP, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import type { Choice } from './choice';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChoiceChips<Value>({ label, choices, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            {isSelected && <Icon name="check" size={14} tone="action" />}
            <Typography variant="label" tone={isSelected ? 'action' : undefined}>
              {choice.label}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
    paddingHorizontal: GAP.lg,
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: CORNER.round,
  },
  selected: { borderColor: palette.action.text, backgroundColor: palette.action.tint },
}));
