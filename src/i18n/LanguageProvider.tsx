import { useMemo, type PropsWithChildren } from 'react';
import { useLocales } from 'expo-localization';
import { I18nextProvider } from 'react-i18next';

import type { LanguagePreference } from '../data/settings/settingsRepository';
import { createTranslator } from './createTranslator';
import { resolveLanguage } from './resolveLanguage';

type Props = PropsWithChildren<{ preference: LanguagePreference }>;

export function LanguageProvider({ preference, children }: Props) {
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(preference, deviceLanguageCodes);
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
