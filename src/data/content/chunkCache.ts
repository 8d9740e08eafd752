import { Mutex } from 'async-mutex';

import type { Chunk } from '@certame/contract';

import { applyCacheLimit } from '../../domain/content/cacheLimit';
import { deduplicateChunks, listHashes } from '../../domain/content/packChunks';
import { getErrorCode, ignoreError } from '../../lib/appError';
import type { ContentContext } from './contentContext';

/** A least-recently-used cache of the chunks fetched on demand. It survives restarts. */
export function createChunkCache({ records, chunkStore, client }: ContentContext) {
  /** Saved with the next insertion, so that a read causes no write. */
  const recentlyReadHashes = new Set<string>();
  const mutex = new Mutex();
  let clearCount = 0;

  async function readChunks(hashes: string[]): Promise<Chunk[]> {
    const chunks = await chunkStore.readChunks(hashes);
    for (const { hash } of chunks) recentlyReadHashes.add(hash);
    return chunks;
  }

  async function insertChunks(chunks: Chunk[]): Promise<void> {
    const previousEntries = records.cachedChunks.state.getState();
    const entries = deduplicateChunks([
      ...chunks.map(({ hash, content }) => ({ hash, size: content.length })),
      ...previousEntries.filter(({ hash }) => recentlyReadHashes.has(hash)),
      ...previousEntries,
    ]);
    recentlyReadHashes.clear();
    const { keptChunks, evictedChunks } = applyCacheLimit(entries);
    // Reference the chunks before writing them, or a garbage collection could delete them.
    await records.cachedChunks.updateValue(() => keptChunks);
    if (evictedChunks.length > 0) await chunkStore.collectGarbage(listHashes(evictedChunks));
    await chunkStore.writeChunks(chunks);
  }

  /** Empties the cache, then deletes every unreferenced chunk. */
  function clearCache(): Promise<void> {
    clearCount++;
    return mutex.runExclusive(async () => {
      await records.cachedChunks.updateValue(() => []);
      await chunkStore.collectGarbage();
    });
  }

  /** Fetches one batch and caches it. A failed cache write does not reject. */
  async function fetchChunks(hashes: string[]): Promise<Chunk[]> {
    const initialClearCount = clearCount;
    const chunks = await client.fetchChunks(hashes);
    // A response that was in flight when premium access ended may hold premium chunks.
    if (clearCount !== initialClearCount) return chunks;
    try {
      await mutex.runExclusive(() => insertChunks(chunks));
    } catch (error) {
      // The user's answers have priority for the remaining space.
      if (getErrorCode(error) === 'storage_full') await clearCache().catch(ignoreError);
    }
    return chunks;
  }

  /** Fetches one batch of free chunks, and rejects unless it was stored. */
  async function prefetchChunks(hashes: string[]): Promise<void> {
    const chunks = await client.fetchChunks(hashes);
    await mutex.runExclusive(() => insertChunks(chunks));
  }

  return { readChunks, fetchChunks, prefetchChunks, clearCache };
}

export type ChunkCache = ReturnType<typeof createChunkCache>;
