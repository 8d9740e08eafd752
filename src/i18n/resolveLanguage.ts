import type { Language } from '@certame/contract';

import type { LanguagePreference } from '../data/settings/settingsRepository';

/** `deviceLanguageCodes` are in the user's order of preference. Portuguese is the fallback. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== 'system') return preference;
  const supportedCode = deviceLanguageCodes.find((code) => code === 'pt' || code === 'en');
  return supportedCode === 'en' ? 'en' : 'pt-BR';
}
