import { MAX_QUESTIONS_PER_CHUNK } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import { getIndexKey, type ChunkKey } from './chunkKeys';

type LastChunk = { number: number; questionCount: number };

export type ChunkAllocator = ReturnType<typeof createChunkAllocator>;

/** Assigns chunk numbers. Questions join only a topic's last chunk, so earlier ones never change. */
export function createChunkAllocator(database: Database) {
  const lastChunksByTopicId = new Map<string, LastChunk>();
  const filledIndexKeys: ChunkKey[] = [];

  async function readLastChunk(topicId: string): Promise<LastChunk> {
    const lastChunk = await database
      .selectFrom('topic_chunks')
      .select(['number', 'question_count as questionCount'])
      .where('topic_id', '=', topicId)
      .where('kind', '=', 'question')
      .orderBy('number', 'desc')
      .limit(1)
      .executeTakeFirst();
    return lastChunk ?? { number: 0, questionCount: 0 };
  }

  async function getLastChunk(topicId: string): Promise<LastChunk> {
    return lastChunksByTopicId.get(topicId) ?? readLastChunk(topicId);
  }

  async function allocateNewChunk(topicId: string, questionCount: number): Promise<number> {
    const number = (await getLastChunk(topicId)).number + 1;
    lastChunksByTopicId.set(topicId, { number, questionCount });
    const previousIndexKey = getIndexKey({ topic_id: topicId, number: number - 1 });
    const indexKey = getIndexKey({ topic_id: topicId, number });
    if (indexKey.number > previousIndexKey.number) filledIndexKeys.push(previousIndexKey);
    return number;
  }

  /** Returns the number of one chunk with capacity for all `addedCount` questions. */
  async function allocateChunk(topicId: string, addedCount: number): Promise<number> {
    const lastChunk = await getLastChunk(topicId);
    const questionCount = lastChunk.questionCount + addedCount;
    if (questionCount > MAX_QUESTIONS_PER_CHUNK) return allocateNewChunk(topicId, addedCount);
    lastChunksByTopicId.set(topicId, { number: lastChunk.number, questionCount });
    return lastChunk.number;
  }

  /** Removes and returns the index chunks whose range can no longer receive a question. */
  function drainFilledIndexKeys(): ChunkKey[] {
    return filledIndexKeys.splice(0);
  }

  return { allocateChunk, allocateNewChunk, drainFilledIndexKeys };
}
