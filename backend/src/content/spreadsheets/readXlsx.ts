import { stat } from 'node:fs/promises';

import readExcelFile from 'read-excel-file/node';

import { getErrorMessage } from '../contentErrors';

/** A workbook is read into memory whole, unlike a CSV file. */
const MAX_XLSX_BYTES = 15_000_000;

/** The display format is unknown, so the number 0.5 could be `50%`, `1/2` or `R$ 0,50`. */
export type CellValue = string | number | Date;

function convertCell(value: unknown): CellValue {
  if (typeof value === 'boolean') return value ? 'VERDADEIRO' : 'FALSO';
  if (typeof value === 'string' || typeof value === 'number' || value instanceof Date) return value;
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
  const sheets = await readExcelFile(filePath).catch((error: unknown) => {
    throw new Error(`the file is not a valid XLSX workbook (${getErrorMessage(error)})`);
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    records: data.map((record) => record.map(convertCell)),
  }));
}
