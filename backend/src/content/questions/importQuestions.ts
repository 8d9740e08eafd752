import { statSync } from 'node:fs';
import { Readable } from 'node:stream';

import { MAX_QUESTIONS_PER_CHUNK } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import { sumValues } from '../collections';
import { InvalidContentError } from '../contentErrors';
import type { Publication, PublicationOptions, UpdatedSubject } from '../publishing/publication';
import { runPublication } from '../publishing/runPublication';
import { readSheetRows } from '../spreadsheets/readSheetRows';
import type { ColumnDefaults } from '../spreadsheets/sheetHeader';
import type { Diagnostics, SheetRow } from '../spreadsheets/sheetRow';
import { createBatchImporter, type RowCounts } from './batchImporter';

const ROWS_PER_BATCH = 500;
/** Ends the import of a large file in which every row has the same mistake. */
const MAX_PROBLEM_COUNT = 10_000;

export type ImportOptions = PublicationOptions & {
  /** Encoding of CSV files. */
  encoding?: string;
  /** Lets rows without ids add questions to an exam that is already published. */
  append?: boolean;
  defaults?: ColumnDefaults;
};

export type ImportSummary = RowCounts & { updatedSubjects: UpdatedSubject[]; notices: string[] };

function getFileSize(filePath: string): number {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`No such file: ${filePath}`);
  return stats.size;
}

/** A batch runs over to keep rows that share a passage together, since it assigns their chunk. */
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
      batch.push(row);
    }
    yield batch;
  }
}

/** Publishes the rows of CSV and XLSX files, or throws `InvalidContentError` and publishes none. */
export async function importQuestions(
  database: Database,
  filePaths: string[],
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const counts = { addedCount: 0, changedCount: 0, unchangedCount: 0, reactivatedCount: 0 };
  const problems: string[] = [];
  const notices: string[] = [];

  async function importFiles(publication: Publication): Promise<void> {
    const append = options.append ?? false;
    const { importBatch } = await createBatchImporter(publication, { append, counts, problems });
    // The stream reads ahead, so the next batch is parsed while PostgreSQL writes this one.
    const batches = Readable.from(readBatches(filePaths, options, { problems, notices }));
    for await (const batch of batches as AsyncIterable<SheetRow[]>) {
      await importBatch(batch);
      if (problems.length > MAX_PROBLEM_COUNT) {
        throw new InvalidContentError([
          ...problems,
          'Too many problems: later rows were not checked',
        ]);
      }
    }
    if (problems.length > 0) throw new InvalidContentError(problems);
  }

  const updatedSubjects = await runPublication(database, importFiles, options);
  return { ...counts, updatedSubjects, notices };
}
