import type {
  ChunkReference,
  PackManifest,
  PackTopic,
  QuestionChunkReference,
} from '@certame/contract';

export function findTopic(manifest: PackManifest, topicId: string): PackTopic | undefined {
  return manifest.topics.find((topic) => topic.id === topicId);
}

export function listHashes(chunks: { hash: string }[]): string[] {
  return chunks.map((chunk) => chunk.hash);
}

export function sumChunkBytes(chunks: ChunkReference[]): number {
  return chunks.reduce((totalBytes, chunk) => totalBytes + chunk.size, 0);
}

export function deduplicateChunks(chunks: ChunkReference[]): ChunkReference[] {
  return [...new Map(chunks.map((chunk) => [chunk.hash, chunk])).values()];
}

/** Figures come first, so that a download in this order stores no question without them. */
export function includeFigureChunks(questionChunks: QuestionChunkReference[]): ChunkReference[] {
  return [...questionChunks.flatMap((chunk) => chunk.figureChunks ?? []), ...questionChunks];
}

/** Lists each chunk that the user is entitled to once, although questions can share a figure. */
export function listPackChunks(manifest: PackManifest, isPremium: boolean): ChunkReference[] {
  const chunks = manifest.topics.flatMap((topic) => {
    const guideChunks = (topic.guide?.sections ?? [])
      .filter((section) => isPremium || !section.isPremium)
      .flatMap((section) => [section.chunk, ...section.figureChunks]);
    return [...topic.indexChunks, ...includeFigureChunks(topic.questionChunks), ...guideChunks];
  });
  return deduplicateChunks(chunks);
}

export function excludeHashes(chunks: ChunkReference[], hashes: string[]): ChunkReference[] {
  const excludedHashes = new Set(hashes);
  return chunks.filter((chunk) => !excludedHashes.has(chunk.hash));
}

export function findQuestionChunk(
  manifest: PackManifest,
  { topicId, chunkNumber }: { topicId: string; chunkNumber: number },
): QuestionChunkReference | undefined {
  return findTopic(manifest, topicId)?.questionChunks.find((chunk) => chunk.number === chunkNumber);
}
