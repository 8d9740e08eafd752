import type { QuestionStatus } from '@certame/contract';

import type { QuestionRecord } from '../../database/tables/contentTables';
import { InvalidValueError } from '../contentErrors';
import { OPTION_COLUMNS, type Column } from '../spreadsheets/columns';
import { formatCellProblem, type RowLocation, type SheetRow } from '../spreadsheets/sheetRow';
import { parseName, parseText } from '../textValues';
import {
  isAnnulledKey,
  parseAnswerKey,
  parseLevel,
  parseSourceUrl,
  parseStatus,
  parseTextFormat,
  parseType,
  parseYear,
} from './cellParsers';

const MIN_OPTION_COUNT = 2;

export type QuestionRow = {
  location: RowLocation;
  questionId: string | null;
  subjectName: string;
  topicName: string | null;
  boardName: string;
  /** Null when the status cell is empty. */
  status: QuestionStatus | null;
  fields: Pick<
    QuestionRecord,
    | 'operator_id'
    | 'year'
    | 'exam_name'
    | 'level'
    | 'type'
    | 'passage'
    | 'stem'
    | 'options'
    | 'answer_key'
    | 'commentary'
    | 'legal_ref'
    | 'source_url'
    | 'text_format'
  >;
};

type CellReader = ReturnType<typeof createCellReader>;

/** An invalid cell adds a problem and reads as null, so that one pass reports the whole row. */
function createCellReader({ cells, location }: SheetRow) {
  const problems: string[] = [];

  function reportProblem(column: Column, message: string): void {
    problems.push(formatCellProblem(location, column, message));
  }

  function readRequired<Value>(column: Column, parseCell: (text: string) => Value): Value | null {
    try {
      return parseCell(cells[column] ?? '');
    } catch (error) {
      if (!(error instanceof InvalidValueError)) throw error;
      reportProblem(column, error.message);
      return null;
    }
  }

  function readOptional<Value>(column: Column, parseCell: (text: string) => Value): Value | null {
    return cells[column] ? readRequired(column, parseCell) : null;
  }

  return { cells, problems, reportProblem, readRequired, readOptional };
}

function readOptions(reader: CellReader): Pick<QuestionRecord, 'options' | 'type'> {
  const filledCount = OPTION_COLUMNS.findLastIndex((column) => reader.cells[column]) + 1;
  const optionCount = filledCount === 0 ? 0 : Math.max(filledCount, MIN_OPTION_COUNT);
  const options = OPTION_COLUMNS.slice(0, optionCount).map(
    (column) => reader.readRequired(column, parseText) ?? '',
  );
  const type = optionCount === 0 ? 'trueFalse' : 'multiple';
  const declaredType = reader.readOptional('type', parseType);
  if (declaredType && declaredType !== type) {
    reader.reportProblem(
      'type',
      `the type is ${declaredType}, but the row has ${filledCount} options`,
    );
  }
  return { options, type };
}

function readKeyAndStatus(reader: CellReader, optionCount: number) {
  const status = reader.readOptional('status', parseStatus);
  if (isAnnulledKey(reader.cells.answer_key ?? '')) {
    return { answerKey: null, status: status === 'active' ? ('annulled' as const) : status };
  }
  const readCell =
    status === null || status === 'active' ? reader.readRequired : reader.readOptional;
  return { answerKey: readCell('answer_key', (text) => parseAnswerKey(text, optionCount)), status };
}

/** Returns the parsed row, or the problems of all its invalid cells. */
export function parseQuestionRow(row: SheetRow): QuestionRow | { problems: string[] } {
  const reader = createCellReader(row);
  const { readRequired, readOptional, problems } = reader;
  const questionId = readOptional('question_id', parseName)?.toLowerCase() ?? null;
  const subjectName = readRequired('subject', parseName);
  const topicName = readOptional('topic', parseName);
  const boardName = readRequired('board', parseName);
  const year = readRequired('year', parseYear);
  const examName = readRequired('exam_name', parseName);
  const level = readRequired('level', parseLevel);
  const stem = readRequired('stem', parseText);
  const { options, type } = readOptions(reader);
  const { answerKey, status } = readKeyAndStatus(reader, options.length);
  const optionalFields = {
    operator_id: readOptional('id', parseName),
    passage: readOptional('passage', parseText),
    answer_key: answerKey,
    commentary: readOptional('commentary', parseText),
    legal_ref: readOptional('legal_ref', parseText),
    source_url: readOptional('source_url', parseSourceUrl),
    text_format: readOptional('text_format', parseTextFormat) ?? 'plain',
  };

  const hasRequiredValues = subjectName && boardName && year && examName && level && stem;
  if (!hasRequiredValues || problems.length > 0) return { problems };
  const fields = { year, exam_name: examName, level, type, stem, options, ...optionalFields };
  return { location: row.location, questionId, subjectName, topicName, boardName, status, fields };
}
