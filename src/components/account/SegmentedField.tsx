import { StyleSheet } from 'react-native';

import { GAP } from '../../theme/tokens';
import type { Choice } from '../ui/choice';
import { Row } from '../ui/Flex';
import { FormField, type FormFieldProps } from '../ui/FormField';
import { RadioOption } from '../ui/RadioOption';
import { Typography } from '../ui/Typography';

const SAMPLE_TEXT = 'Aa';

type Props<Value> = FormFieldProps & {
  /** With `sampleFontSize`, a segment shows sample text and keeps `label` for screen readers. */
  choices: (Choice<Value> & { sampleFontSize?: number })[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A few choices that share the width of one row. They wrap at a large font scale. */
export function SegmentedField<Value>({ choices, value, onChange, ...fieldProps }: Props<Value>) {
  return (
    <FormField {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} align="stretch" isWrapping>
        {choices.map(({ value: choiceValue, label, sampleFontSize }) => {
          const isSelected = choiceValue === value;
          const isSample = sampleFontSize !== undefined;
          return (
            <RadioOption
              key={label}
              aria-label={label}
              isSelected={isSelected}
              onPress={() => onChange(choiceValue)}
              style={styles.segment}
            >
              <Typography
                variant={isSample ? 'pageTitle' : 'label'}
                weight={isSelected ? 'bold' : 'medium'}
                tone={isSelected ? 'action' : undefined}
                style={isSample && { fontSize: sampleFontSize }}
              >
                {isSample ? SAMPLE_TEXT : label}
              </Typography>
            </RadioOption>
          );
        })}
      </Row>
    </FormField>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, paddingHorizontal: GAP.sm },
});
