import type { TFunction } from 'i18next';

import { AppError, getErrorCode } from '../lib/appError';

export function translateError(t: TFunction, error: unknown): string {
  // A newer server may send a code that this version cannot translate.
  const defaultValue = error instanceof AppError ? error.message : '';
  return t(`errors.${getErrorCode(error)}`, { defaultValue });
}
