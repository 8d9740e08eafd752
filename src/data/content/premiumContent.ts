import { Mutex } from 'async-mutex';

import type { ChunkCache } from './chunkCache';
import { incrementRevision, type ContentContext } from './contentContext';
import type { DownloadManager } from './downloadManager';

/**
 * The stored flag is set before any premium chunk is written and cleared after all are deleted,
 * so the next call completes a deletion that was interrupted.
 */
export function createPremiumContent(
  { state, premiumAccess, records }: ContentContext,
  downloadManager: DownloadManager,
  chunkCache: ChunkCache,
) {
  const mutex = new Mutex();

  async function grantAccess(): Promise<void> {
    await records.isPremium.updateValue(() => true);
    premiumAccess.setState(true);
  }

  async function revokeAccess(): Promise<void> {
    if (!records.isPremium.state.getState()) return;
    premiumAccess.setState(false);
    await downloadManager.downgradePacks();
    // A figure is requested by hash alone, so the cache cannot tell which entries are premium.
    await chunkCache.clearCache();
    await records.isPremium.updateValue(() => false);
  }

  premiumAccess.subscribe(() => incrementRevision(state));
  return {
    setPremiumAccess: (isPremium: boolean) =>
      mutex.runExclusive(isPremium ? grantAccess : revokeAccess),
  };
}
