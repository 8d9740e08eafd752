import { Mutex } from 'async-mutex';

import type { ChunkReference } from '@certame/contract';

import { splitIntoBatches } from '../../domain/content/chunkBatches';
import { listHashes, sumChunkBytes } from '../../domain/content/packChunks';
import type { ContentContext } from './contentContext';
import { rejectOnAbort } from './rejectOnAbort';

const RESERVED_SPACE_KEY = 'reservedSpace';
/** Enough for a few thousand answers. */
const RESERVED_SPACE_BYTES = 1_000_000;

export function createChunkDownloader({ storage, chunkStore, client }: ContentContext) {
  // A batch is sized to use a slow connection alone: two at once would both time out.
  const requestMutex = new Mutex();
  let runningCount = 0;

  async function downloadBatch(batch: ChunkReference[], signal: AbortSignal): Promise<void> {
    const request = requestMutex.runExclusive(() => client.fetchChunks(listHashes(batch), signal));
    await chunkStore.writeChunks(await rejectOnAbort(request, signal));
  }

  /**
   * Storage does not report its free space, so a placeholder occupies some during the download.
   * Whether the download completes or fills the storage, that space is free afterwards.
   */
  async function downloadChunks(
    chunks: ChunkReference[],
    signal: AbortSignal,
    onBatchStored: (batchBytes: number) => void,
  ): Promise<void> {
    if (chunks.length === 0) return;
    runningCount++;
    try {
      await storage.writeTextBatch([[RESERVED_SPACE_KEY, '0'.repeat(RESERVED_SPACE_BYTES)]]);
      for (const batch of splitIntoBatches(chunks)) {
        await downloadBatch(batch, signal);
        onBatchStored(sumChunkBytes(batch));
      }
    } finally {
      runningCount--;
      if (runningCount === 0) await storage.removeKeys([RESERVED_SPACE_KEY]);
    }
  }

  return { downloadChunks };
}
