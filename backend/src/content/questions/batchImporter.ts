import { sql } from 'kysely';

import { InvalidValueError } from '../contentErrors';
import { createFigureImporter } from '../figures/figureImporter';
import type { ImportCounts, Publication } from '../publishing/publication';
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

const CORRECTION_HELP =
  'To correct a question, run export-questions and edit that file; to add one, pass --append';

/** The importer adds to `counts` and `problems`. */
type BatchImporterOptions = {
  append: boolean;
  restore: boolean;
  counts: ImportCounts;
  problems: string[];
};

/** A file that predates an annulment or a removal must not undo it. */
function assertNotRestored({ draft, published }: QuestionChange): void {
  if (!published || draft.status === published.status) return;
  if (published.status === 'removed' || draft.status === 'active') {
    throw new InvalidValueError(
      `question ${published.id} is ${published.status}, and the row would make it ${draft.status}. To keep it ${published.status}, write that in the status column; to change it, pass --restore`,
    );
  }
}

export type BatchImporter = Awaited<ReturnType<typeof createBatchImporter>>;

/** Validates, matches and saves the rows of one import, a batch at a time. */
export async function createBatchImporter(
  publication: Publication,
  { append, restore, counts, problems }: BatchImporterOptions,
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

  /** Refuses a new row that could be a correction of a published question. */
  function assertNotCorrection(matcher: QuestionMatcher, row: KeyedRow): void {
    const original = matcher.findInOtherExam(row);
    if (original) {
      throw new InvalidValueError(
        `the row has the same text as question ${original.id} of "${original.exam_name}" (${original.year}), but another board, year or exam name. ${CORRECTION_HELP}`,
      );
    }
    if (row.fields.operator_id === null && publishedExamHashes.has(row.keys.exam_hash)) {
      throw new InvalidValueError(
        `the row has no id and would add a question to the published exam "${row.fields.exam_name}". ${CORRECTION_HELP}`,
      );
    }
  }

  async function matchRow(matcher: QuestionMatcher, row: KeyedRow): Promise<QuestionChange> {
    const published = matcher.findPublishedQuestion(row);
    if (!published && !append) assertNotCorrection(matcher, row);
    const draft = published
      ? await buildUpdatedDraft(publication, row, published)
      : await buildNewDraft(publication, row);
    matcher.recordMatch(row, draft);
    if (!restore) assertNotRestored({ draft, published });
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

  async function listChanges(rows: KeyedRow[]): Promise<QuestionChange[]> {
    const matches = await matchRows(rows);
    const changes = matches.filter(
      ({ draft, published }) => !published || !isDraftUnchanged(draft, published),
    );
    counts.unchangedCount += matches.length - changes.length;
    for (const { published } of changes) counts[published ? 'changedCount' : 'addedCount'] += 1;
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
