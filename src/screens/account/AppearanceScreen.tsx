import { useTranslation } from 'react-i18next';

import { QuestionPreview } from '../../components/account/QuestionPreview';
import { SegmentedField } from '../../components/account/SegmentedField';
import { Column } from '../../components/ui/Flex';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import {
  LANGUAGE_PREFERENCES,
  QUESTION_TEXT_SIZES,
  THEME_PREFERENCES,
} from '../../data/settings/settingsRepository';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { READING_TEXT_STYLES } from '../../theme/tokens';

export function AppearanceScreen() {
  const { t } = useTranslation();
  const { mutate: updateSettings } = useUpdateSettings();
  const theme = useSetting('theme');
  const language = useSetting('language');
  const questionTextSize = useSetting('questionTextSize');
  return (
    <Page header={<TopBar title={t('account.appearance.title')} />}>
      <Column gap="lg">
        <SegmentedField
          label={t('account.appearance.theme')}
          choices={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`account.appearance.themes.${value}`),
          }))}
          value={theme}
          onChange={(value) => updateSettings({ theme: value })}
        />
        <SegmentedField
          label={t('account.appearance.language')}
          hint={t('account.appearance.languageHint')}
          choices={LANGUAGE_PREFERENCES.map((value) => ({
            value,
            label: t(`account.appearance.languages.${value}`),
          }))}
          value={language}
          onChange={(value) => updateSettings({ language: value })}
        />
        <SegmentedField
          label={t('account.appearance.textSize')}
          choices={QUESTION_TEXT_SIZES.map((value) => ({
            value,
            label: t(`account.appearance.textSizes.${value}`),
            sampleFontSize: READING_TEXT_STYLES[value].fontSize,
          }))}
          value={questionTextSize}
          onChange={(value) => updateSettings({ questionTextSize: value })}
        />
        <QuestionPreview />
      </Column>
    </Page>
  );
}
