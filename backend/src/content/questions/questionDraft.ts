import { isDeepStrictEqual } from 'node:util';

import { normalizeName, type QuestionStatus } from '@certame/contract';

import type { QuestionRecord } from '../../database/tables/contentTables';
import { hashContent } from '../chunks/encodeChunks';
import { InvalidValueError } from '../contentErrors';
import type { Publication } from '../publishing/publication';
import type { QuestionDraft } from '../publishing/saveQuestions';
import { OPTION_COLUMNS, type Column } from '../spreadsheets/columns';
import type { Taxonomy } from '../taxonomy';
import type { QuestionRow } from './parseQuestionRow';

const DEFAULT_TOPIC_NAME = 'Geral';

/** A row with the values by which it is matched to a published question. */
export type KeyedRow = QuestionRow & {
  keys: Pick<QuestionRecord, 'subject_id' | 'board_id' | 'exam_hash' | 'text_hash'>;
};

export async function addRowKeys(taxonomy: Taxonomy, row: QuestionRow): Promise<KeyedRow> {
  const { year, exam_name: examName, passage, stem, options } = row.fields;
  const boardId = await taxonomy.getOrCreateBoardId(row.boardName);
  const keys = {
    subject_id: await taxonomy.getOrCreateSubjectId(row.subjectName),
    board_id: boardId,
    exam_hash: hashContent([boardId, year, normalizeName(examName)].join('\0')),
    text_hash: hashContent([passage, stem, ...options].join('\0')),
  };
  return { ...row, keys };
}

/** An empty status cell does not undo `annul-question` or `remove-question`. */
function resolveStatus(row: KeyedRow, published?: QuestionRecord): QuestionStatus {
  if (row.status) return row.status;
  if (published?.status === 'removed') return 'removed';
  if (row.fields.answer_key === null) return 'annulled';
  return published?.answer_key ? published.status : 'active';
}

function assertTextColumns({ location }: KeyedRow, published: QuestionRecord): void {
  const usedColumns: Column[] = OPTION_COLUMNS.slice(0, published.options.length);
  if (published.passage !== null) usedColumns.push('passage');
  if (published.text_format !== 'plain') usedColumns.push('text_format');
  const missingColumn = usedColumns.find((column) => !location.sheet.headers[column]);
  if (missingColumn) {
    throw new InvalidValueError(
      `column ${missingColumn} is missing, and question ${published.id} uses it`,
    );
  }
}

function getOrCreateTopicId({ taxonomy }: Publication, row: KeyedRow): Promise<string> {
  return taxonomy.getOrCreateTopicId(row.keys.subject_id, row.topicName ?? DEFAULT_TOPIC_NAME);
}

export async function buildNewDraft(
  publication: Publication,
  row: KeyedRow,
): Promise<QuestionDraft> {
  publication.lastQuestionNumber += 1;
  return {
    id: `q${publication.lastQuestionNumber}`,
    number: publication.lastQuestionNumber,
    topic_id: await getOrCreateTopicId(publication, row),
    status: resolveStatus(row),
    ...row.fields,
    ...row.keys,
  };
}

/** An empty cell clears the published value; a column that the sheet lacks keeps it. */
export async function buildUpdatedDraft(
  publication: Publication,
  row: KeyedRow,
  published: QuestionRecord,
): Promise<QuestionDraft> {
  assertTextColumns(row, published);
  const { fields, keys } = row;
  const { headers } = row.location.sheet;
  const keepsTopic = !headers.topic && keys.subject_id === published.subject_id;
  return {
    id: published.id,
    number: published.number,
    topic_id: keepsTopic ? published.topic_id : await getOrCreateTopicId(publication, row),
    status: resolveStatus(row, published),
    ...fields,
    ...keys,
    operator_id: (headers.id ? fields : published).operator_id,
    commentary: (headers.commentary ? fields : published).commentary,
    legal_ref: (headers.legal_ref ? fields : published).legal_ref,
    source_url: (headers.source_url ? fields : published).source_url,
  };
}

export function isDraftUnchanged(draft: QuestionDraft, published: QuestionRecord): boolean {
  const columns = Object.keys(draft) as (keyof QuestionDraft)[];
  return columns.every((column) => isDeepStrictEqual(draft[column], published[column]));
}
