import type { BillingService } from './billingService';

/** The subset of AsyncStorage that the app uses. `multiSet` is not atomic on iOS. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

export type TokenStorage = {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type CryptoService = {
  createUuid: () => string;
  /** Resolves to the SHA-256 of the UTF-8 text, in lower-case hex. */
  computeSha256: (text: string) => Promise<string>;
};

export type Clock = { getNow: () => Date };

export type NetworkMonitor = {
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  addListener: (listener: (isConnected: boolean) => void) => () => void;
};

/** Everything that the data layer needs from the platform. */
export type DataServices = {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  crypto: CryptoService;
  clock: Clock;
  network: NetworkMonitor;
  billing: BillingService;
};
