import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useLanguage } from '../../i18n/useLanguage';
import { useAppData } from '../../store/appContext';
import { useAction } from '../useAction';

export function useSignInState() {
  return useStore(useAppData().state);
}

export function useRequestCode() {
  const { requestCode } = useAppData();
  const language = useLanguage();
  return useMutation({ mutationFn: (email: string) => requestCode(email, language) });
}

export function useVerifyCode() {
  return useMutation({ mutationFn: useAppData().verifyCode });
}

export function useCancelSignIn() {
  return useAction(useAppData().cancelSignIn);
}
