import { OPTION_KEYS, type Question } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import type { QuestionRecord } from '../../database/tables/contentTables';
import { groupItems } from '../collections';
import { listQuestionFigureHashes } from '../figures/figureLinks';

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
  topicId: string,
  chunkNumbers: number[],
): Promise<{ number: number; questions: Question[] }[]> {
  const records = await database
    .selectFrom('questions')
    .innerJoin('boards', 'boards.id', 'questions.board_id')
    .selectAll('questions')
    .select('boards.name as board_name')
    .where('topic_id', '=', topicId)
    .where('chunk_number', 'in', chunkNumbers)
    .orderBy('number')
    .$narrowType<{ chunk_number: number }>()
    .execute();
  const recordsByChunkNumber = groupItems(records, (record) => record.chunk_number);
  return [...recordsByChunkNumber].map(([number, chunkRecords]) => ({
    number,
    questions: chunkRecords.map(buildQuestion),
  }));
}
