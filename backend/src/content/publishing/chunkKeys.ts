import { MAX_QUESTIONS_PER_CHUNK, MAX_ROWS_PER_INDEX_CHUNK, groupItems } from '@certame/contract';
import { sql } from 'kysely';

/** An index chunk covers a fixed range of question chunks, so a question keeps both. */
const CHUNKS_PER_INDEX = MAX_ROWS_PER_INDEX_CHUNK / MAX_QUESTIONS_PER_CHUNK;

/** Identifies a question chunk or an index chunk across publications. */
export type ChunkKey = { topic_id: string; number: number };

/** Returns the key of the index chunk that covers a question chunk. */
export function getIndexKey(key: ChunkKey): ChunkKey {
  return { topic_id: key.topic_id, number: Math.floor(key.number / CHUNKS_PER_INDEX) };
}

/** Lists the keys of the question chunks that an index chunk covers. */
export function listCoveredKeys(indexKey: ChunkKey): ChunkKey[] {
  return Array.from({ length: CHUNKS_PER_INDEX }, (_value, offset) => ({
    topic_id: indexKey.topic_id,
    number: indexKey.number * CHUNKS_PER_INDEX + offset,
  }));
}

/** Builds the SQL condition that a row's `topic_id` and `numberColumn` are those of one of `keys`. */
export function buildChunkKeyFilter(keys: ChunkKey[], numberColumn: 'number' | 'chunk_number') {
  const conditions = [...groupItems(keys, (key) => key.topic_id)].map(([topicId, topicKeys]) => {
    const numbers = topicKeys.map((key) => key.number);
    return sql`(topic_id = ${topicId} and ${sql.ref(numberColumn)} = any(${numbers}))`;
  });
  return sql<boolean>`(${sql.join(conditions, sql` or `)})`;
}

export function groupByChunkKey<Item>(
  items: Item[],
  getKey: (item: Item) => ChunkKey,
): { key: ChunkKey; items: Item[] }[] {
  return [...groupItems(items, (item) => getKey(item).topic_id)].flatMap(([topicId, topicItems]) =>
    [...groupItems(topicItems, (item) => getKey(item).number)].map(([number, chunkItems]) => ({
      key: { topic_id: topicId, number },
      items: chunkItems,
    })),
  );
}
