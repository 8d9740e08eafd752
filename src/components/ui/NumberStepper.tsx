import { TextInput } from 'react-native';
import { useTranslation } from 'react-i18next';

import { COMPACT_MAX_FONT_SCALE, CORNER, FONT_FAMILY, GAP, TEXT_STYLES } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { ChoiceChips } from './ChoiceChips';
import { Column, Row } from './Flex';
import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

const STEP = 5;

type Props = FormFieldProps & {
  unit: string;
  minimum: number;
  maximum: number;
  presets: number[];
  /** NaN while the input is empty. A typed value may be out of range: the form validates it. */
  value: number;
  onChange: (value: number) => void;
};

/** An integer that is typed, stepped in fives or picked from presets. */
export function NumberStepper({
  unit,
  minimum,
  maximum,
  presets,
  value,
  onChange,
  ...fieldProps
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label } = fieldProps;

  function addToValue(difference: number): void {
    onChange(Math.min(maximum, Math.max(minimum, (value || 0) + difference)));
  }

  return (
    <FormField {...fieldProps}>
      <Row style={styles.panel}>
        <IconButton
          icon="decrease"
          variant="outlined"
          label={t('common.decrease', { label })}
          isDisabled={value <= minimum}
          onPress={() => addToValue(-STEP)}
        />
        <Column isExpanded>
          <TextInput
            aria-label={`${label}, ${unit}`}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={String(maximum).length}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            hitSlop={GAP.md}
            value={Number.isNaN(value) ? '' : String(value)}
            onChangeText={(text) => onChange(Number.parseInt(text, 10))}
            style={styles.input}
          />
          <Typography variant="caption" tone="neutral" align="center" isCompact>
            {unit}
          </Typography>
        </Column>
        <IconButton
          icon="increase"
          variant="outlined"
          label={t('common.increase', { label })}
          isDisabled={value >= maximum}
          onPress={() => addToValue(STEP)}
        />
      </Row>
      <ChoiceChips
        label={label}
        choices={presets.map((preset) => ({ value: preset, label: String(preset) }))}
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    padding: GAP.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER.card,
    backgroundColor: palette.panel,
  },
  input: {
    padding: 0,
    textAlign: 'center',
    fontFamily: FONT_FAMILY.bold,
    fontSize: TEXT_STYLES.pageTitle.fontSize,
    color: palette.text,
  },
}));
