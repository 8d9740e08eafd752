import { sql } from 'kysely';

import { groupItems } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import type { QuestionRecord } from '../../database/tables/contentTables';
import { InvalidValueError } from '../contentErrors';
import type { QuestionDraft } from '../publishing/saveQuestions';
import { formatLocation, type RowLocation } from '../spreadsheets/sheetRow';
import type { KeyedRow } from './questionDraft';

/** The row of the current import that matched or added each question, by question number. */
export type MatchedLocations = Map<number, RowLocation>;

async function readCandidates(database: Database, rows: KeyedRow[]): Promise<QuestionRecord[]> {
  const lookups = rows.map(({ questionId, fields, keys }) => ({
    id: questionId,
    operator_id: fields.operator_id,
    ...keys,
  }));
  const result = await sql<QuestionRecord>`
    select * from questions
    where id = any(array(
      select candidate.id
      from json_populate_recordset(null::questions, ${JSON.stringify(lookups)}) as lookup
      cross join lateral (
        select lookup.id
        union all
        select id from questions
        where (operator_id, subject_id, exam_hash)
          = (lookup.operator_id, lookup.subject_id, lookup.exam_hash)
        union all
        select id from questions where text_hash = lookup.text_hash
      ) as candidate
    ))
    order by number`.execute(database);
  return result.rows;
}

function buildOperatorKey(operatorId: string | null, keys: KeyedRow['keys']): string {
  return [keys.exam_hash, keys.subject_id, operatorId].join(' ');
}

function buildTextKey(keys: KeyedRow['keys']): string {
  return `${keys.exam_hash} ${keys.text_hash}`;
}

/** Loads the published questions that one batch of rows could refer to. */
export async function loadQuestionMatcher(
  database: Database,
  rows: KeyedRow[],
  matchedLocations: MatchedLocations,
) {
  const candidates = await readCandidates(database, rows);
  const publishedById = new Map(candidates.map((question) => [question.id, question]));
  const publishedByTextHash = groupItems(candidates, (question) => question.text_hash);
  const questionsByTextKey = groupItems<QuestionDraft, string>(candidates, buildTextKey);
  const questionsByOperatorKey = new Map<string, QuestionDraft>(
    candidates.map((question) => [buildOperatorKey(question.operator_id, question), question]),
  );

  function findByOperatorId({ fields, keys }: KeyedRow): QuestionDraft | undefined {
    if (fields.operator_id === null) return undefined;
    return questionsByOperatorKey.get(buildOperatorKey(fields.operator_id, keys));
  }

  function getByQuestionId(questionId: string, row: KeyedRow): QuestionDraft {
    const question = publishedById.get(questionId);
    if (!question) {
      throw new InvalidValueError(
        `question_id "${questionId}" does not exist; leave it empty to add a question`,
      );
    }
    const idOwner = findByOperatorId(row);
    if (idOwner && idOwner.id !== question.id) {
      throw new InvalidValueError(
        `id "${row.fields.operator_id}" belongs to question ${idOwner.id} in this exam and subject`,
      );
    }
    return question;
  }

  function findByText({ fields, keys }: KeyedRow): QuestionDraft | undefined {
    const questions = questionsByTextKey.get(buildTextKey(keys)) ?? [];
    const unmatched = questions.filter((question) => !matchedLocations.has(question.number));
    if (fields.operator_id === null) return unmatched[0] ?? questions[0];
    // Two different ids mean two questions, even with the same text.
    return unmatched.find((question) => [null, fields.operator_id].includes(question.operator_id));
  }

  /** Returns a published question with the text and id of a new row, and so of another exam. */
  function findInOtherExam({ fields, keys }: KeyedRow): QuestionRecord | undefined {
    const questions = publishedByTextHash.get(keys.text_hash) ?? [];
    return questions.find(
      (question) =>
        question.operator_id === fields.operator_id && !matchedLocations.has(question.number),
    );
  }

  /** Returns the published question that `row` refers to, or undefined if the row is new. */
  function findPublishedQuestion(row: KeyedRow): QuestionRecord | undefined {
    const question = row.questionId
      ? getByQuestionId(row.questionId, row)
      : (findByOperatorId(row) ?? findByText(row));
    if (!question) return undefined;
    const earlierLocation = matchedLocations.get(question.number);
    if (earlierLocation) {
      throw new InvalidValueError(
        `it has the same id or text as ${formatLocation(earlierLocation)}`,
      );
    }
    return publishedById.get(question.id);
  }

  /** Makes a later row with the same identity a duplicate of `row`. */
  function recordMatch(row: KeyedRow, draft: QuestionDraft): void {
    matchedLocations.set(draft.number, row.location);
    questionsByOperatorKey.set(buildOperatorKey(draft.operator_id, draft), draft);
    const textKey = buildTextKey(draft);
    if (!questionsByTextKey.has(textKey)) questionsByTextKey.set(textKey, [draft]);
  }

  return { findPublishedQuestion, findInOtherExam, recordMatch };
}

export type QuestionMatcher = Awaited<ReturnType<typeof loadQuestionMatcher>>;
