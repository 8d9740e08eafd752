import {
  MAX_CHUNKS_PER_BATCH,
  MAX_CHUNK_BATCH_BYTES,
  type ChunkReference,
} from '@certame/contract';

/** Splits `chunks`, in order, into batches within the count and size limits of `GET /chunks`. */
export function splitIntoBatches(chunks: ChunkReference[]): ChunkReference[][] {
  const batches: ChunkReference[][] = [];
  let batchBytes = 0;
  for (const chunk of chunks) {
    const batch = batches.at(-1);
    batchBytes += chunk.size;
    if (batch && batch.length < MAX_CHUNKS_PER_BATCH && batchBytes <= MAX_CHUNK_BATCH_BYTES) {
      batch.push(chunk);
    } else {
      batches.push([chunk]);
      batchBytes = chunk.size;
    }
  }
  return batches;
}
