import { MAX_QUESTIONS_PER_CHUNK, groupItems } from '@certame/contract';
import { sql } from 'kysely';

import type { Database } from '../../database/createDatabase';
import type { QuestionRecord } from '../../database/tables/contentTables';
import { splitIntoBatches } from '../collections';
import { updateSearchIndex } from '../search/searchIndex';
import type { Publication } from './publication';

/** A change to one of these columns reaches candidates' progress through `GET /sync`. */
const PROGRESS_COLUMNS = ['status', 'answer_key', 'subject_id', 'topic_id', 'board_id'] as const;

export type QuestionDraft = Omit<QuestionRecord, 'chunk_number' | 'updated_at' | 'change_revision'>;

/** `published` is undefined for a new question. */
export type QuestionChange = { draft: QuestionDraft; published: QuestionRecord | undefined };

function buildRecord(publication: Publication, change: QuestionChange): QuestionRecord {
  const { draft, published } = change;
  const record = { ...draft, updated_at: publication.publishedAt };
  if (!published) return { ...record, chunk_number: null, change_revision: null };

  const keepsChunk = draft.status !== 'removed' && draft.topic_id === published.topic_id;
  const affectsProgress = PROGRESS_COLUMNS.some((column) => draft[column] !== published[column]);
  return {
    ...record,
    chunk_number: keepsChunk ? published.chunk_number : null,
    change_revision: affectsProgress ? publication.revision : published.change_revision,
  };
}

/** Questions that share a passage share a chunk, where DEFLATE stores the passage once. */
async function assignChunks({ chunkAllocator }: Publication, records: QuestionRecord[]) {
  for (const [topicId, topicRecords] of groupItems(records, (record) => record.topic_id)) {
    const recordsByPassage = groupItems(topicRecords, (record) => record.passage ?? record.number);
    const groups = [...recordsByPassage.values()].flatMap((group) =>
      splitIntoBatches(group, MAX_QUESTIONS_PER_CHUNK),
    );
    for (const group of groups) {
      const chunkNumber = await chunkAllocator.allocateChunk(topicId, group.length);
      for (const record of group) record.chunk_number = chunkNumber;
    }
  }
}

function markStale(publication: Publication, record: QuestionRecord): void {
  if (record.chunk_number === null) return;
  const { staleChunkNumbersByTopicId, staleSubjectIds } = publication;
  const chunkNumbers = staleChunkNumbersByTopicId.get(record.topic_id) ?? new Set();
  staleChunkNumbersByTopicId.set(record.topic_id, chunkNumbers.add(record.chunk_number));
  staleSubjectIds.add(record.subject_id);
}

async function upsertRecords(database: Database, records: QuestionRecord[]): Promise<void> {
  const assignments = Object.keys(records[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => sql`${sql.id(column)} = ${sql.id('excluded', column)}`);
  await sql`
    insert into questions
    select * from json_populate_recordset(null::questions, ${JSON.stringify(records)})
    on conflict (id) do update set ${sql.join(assignments)}`.execute(database);
}

export async function saveQuestions(
  publication: Publication,
  changes: QuestionChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const records = changes.map((change) => buildRecord(publication, change));
  await assignChunks(
    publication,
    records.filter((record) => record.status !== 'removed' && record.chunk_number === null),
  );
  const replacedRecords = changes.flatMap((change) => change.published ?? []);
  for (const record of [...replacedRecords, ...records]) markStale(publication, record);
  await upsertRecords(publication.database, records);
  await updateSearchIndex(publication, records);
}
