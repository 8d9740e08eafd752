import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { MAX_EMAIL_LENGTH } from '@certame/contract';

import { getErrorCode } from '../../lib/appError';
import { useRequestCode, useSignInState } from './useSignIn';

// `email()` alone accepts a domain without a dot, such as `ana@gmail`.
const EMAIL_FORM_SCHEMA = object({
  email: string().trim().required().max(MAX_EMAIL_LENGTH).email().matches(/@.+\./),
});

export function useEmailForm(onCodeSent: () => void) {
  const { pendingCode } = useSignInState();
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(EMAIL_FORM_SCHEMA),
    defaultValues: { email: pendingCode?.email ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const isRefusedByServer = getErrorCode(codeRequest.error) === 'invalid_request';
  const submitForm = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: onCodeSent });
  });

  return {
    email: field.value,
    setEmail: field.onChange,
    isEmailInvalid: fieldState.invalid || isRefusedByServer,
    requestError: isRefusedByServer ? null : codeRequest.error,
    isSending: codeRequest.isPending,
    sendCode: () => void submitForm(),
  };
}
