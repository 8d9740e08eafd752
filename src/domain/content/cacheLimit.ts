import type { ChunkReference } from '@certame/contract';

const MAX_CACHE_BYTES = 24_000_000;
/** Evicting well below the limit makes garbage collection rare. */
const BYTES_AFTER_EVICTION = 18_000_000;
/** Bounds the number of entries, which are stored as one value. */
const MIN_ENTRY_BYTES = 8_000;

function countChunksWithinLimit(chunks: ChunkReference[], maxBytes: number): number {
  let totalBytes = 0;
  for (const [index, chunk] of chunks.entries()) {
    totalBytes += Math.max(chunk.size, MIN_ENTRY_BYTES);
    if (totalBytes > maxBytes) return index;
  }
  return chunks.length;
}

/** Partitions `chunks`, which are ordered from most to least recently used. */
export function applyCacheLimit(chunks: ChunkReference[]) {
  const isWithinLimit = countChunksWithinLimit(chunks, MAX_CACHE_BYTES) === chunks.length;
  const keptCount = isWithinLimit
    ? chunks.length
    : countChunksWithinLimit(chunks, BYTES_AFTER_EVICTION);
  return { keptChunks: chunks.slice(0, keptCount), evictedChunks: chunks.slice(keptCount) };
}
