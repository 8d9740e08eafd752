import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { translateError } from '../i18n/translateError';
import { showToast } from '../store/toastStore';

/** A mutation whose failure appears in a toast. A form uses `useMutation` and `ErrorNotice`. */
export function useAction<Result, Input = void>(runAction: (input: Input) => Promise<Result>) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input: Input) => runAction(input),
    onError: (error) => showToast(translateError(t, error)),
  });
}
