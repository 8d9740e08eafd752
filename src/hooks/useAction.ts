import { useMutation } from '@tanstack/react-query';

import { useErrorToast } from './useErrorToast';

/** A mutation whose failure appears in a toast. A form uses `useMutation` and `ErrorNotice`. */
export function useAction<Result, Input = void>(runAction: (input: Input) => Promise<Result>) {
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (input: Input) => runAction(input),
    onError: showErrorToast,
  });
}
