import { sql } from 'kysely';

import { InvalidValueError } from '../contentErrors';
import { createFigureImporter } from '../figures/figureImporter';
import type { Publication } from '../publishing/publication';
import { rebuildFilledChunks } from '../publishing/rebuildTopicChunks';
import { saveQuestions, type QuestionChange } from '../publishing/saveQuestions';
import { FORMATTED_COLUMNS } from '../spreadsheets/columns';
import { formatCellProblem, formatLocation, type SheetRow } from '../spreadsheets/sheetRow';
import { parseQuestionRow } from './parseQuestionRow';
import {
  addRowKeys,
  buildNewDraft,
  buildUpdatedDraft,
  isDraftUnchanged,
  type KeyedRow,
} from './questionDraft';
import {
  loadQuestionMatcher,
  type MatchedLocations,
  type QuestionMatcher,
} from './questionMatcher';

export type RowCounts = {
  addedCount: number;
  changedCount: number;
  unchangedCount: number;
  /** Changed rows that made an annulled or removed question active again. */
  reactivatedCount: number;
};

/** The importer adds to `counts` and `problems`. */
type BatchImporterOptions = { append: boolean; counts: RowCounts; problems: string[] };

export type BatchImporter = Awaited<ReturnType<typeof createBatchImporter>>;

/** Validates, matches and saves the rows of one import, a batch at a time. */
export async function createBatchImporter(
  publication: Publication,
  { append, counts, problems }: BatchImporterOptions,
) {
  const { database } = publication;
  const figureImporter = createFigureImporter(database);
  const matchedLocations: MatchedLocations = new Map();
  const publishedExams = await database.selectFrom('published_exams').selectAll().execute();
  const publishedExamHashes = new Set(publishedExams.map((exam) => exam.exam_hash));

  async function importRowFigures({ location, cells }: SheetRow): Promise<SheetRow> {
    const publishedCells = { ...cells };
    for (const column of FORMATTED_COLUMNS) {
      try {
        const markdown = cells[column] ?? '';
        publishedCells[column] = await figureImporter.importFigures(
          markdown,
          location.sheet.directory,
        );
      } catch (error) {
        if (!(error instanceof InvalidValueError)) throw error;
        problems.push(formatCellProblem(location, column, error.message));
      }
    }
    return { location, cells: publishedCells };
  }

  async function parseRows(sheetRows: SheetRow[]): Promise<KeyedRow[]> {
    const rows: KeyedRow[] = [];
    for (const sheetRow of sheetRows) {
      let row = parseQuestionRow(sheetRow);
      if ('fields' in row && row.fields.text_format === 'markdown') {
        row = parseQuestionRow(await importRowFigures(sheetRow));
      }
      if ('problems' in row) problems.push(...row.problems);
      else rows.push(await addRowKeys(publication.taxonomy, row));
    }
    return rows;
  }

  /** Without an id, a corrected question cannot be told from a new one. */
  function assertRowCanBeAdded({ fields, keys }: KeyedRow): void {
    if (append || fields.operator_id !== null || !publishedExamHashes.has(keys.exam_hash)) return;
    throw new InvalidValueError(
      `the row has no id and would add a question to the published exam "${fields.exam_name}". To correct a question, run export-questions and edit that file; to add one, pass --append`,
    );
  }

  async function matchRow(matcher: QuestionMatcher, row: KeyedRow): Promise<QuestionChange> {
    const published = matcher.findPublishedQuestion(row);
    if (!published) assertRowCanBeAdded(row);
    const draft = published
      ? await buildUpdatedDraft(publication, row, published)
      : await buildNewDraft(publication, row);
    matcher.recordMatch(row, draft);
    return { draft, published };
  }

  async function matchRows(rows: KeyedRow[]): Promise<QuestionChange[]> {
    const matcher = await loadQuestionMatcher(database, rows, matchedLocations);
    const matches: QuestionChange[] = [];
    for (const row of rows) {
      try {
        matches.push(await matchRow(matcher, row));
      } catch (error) {
        if (!(error instanceof InvalidValueError)) throw error;
        problems.push(`${formatLocation(row.location)}: ${error.message}`);
      }
    }
    return matches;
  }

  function countChange({ draft, published }: QuestionChange): void {
    counts[published ? 'changedCount' : 'addedCount'] += 1;
    const isReactivated = published && published.status !== 'active' && draft.status === 'active';
    if (isReactivated) counts.reactivatedCount += 1;
  }

  async function listChanges(rows: KeyedRow[]): Promise<QuestionChange[]> {
    const matches = await matchRows(rows);
    const changes = matches.filter(
      ({ draft, published }) => !published || !isDraftUnchanged(draft, published),
    );
    counts.unchangedCount += matches.length - changes.length;
    changes.forEach(countChange);
    return changes;
  }

  async function saveRows(rows: KeyedRow[]): Promise<void> {
    const changes = await listChanges(rows);
    await saveQuestions(publication, changes);
    const examHashes = [...new Set(changes.map((change) => change.draft.exam_hash))];
    await sql`
      insert into published_exams select unnest(${examHashes}::text[]) on conflict do nothing
    `.execute(database);
    await rebuildFilledChunks(publication);
  }

  return { parseRows, saveRows };
}
