import type { Cells, Column } from './columns';

type Sheet = {
  /** The file path, followed by the sheet name for a workbook. */
  label: string;
  /** Figure paths are relative to it. */
  directory: string;
  /** The header of each column, as the editor spelled it. */
  headers: Cells;
};

/** `rowNumber` is the number that a spreadsheet program shows beside the row. */
export type RowLocation = { sheet: Sheet; rowNumber: number };
export type SheetRow = { location: RowLocation; cells: Cells };

/** Problems prevent the publication; notices do not. */
export type Diagnostics = { problems: string[]; notices: string[] };

export function formatLocation({ sheet, rowNumber }: RowLocation): string {
  return `${sheet.label}, row ${rowNumber}`;
}

export function formatCellProblem(location: RowLocation, column: Column, message: string): string {
  const header = location.sheet.headers[column] ?? column;
  return `${formatLocation(location)}, column ${header}: ${message}`;
}
