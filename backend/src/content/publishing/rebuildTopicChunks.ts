import { MAX_CHUNK_BYTES, type Question } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import type { TopicChunkRecord } from '../../database/tables/contentTables';
import { encodeIndexChunk, encodeQuestionChunk, type EncodedChunk } from '../chunks/encodeChunks';
import { groupItems, splitIntoBatches } from '../collections';
import { CHUNKS_PER_INDEX, getIndexNumber } from './chunkAllocator';
import { readChunkQuestions } from './chunkQuestions';
import { storeChunks } from './chunkStore';
import type { ProgressListener, Publication } from './publication';

type BuiltChunk = EncodedChunk & Omit<TopicChunkRecord, 'topic_id' | 'kind'>;
type ChunkSelection = { topicId: string; kind: TopicChunkRecord['kind']; numbers: number[] };

async function replaceTopicChunks(
  database: Database,
  { topicId, kind, numbers }: ChunkSelection,
  chunks: BuiltChunk[],
): Promise<void> {
  await database
    .deleteFrom('topic_chunks')
    .where('topic_id', '=', topicId)
    .where('kind', '=', kind)
    .where('number', 'in', numbers)
    .execute();
  if (chunks.length === 0) return;
  await storeChunks(database, chunks);
  await database
    .insertInto('topic_chunks')
    .values(chunks.map(({ content, ...chunk }) => ({ ...chunk, topic_id: topicId, kind })))
    .execute();
}

/** Returns one chunk, or several if the questions must be split to fit `MAX_CHUNK_BYTES`. */
async function buildQuestionChunks(
  publication: Publication,
  topicId: string,
  number: number,
  questions: Question[],
): Promise<BuiltChunk[]> {
  const chunk = encodeQuestionChunk(questions);
  if (chunk.size < MAX_CHUNK_BYTES) {
    const figureHashes = questions.flatMap((question) => question.figureHashes);
    return [{ ...chunk, number, question_count: questions.length, figure_hashes: figureHashes }];
  }

  const [kept = [], moved] = splitIntoBatches(questions, Math.ceil(questions.length / 2));
  if (!moved) {
    throw new Error(
      `Question "${kept[0]?.stem.slice(0, 60)}" takes ${chunk.size} bytes; the limit is ${MAX_CHUNK_BYTES}`,
    );
  }
  const newNumber = await publication.chunkAllocator.allocateNewChunk(topicId, moved.length);
  const movedIds = moved.map((question) => question.id);
  await publication.database
    .updateTable('questions')
    .set({ chunk_number: newNumber })
    .where('id', 'in', movedIds)
    .execute();
  return [
    ...(await buildQuestionChunks(publication, topicId, number, kept)),
    ...(await buildQuestionChunks(publication, topicId, newNumber, moved)),
  ];
}

/** Returns the numbers of the chunks that it replaced, deleted or added. */
async function rebuildQuestionChunks(
  publication: Publication,
  topicId: string,
  numbers: number[],
): Promise<number[]> {
  const { database } = publication;
  const chunks: BuiltChunk[] = [];
  for (const { number, questions } of await readChunkQuestions(database, topicId, numbers)) {
    chunks.push(...(await buildQuestionChunks(publication, topicId, number, questions)));
  }
  await replaceTopicChunks(database, { topicId, kind: 'question', numbers }, chunks);
  return [...numbers, ...chunks.map((chunk) => chunk.number)];
}

async function rebuildIndexChunk(database: Database, topicId: string, number: number) {
  const rows = await database
    .selectFrom('questions')
    .select(['id', 'board_id as boardId', 'year', 'level', 'status'])
    .select('chunk_number as chunkNumber')
    .where('topic_id', '=', topicId)
    .where('chunk_number', '>=', number * CHUNKS_PER_INDEX)
    .where('chunk_number', '<', (number + 1) * CHUNKS_PER_INDEX)
    .orderBy('chunk_number')
    .orderBy('number')
    .$narrowType<{ chunkNumber: number }>()
    .execute();
  const chunk = {
    ...encodeIndexChunk(rows),
    number,
    question_count: rows.length,
    figure_hashes: [],
  };
  const chunks = rows.length > 0 ? [chunk] : [];
  await replaceTopicChunks(database, { topicId, kind: 'index', numbers: [number] }, chunks);
}

/** Rebuilds the question chunks `numbers` and the index chunks that cover them. */
async function rebuildChunks(publication: Publication, topicId: string, numbers: number[]) {
  const changedNumbers = await rebuildQuestionChunks(publication, topicId, numbers);
  for (const indexNumber of new Set(changedNumbers.map(getIndexNumber))) {
    await rebuildIndexChunk(publication.database, topicId, indexNumber);
  }
  for (const number of numbers) publication.staleChunkNumbersByTopicId.get(topicId)?.delete(number);
}

/**
 * Builds the chunks that an import has filled while PostgreSQL still has their rows in memory. At
 * the end of a large import it would read them from disk, at nearly one page per row.
 */
export async function rebuildFilledChunks(publication: Publication): Promise<void> {
  for (const { topicId, indexNumber } of publication.chunkAllocator.drainFilledIndexes()) {
    const staleNumbers = [...(publication.staleChunkNumbersByTopicId.get(topicId) ?? [])];
    const numbers = staleNumbers.filter((number) => getIndexNumber(number) === indexNumber);
    if (numbers.length > 0) await rebuildChunks(publication, topicId, numbers);
  }
}

export async function rebuildStaleChunks(
  publication: Publication,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = [...publication.staleChunkNumbersByTopicId].flatMap(([topicId, staleNumbers]) =>
    [...groupItems(staleNumbers, getIndexNumber).values()].map((numbers) => ({ topicId, numbers })),
  );
  for (const [batchIndex, { topicId, numbers }] of batches.entries()) {
    await rebuildChunks(publication, topicId, numbers);
    onProgress?.('Building chunks', (batchIndex + 1) / batches.length);
  }
}
