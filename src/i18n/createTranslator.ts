import { createInstance, type i18n } from 'i18next';

import type { Language } from '@certame/contract';

import { ENGLISH_MESSAGES } from './locales/en';
import { PORTUGUESE_MESSAGES } from './locales/pt-BR';

/**
 * Plural messages are `key`, `key_one` and `key_zero`. These give the same text with and without
 * `Intl.PluralRules`, which Hermes lacks.
 */
export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'pt-BR',
    resources: {
      'pt-BR': { translation: PORTUGUESE_MESSAGES },
      en: { translation: ENGLISH_MESSAGES },
    },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
