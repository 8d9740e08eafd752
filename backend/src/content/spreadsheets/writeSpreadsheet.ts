import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';
import writeExcelFile, { type SheetData } from 'write-excel-file/node';

import { COLUMNS, FORMATTED_COLUMNS, type Cells, type Column } from './columns';
import { escapeFormula } from './formulaEscape';

/** A workbook is built in memory, and must stay small enough to be imported again. */
const MAX_XLSX_ROWS = 20_000;
/** Excel's "Text" format, in which an edited cell becomes neither a formula nor a date. */
const TEXT_CELL_FORMAT = '@';
const WIDE_COLUMNS = new Set<Column>(FORMATTED_COLUMNS);

type Rows = AsyncIterable<Cells>;

async function* buildCsvRecords(rows: Rows) {
  yield COLUMNS;
  for await (const cells of rows) yield COLUMNS.map((column) => escapeFormula(cells[column] ?? ''));
}

/** Excel in Brazil opens a CSV file correctly when it has a BOM and semicolons. */
async function writeCsv(filePath: string, rows: Rows): Promise<void> {
  const stringifier = stringify({ bom: true, delimiter: ';', quoted: true });
  await pipeline(buildCsvRecords(rows), stringifier, createWriteStream(filePath));
}

async function writeXlsx(filePath: string, rows: Rows): Promise<void> {
  const sheetData: SheetData = [COLUMNS.map((value) => ({ value, fontWeight: 'bold' }))];
  for await (const cells of rows) {
    if (sheetData.length > MAX_XLSX_ROWS) {
      throw new Error(
        `An XLSX export holds at most ${MAX_XLSX_ROWS} questions; export to CSV, or filter with --subject, --board or --year`,
      );
    }
    sheetData.push(
      COLUMNS.map((column) => ({ value: cells[column], type: String, format: TEXT_CELL_FORMAT })),
    );
  }
  const columns = COLUMNS.map((column) => ({ width: WIDE_COLUMNS.has(column) ? 50 : 18 }));
  await writeExcelFile(sheetData, { sheet: 'Questões', columns, stickyRowsCount: 1 }).toFile(
    filePath,
  );
}

/** Writes CSV or XLSX, by the extension of `filePath`. A failure leaves no partial file. */
export async function writeSpreadsheet(filePath: string, rows: Rows): Promise<void> {
  const extension = path.extname(filePath).toLowerCase();
  if (extension !== '.csv' && extension !== '.xlsx') {
    throw new Error(`Expected a file name that ends in .csv or .xlsx, received "${filePath}"`);
  }
  const writeRows = extension === '.csv' ? writeCsv : writeXlsx;
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeRows(temporaryPath, rows);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
