import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import type { ServerErrorCode } from '@certame/contract';

import { createApi } from '../../lib/api/createApi';
import { AppError, ignoreError } from '../../lib/appError';
import type { DataServices } from '../../lib/services/dataServices';
import { openUserSession, type Credentials, type UserData, type UserSession } from '../userData';
import { waitWithTimeout } from '../waitWithTimeout';
import type { AuthStorage, PendingCode } from './authStorage';

const SIGN_OUT_UPLOAD_TIMEOUT_MS = 5_000;

export type SignOutReason = 'userRequest' | 'unauthorized' | 'accountDeleted';

export type AppDataState = {
  userData: UserData | null;
  /** Not null while the code screen should be shown. */
  pendingCode: PendingCode | null;
  /** Why the last session ended. `IntroductionScreen` shows a retry message for `unauthorized`. */
  signOutReason: SignOutReason | null;
};

/** Owns the current session. Its transitions run one at a time. */
export function createSessionManager(
  services: DataServices,
  authStorage: AuthStorage,
  state: StoreApi<AppDataState>,
) {
  const mutex = new Mutex();
  let session: UserSession | null = null;

  /** Unlike the session's own client, this one is not aborted when the session closes. */
  function createAccountApi(token: string) {
    const onUnauthorized = (errorCode: ServerErrorCode) => handleUnauthorized(token, errorCode);
    return createApi({ baseUrl: services.apiUrl, token, onUnauthorized }).account;
  }

  async function endSession(signOutReason: SignOutReason | null): Promise<void> {
    const endedSession = session;
    session = null;
    state.setState({ userData: null, signOutReason });
    await endedSession?.closeSession();
  }

  function handleUnauthorized(token: string, errorCode: ServerErrorCode): void {
    void mutex.runExclusive(async () => {
      if (session?.token !== token) return;
      if (errorCode === 'account_deleted') return eraseSession(session).catch(ignoreError);
      // If the removal fails, the server refuses the token again at the next launch.
      await authStorage.removeAuth().catch(ignoreError);
      await endSession('unauthorized');
    });
  }

  /** Best effort: opening the next user's data deletes any premium chunk that remains. */
  async function deletePremiumChunks({ userData }: UserSession): Promise<void> {
    await userData.content.setPremiumAccess(false).catch(ignoreError);
  }

  async function eraseSession(deletedSession: UserSession): Promise<void> {
    const { userData, releasePins, closeSession } = deletedSession;
    await deletePremiumChunks(deletedSession);
    await releasePins().catch(ignoreError);
    await closeSession();
    // The session ends last: a new sign-in would overwrite the erasure's record.
    await authStorage.eraseUser(userData.userId).finally(() => endSession('accountDeleted'));
  }

  return {
    startSession: (credentials: Credentials) =>
      mutex.runExclusive(async () => {
        session = await openUserSession(services, credentials, (errorCode) =>
          handleUnauthorized(credentials.token, errorCode),
        );
        state.setState({ userData: session.userData, pendingCode: null, signOutReason: null });
      }),
    prepareSignOut: async () => {
      if (!session) return 0;
      const { sync } = session.userData;
      await waitWithTimeout(sync.uploadNow(), SIGN_OUT_UPLOAD_TIMEOUT_MS);
      return sync.state.getState().unsentItemCount;
    },
    signOut: () =>
      mutex.runExclusive(async () => {
        if (!session) return;
        await authStorage.removeAuth();
        createAccountApi(session.token).signOut().catch(ignoreError);
        await deletePremiumChunks(session);
        await endSession('userRequest');
      }),
    deleteAccount: () =>
      mutex.runExclusive(async () => {
        if (!session) throw new AppError('unauthorized', 'deleteAccount() needs a signed-in user');
        await createAccountApi(session.token).deleteAccount();
        await eraseSession(session);
      }),
    closeAppData: () => mutex.runExclusive(() => endSession(null)),
  };
}
