import { StyleSheet } from 'react-native';

import { CORNER, GAP, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import type { Choice } from './choice';
import { Row } from './Flex';
import { Icon } from './Icon';
import { RadioOption } from './RadioOption';
import { Typography } from './Typography';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChoiceChips<Value>({ label, choices, value, onChange }: Props<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <RadioOption
            key={choice.label}
            isSelected={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.chip}
          >
            {isSelected && <Icon name="check" size={14} tone="action" />}
            <Typography variant="label" tone={isSelected ? 'action' : undefined}>
              {choice.label}
            </Typography>
          </RadioOption>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    gap: GAP.xs,
    borderRadius: CORNER.round,
  },
});
