import type { Chunk, ChunkReference } from '@certame/contract';

import { splitIntoBatches } from '../../domain/content/chunkBatches';
import { excludeHashes, listHashes } from '../../domain/content/packChunks';
import type { ChunkCache } from './chunkCache';

type ContentReader = (hash: string) => Promise<string>;

function indexContents(chunks: Chunk[]): Map<string, string> {
  return new Map(chunks.map(({ hash, content }) => [hash, content]));
}

async function fetchContents(chunkCache: ChunkCache, chunks: ChunkReference[]) {
  const fetchedChunks: Chunk[] = [];
  for (const batch of splitIntoBatches(chunks)) {
    fetchedChunks.push(...(await chunkCache.fetchChunks(listHashes(batch))));
  }
  return indexContents(fetchedChunks);
}

/** Shares one storage read and one fetch among `chunks`. A stored chunk never waits for the fetch. */
function createContentReader(chunkCache: ChunkCache, chunks: ChunkReference[]): ContentReader {
  let pendingRead: Promise<Map<string, string>> | undefined;
  let pendingFetch: Promise<Map<string, string>> | undefined;
  return async (hash) => {
    pendingRead ??= chunkCache.readChunks(listHashes(chunks)).then(indexContents);
    const storedContents = await pendingRead;
    const storedContent = storedContents.get(hash);
    if (storedContent !== undefined) return storedContent;
    pendingFetch ??= fetchContents(chunkCache, excludeHashes(chunks, [...storedContents.keys()]));
    return (await pendingFetch).get(hash) ?? '';
  };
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

  async function decodeChunk(hash: string, readContent: ContentReader) {
    try {
      return decodeContent(await readContent(hash));
    } catch (error) {
      valueByHash.delete(hash);
      throw error;
    }
  }

  function loadChunks(chunks: ChunkReference[]): Promise<Value[]> {
    const missingChunks = chunks.filter(({ hash }) => !valueByHash.has(hash));
    const readContent = createContentReader(chunkCache, missingChunks);
    const values = chunks.map(({ hash }) => {
      const value = valueByHash.get(hash) ?? decodeChunk(hash, readContent);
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
