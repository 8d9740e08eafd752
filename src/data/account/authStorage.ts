import { addMinutes } from 'date-fns/addMinutes';

import { SIGN_IN_CODE_TTL_MINUTES, type Profile } from '@certame/contract';

import { AppError, ignoreError } from '../../lib/appError';
import type { DataServices } from '../../lib/services/dataServices';
import { createDeviceScope, createUserScope } from '../storage/storageScopes';
import type { Credentials } from '../userData';

const AUTH_RECORD_KEY = 'auth';

export type PendingCode = { email: string; requestedAt: string };

/**
 * The token counts only beside a `signedIn` record. That record is thereby the install marker: the
 * secure store survives a reinstall on iOS, and this record does not.
 */
type AuthRecord =
  | { status: 'codeSent'; pendingCode: PendingCode }
  | { status: 'signedIn'; profile: Profile }
  | { status: 'erasing'; userId: string };

type StoredAuth = { credentials: Credentials | null; pendingCode: PendingCode | null };

export type AuthStorage = {
  /** Also completes a sign-out or an erasure that a crash interrupted. */
  restoreAuth: () => Promise<StoredAuth>;
  savePendingCode: (pendingCode: PendingCode) => Promise<void>;
  saveCredentials: (credentials: Credentials) => Promise<void>;
  removeAuth: () => Promise<void>;
  eraseUser: (userId: string) => Promise<void>;
};

export function createAuthStorage({ storage, tokenStorage, clock }: DataServices): AuthStorage {
  const deviceStorage = createDeviceScope(storage);
  const writeRecord = (record: AuthRecord) => deviceStorage.writeJson(AUTH_RECORD_KEY, record);
  const deleteToken = () => tokenStorage.deleteToken().catch(ignoreError);

  async function removeAuth(): Promise<void> {
    await deviceStorage.removeKeys([AUTH_RECORD_KEY]);
    await deleteToken();
  }

  async function eraseUser(userId: string): Promise<void> {
    await writeRecord({ status: 'erasing', userId });
    const userStorage = createUserScope(storage, userId);
    await userStorage.removeKeys(await userStorage.listKeys());
    await removeAuth();
  }

  function isCodeExpired({ requestedAt }: PendingCode): boolean {
    return clock.getNow() >= addMinutes(requestedAt, SIGN_IN_CODE_TTL_MINUTES);
  }

  return {
    async restoreAuth() {
      const record = await deviceStorage.readJson<AuthRecord>(AUTH_RECORD_KEY);
      if (record?.status === 'signedIn') {
        // The record is kept, so the session returns if the secure store works at the next launch.
        const token = await tokenStorage.readToken().catch(ignoreError);
        return {
          credentials: token ? { token, profile: record.profile } : null,
          pendingCode: null,
        };
      }
      await deleteToken();
      if (record?.status === 'erasing') await eraseUser(record.userId);
      const isCodePending = record?.status === 'codeSent' && !isCodeExpired(record.pendingCode);
      return { credentials: null, pendingCode: isCodePending ? record.pendingCode : null };
    },
    savePendingCode: (pendingCode) => writeRecord({ status: 'codeSent', pendingCode }),
    async saveCredentials({ token, profile }) {
      // The record is `codeSent` until the token is stored, so no crash pairs it with another user.
      await tokenStorage.writeToken(token).catch((cause: unknown) => {
        throw new AppError('storage_failed', 'Writing the token to the secure store failed', {
          cause,
        });
      });
      await writeRecord({ status: 'signedIn', profile });
    },
    removeAuth,
    eraseUser,
  };
}
