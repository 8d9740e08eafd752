import { MAX_CHUNK_BYTES, type Question } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import type { TopicChunkRecord } from '../../database/tables/contentTables';
import { encodeIndexChunk, encodeQuestionChunk, type EncodedChunk } from '../chunks/encodeChunks';
import { splitIntoBatches } from '../collections';
import {
  buildChunkKeyFilter,
  getIndexKey,
  groupByChunkKey,
  listCoveredKeys,
  type ChunkKey,
} from './chunkKeys';
import { readChunkQuestions } from './chunkQuestions';
import { storeChunks } from './chunkStore';
import type { ProgressListener, Publication } from './publication';

/** A batch spans topics, since real banks have many topics with few questions each. */
const CHUNKS_PER_BATCH = 40;

type BuiltChunk = EncodedChunk & Omit<TopicChunkRecord, 'kind'>;

async function replaceTopicChunks(
  database: Database,
  kind: TopicChunkRecord['kind'],
  keys: ChunkKey[],
  chunks: BuiltChunk[],
): Promise<void> {
  await database
    .deleteFrom('topic_chunks')
    .where('kind', '=', kind)
    .where(buildChunkKeyFilter(keys, 'number'))
    .execute();
  if (chunks.length === 0) return;
  await storeChunks(database, chunks);
  await database
    .insertInto('topic_chunks')
    .values(chunks.map(({ content, ...chunk }) => ({ ...chunk, kind })))
    .execute();
}

/** Returns one chunk, or several if the questions must be split to fit `MAX_CHUNK_BYTES`. */
async function buildQuestionChunks(
  publication: Publication,
  key: ChunkKey,
  questions: Question[],
): Promise<BuiltChunk[]> {
  const chunk = encodeQuestionChunk(questions);
  if (chunk.size < MAX_CHUNK_BYTES) {
    const figureHashes = questions.flatMap((question) => question.figureHashes);
    return [{ ...chunk, ...key, question_count: questions.length, figure_hashes: figureHashes }];
  }

  const [kept = [], moved] = splitIntoBatches(questions, Math.ceil(questions.length / 2));
  if (!moved) {
    throw new Error(
      `Question "${kept[0]?.stem.slice(0, 60)}" takes ${chunk.size} bytes; the limit is ${MAX_CHUNK_BYTES}`,
    );
  }
  const newNumber = await publication.chunkAllocator.allocateNewChunk(key.topic_id, moved.length);
  const movedIds = moved.map((question) => question.id);
  await publication.database
    .updateTable('questions')
    .set({ chunk_number: newNumber })
    .where('id', 'in', movedIds)
    .execute();
  return [
    ...(await buildQuestionChunks(publication, key, kept)),
    ...(await buildQuestionChunks(publication, { ...key, number: newNumber }, moved)),
  ];
}

/** Returns the keys of the chunks that it replaced, deleted or added. */
async function rebuildQuestionChunks(publication: Publication, keys: ChunkKey[]) {
  const { database } = publication;
  const chunks: BuiltChunk[] = [];
  for (const { key, questions } of await readChunkQuestions(database, keys)) {
    chunks.push(...(await buildQuestionChunks(publication, key, questions)));
  }
  await replaceTopicChunks(database, 'question', keys, chunks);
  return [...keys, ...chunks];
}

async function rebuildIndexChunks(database: Database, keys: ChunkKey[]): Promise<void> {
  const rows = await database
    .selectFrom('questions')
    .select(['id', 'topic_id', 'board_id as boardId', 'year', 'level', 'status'])
    .select('chunk_number as chunkNumber')
    .where(buildChunkKeyFilter(keys.flatMap(listCoveredKeys), 'chunk_number'))
    .orderBy('chunk_number')
    .orderBy('number')
    .$narrowType<{ chunkNumber: number }>()
    .execute();
  const groups = groupByChunkKey(rows, (row) =>
    getIndexKey({ topic_id: row.topic_id, number: row.chunkNumber }),
  );
  const chunks = groups.map(({ key, items }) => ({
    ...encodeIndexChunk(items),
    ...key,
    question_count: items.length,
    figure_hashes: [],
  }));
  await replaceTopicChunks(database, 'index', keys, chunks);
}

/** Rebuilds the question chunks of `keys` and the index chunks that cover them. */
async function rebuildChunks(publication: Publication, keys: ChunkKey[]): Promise<void> {
  const changedKeys = await rebuildQuestionChunks(publication, keys);
  const indexKeys = groupByChunkKey(changedKeys, getIndexKey).map((group) => group.key);
  await rebuildIndexChunks(publication.database, indexKeys);
  for (const key of keys) {
    publication.staleChunkNumbersByTopicId.get(key.topic_id)?.delete(key.number);
  }
}

/**
 * Builds the chunks that an import has filled while PostgreSQL still has their rows in memory. At
 * the end of a large import it would read them from disk, at nearly one page per row.
 */
export async function rebuildFilledChunks(publication: Publication): Promise<void> {
  for (const indexKey of publication.chunkAllocator.drainFilledIndexKeys()) {
    const staleNumbers = publication.staleChunkNumbersByTopicId.get(indexKey.topic_id);
    const keys = listCoveredKeys(indexKey).filter((key) => staleNumbers?.has(key.number));
    if (keys.length > 0) await rebuildChunks(publication, keys);
  }
}

export async function rebuildStaleChunks(
  publication: Publication,
  onProgress?: ProgressListener,
): Promise<void> {
  const staleKeys = [...publication.staleChunkNumbersByTopicId].flatMap(([topicId, numbers]) =>
    [...numbers]
      .sort((left, right) => left - right)
      .map((number) => ({ topic_id: topicId, number })),
  );
  const batches = splitIntoBatches(staleKeys, CHUNKS_PER_BATCH);
  for (const [batchIndex, keys] of batches.entries()) {
    await rebuildChunks(publication, keys);
    onProgress?.('Building chunks', (batchIndex + 1) / batches.length);
  }
}
