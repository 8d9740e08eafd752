import { OPTION_KEYS, type Question } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import type { QuestionRecord } from '../../database/tables/contentTables';
import { listQuestionFigureHashes } from '../figures/figureLinks';
import { buildChunkKeyFilter, groupByChunkKey, type ChunkKey } from './chunkKeys';

function buildQuestion(record: QuestionRecord & { board_name: string }): Question {
  return {
    id: record.id,
    subjectId: record.subject_id,
    topicId: record.topic_id,
    boardId: record.board_id,
    boardName: record.board_name,
    year: record.year,
    examName: record.exam_name,
    level: record.level,
    type: record.type,
    passage: record.passage,
    stem: record.stem,
    options: OPTION_KEYS.flatMap((key, index) => {
      const text = record.options[index];
      return text === undefined ? [] : { key, text };
    }),
    answerKey: record.answer_key,
    status: record.status,
    commentary: record.commentary,
    legalRef: record.legal_ref,
    sourceUrl: record.source_url,
    textFormat: record.text_format,
    figureHashes: listQuestionFigureHashes(record),
    updatedAt: record.updated_at.toISOString(),
  };
}

/** Reads the questions of the given chunks, in the format of the app. Empty chunks are omitted. */
export async function readChunkQuestions(
  database: Database,
  keys: ChunkKey[],
): Promise<{ key: ChunkKey; questions: Question[] }[]> {
  const records = await database
    .selectFrom('questions')
    .innerJoin('boards', 'boards.id', 'questions.board_id')
    .selectAll('questions')
    .select('boards.name as board_name')
    .where(buildChunkKeyFilter(keys, 'chunk_number'))
    .orderBy('number')
    .$narrowType<{ chunk_number: number }>()
    .execute();
  const groups = groupByChunkKey(records, (record) => ({
    topic_id: record.topic_id,
    number: record.chunk_number,
  }));
  return groups.map(({ key, items }) => ({ key, questions: items.map(buildQuestion) }));
}
