import { useTranslation } from 'react-i18next';

import { translateError } from '../i18n/translateError';
import { showToast } from '../store/toastStore';

/**
 * Returns a function that shows `error` in a toast. The answer loop uses it instead of `useAction`,
 * whose pending and settled states each render the whole question again.
 */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return (error) => showToast(translateError(t, error));
}
