import {
  MAX_CHUNK_BYTES,
  type ChunkReference,
  type FigureChunk,
  type Question,
  type QuestionReference,
} from '@certame/contract';

import type { ChunkCache } from './chunkCache';
import { decodeJsonChunk, decodeQuestionChunk } from './chunkDecoders';
import { createChunkLoader } from './chunkLoader';
import type { ContentContext } from './contentContext';
import type { PinnedQuestion } from './contentRecords';
import type { IndexLoader } from './indexLoader';
import type { ManifestLoader } from './manifestLoader';

const MAX_INFLATED_CHUNK_COUNT = 16;

/** The size only determines batching, so its upper bound serves for a single chunk. */
function buildChunkReference(hash: string): ChunkReference {
  return { hash, size: MAX_CHUNK_BYTES };
}

export function createQuestionLoader(
  { records, chunkStore }: ContentContext,
  manifestLoader: ManifestLoader,
  indexLoader: IndexLoader,
  chunkCache: ChunkCache,
) {
  const questionChunks = createChunkLoader(
    chunkCache,
    decodeQuestionChunk,
    MAX_INFLATED_CHUNK_COUNT,
  );
  const figureChunks = createChunkLoader(chunkCache, decodeJsonChunk<FigureChunk>);

  async function loadFromChunk(
    chunk: ChunkReference,
    questionId: string,
  ): Promise<Question | null> {
    const { findQuestion } = await questionChunks.loadChunk(chunk);
    return findQuestion(questionId);
  }

  /** Resolves to a newer version of the pinned question when one is stored. It never fetches. */
  async function readCorrection(pin: PinnedQuestion): Promise<Question | null> {
    const chunk = await manifestLoader.findReplacementChunk(pin);
    if (!chunk) return null;
    const storedChunks = await chunkStore.readChunks([chunk.hash]);
    return storedChunks.length > 0 ? loadFromChunk(chunk, pin.id) : null;
  }

  async function loadQuestion(reference: QuestionReference): Promise<Question | null> {
    const pin = records.pinSets.state
      .getState()
      .flatMap((pinSet) => pinSet.questions)
      .find(({ id }) => id === reference.id);
    if (pin) {
      const correction = await readCorrection(pin);
      return correction ?? loadFromChunk(buildChunkReference(pin.hash), pin.id);
    }
    const [location] = await indexLoader.locateQuestions([reference]);
    return location ? loadFromChunk(location.chunk, reference.id) : null;
  }

  return {
    loadQuestion,
    loadFigure: (hash: string) => figureChunks.loadChunk(buildChunkReference(hash)),
  };
}
