import { useTranslation } from 'react-i18next';

import type { Language } from '@certame/contract';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'pt-BR';
}
