import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { GAP } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { getOptionFrameStyle } from '../question/optionAppearance';
import { OptionMarker } from '../question/OptionMarker';
import { QuestionText } from '../question/QuestionText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Heading } from '../ui/Heading';

/** A stem and an option as the player draws them with the current settings. */
export function QuestionPreview() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Column gap="sm">
      <Heading variant="overline" tone="neutral">
        {t('account.appearance.preview.title')}
      </Heading>
      <Card tone="neutral">
        <QuestionText text={t('account.appearance.preview.stem')} format="plain" weight="medium" />
      </Card>
      <Row gap="md" style={[styles.option, getOptionFrameStyle(palette, 'idle')]}>
        <OptionMarker optionKey="A" status="idle" />
        <QuestionText text={t('account.appearance.preview.option')} format="plain" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { padding: GAP.md },
});
