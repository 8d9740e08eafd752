import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { QUESTION_TEXT_SIZES, type QuestionTextSize } from '../../data/settings/settingsRepository';
import { READING_TEXT_STYLES } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { getOptionFrameStyle } from '../question/optionAppearance';
import { Row } from '../ui/Flex';
import { FormField } from '../ui/FormField';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

type Props = { value: QuestionTextSize; onChange: (value: QuestionTextSize) => void };

export function TextSizePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t('account.appearance.textSize');
  return (
    <FormField label={label} hint={t(`account.appearance.textSizes.${value}`)}>
      <Row role="radiogroup" aria-label={label} align="stretch">
        {QUESTION_TEXT_SIZES.map((size) => {
          const isSelected = size === value;
          return (
            <Touchable
              key={size}
              role="radio"
              aria-label={t(`account.appearance.textSizes.${size}`)}
              aria-checked={isSelected}
              onPress={() => onChange(size)}
              style={[
                styles.option,
                getOptionFrameStyle(palette, isSelected ? 'selected' : 'idle'),
              ]}
            >
              <Typography
                variant="pageTitle"
                weight={isSelected ? 'bold' : 'regular'}
                tone={isSelected ? 'action' : undefined}
                isCompact
                style={{ fontSize: READING_TEXT_STYLES[size].fontSize }}
              >
                Aa
              </Typography>
            </Touchable>
          );
        })}
      </Row>
    </FormField>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
