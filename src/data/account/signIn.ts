import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import { SIGN_IN_CODE_LENGTH, type Language } from '@certame/contract';

import { createApi } from '../../lib/api/createApi';
import { AppError, getErrorCode } from '../../lib/appError';
import type { DataServices } from '../../lib/services/dataServices';
import type { Credentials } from '../userData';
import type { AuthStorage } from './authStorage';
import type { AppDataState } from './sessionManager';

function parseCode(typedCode: string): string {
  const code = typedCode.replace(/\D/g, '');
  if (code.length === SIGN_IN_CODE_LENGTH) return code;
  throw new AppError(
    'invalid_code',
    `typedCode has ${code.length} digits, expected ${SIGN_IN_CODE_LENGTH}`,
  );
}

export function createSignInOperations(
  { apiUrl, clock }: DataServices,
  authStorage: AuthStorage,
  state: StoreApi<AppDataState>,
  startSession: (credentials: Credentials) => Promise<void>,
) {
  const api = createApi({ baseUrl: apiUrl });
  const mutex = new Mutex();

  /** Skips a call that a completed sign-in made obsolete, such as a tap that follows autofill. */
  function runWhileSignedOut(operation: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!state.getState().userData) await operation();
    });
  }

  return {
    requestCode: (typedEmail: string, language: Language) =>
      runWhileSignedOut(async () => {
        const email = typedEmail.trim().toLowerCase();
        const isResend = state.getState().pendingCode?.email === email;
        await api.account.requestCode({ email, language }).catch((error: unknown) => {
          // The cooldown means that a valid code was just sent, so the code screen can open.
          if (isResend || getErrorCode(error) !== 'resend_cooldown') throw error;
        });
        const pendingCode = { email, requestedAt: clock.getNow().toISOString() };
        await authStorage.savePendingCode(pendingCode);
        state.setState({ pendingCode, signOutReason: null });
      }),
    cancelSignIn: () =>
      runWhileSignedOut(async () => {
        await authStorage.removeAuth();
        state.setState({ pendingCode: null });
      }),
    verifyCode: (typedCode: string) =>
      runWhileSignedOut(async () => {
        const email = state.getState().pendingCode?.email;
        if (!email) throw new AppError('code_expired', 'verifyCode() needs a pendingCode');
        const credentials = await api.account.verifyCode({ email, code: parseCode(typedCode) });
        await authStorage.saveCredentials(credentials);
        await startSession(credentials);
      }),
  };
}
