import type { Api } from '../lib/api/createApi';
import type { Clock, CryptoService } from '../lib/services/dataServices';
import type { ContentRepository } from './content/contentTypes';
import type { ProgressRepository } from './progress/progressRepository';
import type { ScopedStorage } from './storage/scopedStorage';

/** What every repository of the signed-in user is opened with. */
export type RepositoryDependencies = {
  userId: string;
  /** The keys of this user. */
  storage: ScopedStorage;
  /** The keys that all users of the device share. */
  deviceStorage: ScopedStorage;
  /** Bound to this user's token. */
  api: Api;
  clock: Clock;
  crypto: CryptoService;
  /** Tells the sync engine that a write is waiting for upload. */
  scheduleUpload: () => void;
};

/** What the repositories that record answers need in addition. */
export type StudyDependencies = RepositoryDependencies & {
  content: ContentRepository;
  progress: ProgressRepository;
  isPremiumUser: () => boolean;
};
