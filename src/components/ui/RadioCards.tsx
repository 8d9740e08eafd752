import { StyleSheet } from 'react-native';

import { GAP } from '../../theme/tokens';
import type { Choice } from './choice';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { RadioOption } from './RadioOption';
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
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <RadioOption
            key={choice.label}
            isSelected={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.card}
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
          </RadioOption>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.md, paddingVertical: GAP.md },
  labels: { flexShrink: 1 },
});
