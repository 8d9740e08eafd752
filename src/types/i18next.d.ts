import 'i18next';

import type { PORTUGUESE_MESSAGES } from '../i18n/locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof PORTUGUESE_MESSAGES };
  }
}
