import { useTranslation } from 'react-i18next';

import { QuestionPreview } from '../../components/account/QuestionPreview';
import { TextSizePicker } from '../../components/account/TextSizePicker';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { Column } from '../../components/ui/Flex';
import { FormField } from '../../components/ui/FormField';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '../../data/settings/settingsRepository';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

export function AppearanceScreen() {
  const { t } = useTranslation();
  const { mutate: updateSettings } = useUpdateSettings();
  const theme = useSetting('theme');
  const language = useSetting('language');
  const questionTextSize = useSetting('questionTextSize');
  return (
    <Page header={<TopBar title={t('account.appearance.title')} />}>
      <Column gap="xl">
        <FormField label={t('account.appearance.theme')}>
          <ChoiceChips
            label={t('account.appearance.theme')}
            choices={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`account.appearance.themes.${value}`),
            }))}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
        </FormField>
        <FormField
          label={t('account.appearance.language')}
          hint={t('account.appearance.languageHint')}
        >
          <ChoiceChips
            label={t('account.appearance.language')}
            choices={LANGUAGE_PREFERENCES.map((value) => ({
              value,
              label: t(`account.appearance.languages.${value}`),
            }))}
            value={language}
            onChange={(value) => updateSettings({ language: value })}
          />
        </FormField>
        <TextSizePicker
          value={questionTextSize}
          onChange={(value) => updateSettings({ questionTextSize: value })}
        />
        <QuestionPreview />
      </Column>
    </Page>
  );
}
