import type { TokenStorage } from '../../src/lib/services/dataServices';

export type MemoryTokenStorage = TokenStorage & {
  token: string | null;
  /** While false, every operation rejects, as with a locked or corrupted keystore. */
  isAvailable: boolean;
};

export function createMemoryTokenStorage(): MemoryTokenStorage {
  function assertAvailable(): void {
    if (!tokenStorage.isAvailable) throw new Error('The secure store is unavailable');
  }

  const tokenStorage: MemoryTokenStorage = {
    token: null,
    isAvailable: true,
    async readToken() {
      assertAvailable();
      return tokenStorage.token;
    },
    async writeToken(token) {
      assertAvailable();
      tokenStorage.token = token;
    },
    async deleteToken() {
      assertAvailable();
      tokenStorage.token = null;
    },
  };
  return tokenStorage;
}
