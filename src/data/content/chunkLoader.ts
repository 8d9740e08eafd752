import type { ChunkReference } from '@certame/contract';

import { splitIntoBatches } from '../../domain/content/chunkBatches';
import { excludeHashes, listHashes } from '../../domain/content/packChunks';
import type { ChunkCache } from './chunkCache';

/** Reads the stored chunks and fetches the others. Resolves to their content by hash. */
async function loadContents(chunkCache: ChunkCache, chunks: ChunkReference[]) {
  const loadedChunks = await chunkCache.readChunks(listHashes(chunks));
  for (const batch of splitIntoBatches(excludeHashes(chunks, listHashes(loadedChunks)))) {
    loadedChunks.push(...(await chunkCache.fetchChunks(listHashes(batch))));
  }
  return new Map(loadedChunks.map(({ hash, content }) => [hash, content]));
}

/**
 * Loads and decodes chunks of one format, online or offline. The last `maxDecodedCount` results
 * stay in memory as promises, so concurrent loads of a chunk share one read.
 */
export function createChunkLoader<Value>(
  chunkCache: ChunkCache,
  decodeContent: (content: string) => Value,
  maxDecodedCount = 0,
) {
  /** Least recently used first. */
  const valueByHash = new Map<string, Promise<Value>>();

  async function decodeChunk(hash: string, contentsPromise: Promise<Map<string, string>>) {
    try {
      return decodeContent((await contentsPromise).get(hash) ?? '');
    } catch (error) {
      valueByHash.delete(hash);
      throw error;
    }
  }

  function loadChunks(chunks: ChunkReference[]): Promise<Value[]> {
    const missingChunks = chunks.filter(({ hash }) => !valueByHash.has(hash));
    const contentsPromise = loadContents(chunkCache, missingChunks);
    const values = chunks.map(({ hash }) => {
      const value = valueByHash.get(hash) ?? decodeChunk(hash, contentsPromise);
      valueByHash.delete(hash);
      valueByHash.set(hash, value);
      return value;
    });
    for (const hash of valueByHash.keys()) {
      if (valueByHash.size <= maxDecodedCount) break;
      valueByHash.delete(hash);
    }
    return Promise.all(values);
  }

  async function loadChunk(chunk: ChunkReference): Promise<Value> {
    const [value] = await loadChunks([chunk]);
    return value as Value;
  }

  return { loadChunks, loadChunk };
}
