import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@certame/contract';

import type { DataServices } from '../lib/services/dataServices';
import { createAuthStorage } from './account/authStorage';
import { openOperatorContactCache, type OperatorContactCache } from './account/operatorContact';
import { createSessionManager, type AppDataState } from './account/sessionManager';
import { createSignInOperations } from './account/signIn';
import { checkStorageFormat } from './storage/storageFormat';
import { createDeviceScope } from './storage/storageScopes';

export type { UserData } from './userData';

/** The entry point of the data layer. Every operation rejects with an `AppError`. */
export type AppData = {
  state: StoreApi<AppDataState>;
  operatorContact: OperatorContactCache;
  /** Sends a sign-in code, or resends it, and sets `pendingCode`. */
  requestCode: (email: string, language: Language) => Promise<void>;
  /** Clears `pendingCode`. */
  cancelSignIn: () => Promise<void>;
  /** Sets `userData`. Ignores everything but the digits of `code`. */
  verifyCode: (code: string) => Promise<void>;
  /** Uploads for at most 5 s, and resolves to the number of items that are still unsent. */
  prepareSignOut: () => Promise<number>;
  /** Works offline. Unsent items stay on the device until the same user signs in again. */
  signOut: () => Promise<void>;
  /** Needs a connection. Also erases the user's data from the device. */
  deleteAccount: () => Promise<void>;
  /** Stops all timers and requests. The user is still signed in at the next `openAppData`. */
  closeAppData: () => Promise<void>;
};

/** Waits for local storage only. The launch sync continues in the background. */
export async function openAppData(services: DataServices): Promise<AppData> {
  await checkStorageFormat(createDeviceScope(services.storage));
  const authStorage = createAuthStorage(services);
  const [{ credentials, pendingCode }, operatorContact] = await Promise.all([
    authStorage.restoreAuth(),
    openOperatorContactCache(services),
  ]);

  const state = createStore<AppDataState>(() => ({
    userData: null,
    pendingCode,
    signOutReason: null,
  }));
  const { startSession, ...sessionOperations } = createSessionManager(services, authStorage, state);
  if (credentials) await startSession(credentials);

  return {
    state,
    operatorContact,
    ...createSignInOperations(services, authStorage, state, startSession),
    ...sessionOperations,
  };
}
