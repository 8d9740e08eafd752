import { stat } from 'node:fs/promises';
import path from 'node:path';

import { getErrorMessage } from '../contentErrors';
import { cleanText } from '../textValues';
import { checkRecord } from './checkRecord';
import { isHeaderRow, type Cells } from './columns';
import { unescapeFormula } from './formulaEscape';
import { readCsvRecords } from './readCsv';
import { readXlsxSheets, type CellValue } from './readXlsx';
import {
  DEFAULTABLE_COLUMNS,
  NO_HEADER_MESSAGE,
  parseHeader,
  type ColumnDefaults,
  type SheetHeader,
} from './sheetHeader';
import type { Diagnostics, SheetRow } from './sheetRow';

type ReadOptions = {
  encoding: string;
  defaults: ColumnDefaults;
  diagnostics: Diagnostics;
  onBytesRead: (byteCount: number) => void;
};

type RawSheet = {
  label: string;
  directory: string;
  isCsv: boolean;
  records: AsyncIterable<CellValue[]> | CellValue[][];
};

async function openSheets(filePath: string, options: ReadOptions): Promise<RawSheet[]> {
  const directory = path.dirname(filePath);
  const extension = path.extname(filePath).toLowerCase();
  if (extension === '.xls' || extension === '.ods') {
    throw new Error(`${extension} files are not supported. Save it as .xlsx or .csv`);
  }
  if (extension !== '.xlsx') {
    const records = readCsvRecords(filePath, options);
    return [{ label: filePath, directory, isCsv: true, records }];
  }
  const sheets = await readXlsxSheets(filePath);
  options.onBytesRead((await stat(filePath)).size);
  return sheets.map(({ name, records }) => ({
    label: `${filePath}, sheet "${name}"`,
    directory,
    isCsv: false,
    records,
  }));
}

async function* readNonEmptyRecords({ records }: RawSheet) {
  let rowNumber = 0;
  for await (const values of records) {
    rowNumber += 1;
    const texts = values.map((value) => cleanText(String(value)));
    if (texts.some((text) => text !== '')) yield { rowNumber, values, texts };
  }
}

function buildCells(texts: string[], { columns }: SheetHeader, defaults: ColumnDefaults): Cells {
  const cells: Cells = {};
  for (const [index, column] of columns.entries()) {
    if (column) cells[column] = texts[index] ?? '';
  }
  for (const column of DEFAULTABLE_COLUMNS) cells[column] ||= defaults[column] ?? '';
  return cells;
}

/** Yields the rows below the header, and returns whether the sheet has a header. */
async function* readRows(rawSheet: RawSheet, { defaults, diagnostics }: ReadOptions) {
  const { label, directory, isCsv } = rawSheet;
  const records = readNonEmptyRecords(rawSheet);
  let headerRecord = await records.next();
  while (!headerRecord.done && !isHeaderRow(headerRecord.value.texts)) {
    headerRecord = await records.next();
  }
  if (headerRecord.done) return false;

  const headerTexts = headerRecord.value.texts;
  const header = parseHeader(headerTexts, defaults);
  if (header.problems.length > 0) {
    diagnostics.problems.push(...header.problems.map((problem) => `${label}: ${problem}`));
    await records.return();
    return true;
  }
  if (header.unknownHeaders.length > 0) {
    diagnostics.notices.push(`${label}: ignored columns: ${header.unknownHeaders.join(', ')}`);
  }

  const sheet = { label, directory, headers: header.headers };
  const isExportedCsv = isCsv && 'question_id' in header.headers;
  for await (const { rowNumber, values, texts } of records) {
    // Files joined end to end repeat the header.
    if (headerTexts.every((text, index) => text === texts[index])) continue;
    const location = { sheet, rowNumber };
    checkRecord(values, header, location, diagnostics);
    const cells = buildCells(isExportedCsv ? texts.map(unescapeFormula) : texts, header, defaults);
    yield { location, cells };
  }
  return true;
}

/** Streams the rows of a CSV file, or of each sheet of a workbook that has a header row. */
export async function* readSheetRows(
  filePath: string,
  options: ReadOptions,
): AsyncGenerator<SheetRow> {
  const { problems, notices } = options.diagnostics;
  try {
    let hasAnyHeader = false;
    for (const sheet of await openSheets(filePath, options)) {
      const hasHeader = yield* readRows(sheet, options);
      if (hasHeader) hasAnyHeader = true;
      else notices.push(`${sheet.label}: skipped, as it has no header row`);
    }
    if (!hasAnyHeader) problems.push(`${filePath}: ${NO_HEADER_MESSAGE}`);
  } catch (error) {
    problems.push(`${filePath}: ${getErrorMessage(error)}`);
  }
}
