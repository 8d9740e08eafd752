import { statSync } from 'node:fs';

import { MAX_QUESTIONS_PER_CHUNK } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import { waitForAll } from '../../database/waitForAll';
import { sumValues } from '../collections';
import { InvalidContentError } from '../contentErrors';
import type {
  ImportCounts,
  Publication,
  PublicationOptions,
  UpdatedSubject,
} from '../publishing/publication';
import { runPublication } from '../publishing/runPublication';
import { readSheetRows } from '../spreadsheets/readSheetRows';
import type { ColumnDefaults } from '../spreadsheets/sheetHeader';
import type { Diagnostics, SheetRow } from '../spreadsheets/sheetRow';
import { createBatchImporter, type BatchImporter } from './batchImporter';

const ROWS_PER_BATCH = 500;
/** Ends the import of a large file in which every row has the same mistake. */
const MAX_PROBLEM_COUNT = 10_000;

export type ImportOptions = PublicationOptions & {
  /** Encoding of CSV files. */
  encoding?: string;
  /** Adds the new rows that could be corrections of published questions. */
  append?: boolean;
  /** Lets rows undo an annulment or a removal. */
  restore?: boolean;
  defaults?: ColumnDefaults;
};

export type ImportSummary = ImportCounts & { updatedSubjects: UpdatedSubject[]; notices: string[] };

function getFileSize(filePath: string): number {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`No such file: ${filePath}`);
  return stats.size;
}

/** A batch exceeds `ROWS_PER_BATCH` to finish a passage, so that its rows can share a chunk. */
function isBatchComplete(batch: SheetRow[], { cells: nextCells }: SheetRow): boolean {
  const continuesPassage = nextCells.passage && nextCells.passage === batch.at(-1)?.cells.passage;
  return batch.length >= ROWS_PER_BATCH + (continuesPassage ? MAX_QUESTIONS_PER_CHUNK : 0);
}

async function* readBatches(filePaths: string[], options: ImportOptions, diagnostics: Diagnostics) {
  const { encoding = 'utf-8', defaults = {}, onProgress } = options;
  const totalByteCount = sumValues(filePaths.map(getFileSize));
  let readByteCount = 0;

  function onBytesRead(byteCount: number): void {
    readByteCount += byteCount;
    onProgress?.('Importing rows', readByteCount / totalByteCount);
  }

  const readOptions = { encoding, defaults, diagnostics, onBytesRead };
  for (const filePath of filePaths) {
    let batch: SheetRow[] = [];
    for await (const row of readSheetRows(filePath, readOptions)) {
      if (isBatchComplete(batch, row)) {
        yield batch;
        batch = [];
      }
      if (diagnostics.problems.length > MAX_PROBLEM_COUNT) {
        diagnostics.problems.push('Too many problems: later rows were not checked');
        return;
      }
      batch.push(row);
    }
    yield batch;
  }
}

async function importBatches(importer: BatchImporter, batches: AsyncIterator<SheetRow[], void>) {
  async function parseNextBatch() {
    const batch = await batches.next();
    return batch.done ? null : importer.parseRows(batch.value);
  }

  let rows = await parseNextBatch();
  // Node parses the next batch while PostgreSQL writes this one.
  while (rows) [rows] = await waitForAll([parseNextBatch(), importer.saveRows(rows)]);
}

/** Publishes the rows of CSV and XLSX files, or throws `InvalidContentError` and publishes none. */
export async function importQuestions(
  database: Database,
  filePaths: string[],
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const counts = { addedCount: 0, changedCount: 0, unchangedCount: 0 };
  const problems: string[] = [];
  const notices: string[] = [];

  async function importFiles(publication: Publication): Promise<void> {
    const { append = false, restore = false } = options;
    const importer = await createBatchImporter(publication, { append, restore, counts, problems });
    const batches = readBatches(filePaths, options, { problems, notices });
    try {
      await importBatches(importer, batches);
    } finally {
      await batches.return();
    }
    if (problems.length > 0) throw new InvalidContentError(problems);
  }

  const updatedSubjects = await runPublication(database, importFiles, options);
  return { ...counts, updatedSubjects, notices };
}
