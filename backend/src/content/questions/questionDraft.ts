import { isDeepStrictEqual } from 'node:util';

import { normalizeName, type QuestionStatus } from '@certame/contract';

import type { QuestionRecord } from '../../database/tables/contentTables';
import { hashContent } from '../chunks/encodeChunks';
import { InvalidValueError } from '../contentErrors';
import type { Publication } from '../publishing/publication';
import type { QuestionDraft } from '../publishing/saveQuestions';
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
  const examHash = hashContent([boardId, year, normalizeName(examName)].join('\0'));
  const keys = {
    subject_id: await taxonomy.getOrCreateSubjectId(row.subjectName),
    board_id: boardId,
    exam_hash: examHash,
    text_hash: hashContent([examHash, passage, stem, ...options].join('\0')),
  };
  return { ...row, keys };
}

/** An empty status cell does not undo `annul-question` or `remove-question`. */
function resolveStatus(row: KeyedRow, published: QuestionRecord): QuestionStatus {
  if (row.status) return row.status;
  const gainsKey = published.status === 'annulled' && published.answer_key === null;
  return gainsKey ? 'active' : published.status;
}

function assertTextColumns({ location }: KeyedRow, published: QuestionRecord): void {
  const { headers } = location.sheet;
  const isUsedByColumn = {
    passage: published.passage !== null,
    option_a: published.options.length > 0,
    text_format: published.text_format !== 'plain',
  };
  for (const [column, isUsed] of Object.entries(isUsedByColumn)) {
    if (isUsed && !(column in headers)) {
      throw new InvalidValueError(
        `column ${column} is missing, and question ${published.id} uses it`,
      );
    }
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
    status: row.status ?? 'active',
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
