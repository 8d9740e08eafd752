import { readFile, stat } from 'node:fs/promises';

import readExcelFile from 'read-excel-file/node';

import { getErrorMessage } from '../contentErrors';
import { findErrorCell, hasNumberFormats } from './inspectWorkbook';

/** A workbook is read into memory whole, unlike a CSV file. */
const MAX_XLSX_BYTES = 15_000_000;

/** Excel's General format, as it appears in Brazil. */
const GENERAL_NUMBER_FORMAT = new Intl.NumberFormat('pt-BR', {
  useGrouping: false,
  maximumSignificantDigits: 15,
});

/** A number or a date has an unknown format, so 0.5 could appear as `50%`, `1/2` or `R$ 0,50`. */
export type CellValue = string | number | Date;

function convertCell(value: unknown, isFormatUnknown: boolean): CellValue {
  if (typeof value === 'number')
    return isFormatUnknown ? value : GENERAL_NUMBER_FORMAT.format(value);
  if (typeof value === 'boolean') return value ? 'VERDADEIRO' : 'FALSO';
  if (typeof value === 'string' || value instanceof Date) return value;
  return '';
}

export async function readXlsxSheets(
  filePath: string,
): Promise<{ name: string; records: CellValue[][] }[]> {
  const { size } = await stat(filePath);
  if (size > MAX_XLSX_BYTES) {
    throw new Error(
      `the file has ${size} bytes; the XLSX limit is ${MAX_XLSX_BYTES}. Save it as CSV`,
    );
  }
  const workbook = await readFile(filePath);
  const sheets = await readExcelFile(workbook).catch((error: unknown) => {
    throw new Error(`the file is not a valid XLSX workbook (${getErrorMessage(error)})`);
  });
  const errorCell = findErrorCell(workbook);
  if (errorCell) {
    throw new Error(`cell ${errorCell} holds a formula error; format it as Text and retype it`);
  }
  const isFormatUnknown = hasNumberFormats(workbook);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    records: data.map((record) => record.map((value) => convertCell(value, isFormatUnknown))),
  }));
}
