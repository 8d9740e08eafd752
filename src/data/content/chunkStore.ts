import { Mutex } from 'async-mutex';

import type { Chunk } from '@certame/contract';

import type { ScopedStorage } from '../storage/scopedStorage';

/** The single copy of each chunk, shared by downloads, pins and the cache. */
export function createChunkStore(
  storage: ScopedStorage,
  listReferencedHashes: () => Promise<string[]>,
) {
  const retainedHashLists = new Set<string[]>();
  const mutex = new Mutex();

  /** Resolves to the chunks among `hashes` that are stored. */
  async function readChunks(hashes: string[]): Promise<Chunk[]> {
    const contents = await storage.readTextBatch(hashes);
    return hashes.flatMap((hash, index) => {
      const content = contents[index];
      return content ? { hash, content } : [];
    });
  }

  function writeChunks(chunks: Chunk[]): Promise<void> {
    return mutex.runExclusive(() =>
      storage.writeTextBatch(chunks.map(({ hash, content }) => [hash, content])),
    );
  }

  /** Exempts `hashes` from garbage collection while `operation` stores and references them. */
  async function retainChunks(hashes: string[], operation: () => Promise<void>): Promise<void> {
    await mutex.runExclusive(() => retainedHashLists.add(hashes));
    try {
      await operation();
    } finally {
      retainedHashLists.delete(hashes);
    }
  }

  /** Deletes the unreferenced chunks among `candidateHashes`, which defaults to all stored ones. */
  function collectGarbage(candidateHashes?: string[]): Promise<void> {
    return mutex.runExclusive(async () => {
      // Read before the references: an operation records its reference, then stops retaining.
      const retainedHashes = [...retainedHashLists].flat();
      const liveHashes = new Set([...retainedHashes, ...(await listReferencedHashes())]);
      const hashes = candidateHashes ?? (await storage.listKeys());
      await storage.removeKeys(hashes.filter((hash) => !liveHashes.has(hash)));
    });
  }

  return {
    readChunks,
    writeChunks,
    listStoredHashes: storage.listKeys,
    retainChunks,
    collectGarbage,
  };
}

export type ChunkStore = ReturnType<typeof createChunkStore>;
