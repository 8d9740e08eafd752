import {
  MAX_CHUNK_BYTES,
  MAX_QUESTIONS_PER_CHUNK,
  MAX_ROWS_PER_INDEX_CHUNK,
  type Question,
} from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import type { TopicChunkRecord } from '../../database/tables/contentTables';
import { encodeIndexChunk, encodeQuestionChunk, type EncodedChunk } from '../chunks/encodeChunks';
import { splitIntoBatches, sumValues } from '../collections';
import { readChunkQuestions } from './chunkQuestions';
import { storeChunks } from './chunkStore';
import type { ProgressListener, Publication } from './publication';

/** An index chunk covers a fixed range of question chunks, so a question keeps both. */
const CHUNKS_PER_INDEX = MAX_ROWS_PER_INDEX_CHUNK / MAX_QUESTIONS_PER_CHUNK;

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
    .select(['id', 'board_id as boardId', 'year', 'level', 'type', 'status'])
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

export async function rebuildStaleChunks(
  publication: Publication,
  onProgress?: ProgressListener,
): Promise<void> {
  const staleTopics = [...publication.staleChunkNumbersByTopicId];
  const staleCount = sumValues(staleTopics.map(([, chunkNumbers]) => chunkNumbers.size));
  let rebuiltCount = 0;
  for (const [topicId, chunkNumbers] of staleTopics) {
    const indexNumbers = new Set<number>();
    for (const batch of splitIntoBatches([...chunkNumbers], CHUNKS_PER_INDEX)) {
      const changedNumbers = await rebuildQuestionChunks(publication, topicId, batch);
      for (const number of changedNumbers) indexNumbers.add(Math.floor(number / CHUNKS_PER_INDEX));
      rebuiltCount += batch.length;
      onProgress?.('Building chunks', rebuiltCount / staleCount);
    }
    for (const number of indexNumbers)
      await rebuildIndexChunk(publication.database, topicId, number);
  }
}
