import type { Column } from './columns';
import type { CellValue } from './readXlsx';
import type { SheetHeader } from './sheetHeader';
import { formatCellProblem, formatLocation, type Diagnostics, type RowLocation } from './sheetRow';

const UNKNOWN_FORMAT_MESSAGE =
  'the cell holds a date, or a number that may have a format such as R$ or %; save the sheet as "CSV UTF-8", or retype the value in a cell formatted as Text';
const EXTRA_CELL_MESSAGE =
  'the cell has no header; put quotes around text that contains the delimiter';

/** No format changes the meaning of an integer year or id. */
function isAmbiguousCell(column: Column, value: CellValue): boolean {
  if (typeof value === 'string') return false;
  const isIntegerColumn = column === 'year' || column === 'id';
  return !isIntegerColumn || !Number.isSafeInteger(value);
}

/** Reports the cells of one record that cannot be read as the editor sees them. */
export function checkRecord(
  values: CellValue[],
  { columns }: SheetHeader,
  location: RowLocation,
  { problems }: Diagnostics,
): void {
  for (const [index, value] of values.entries()) {
    if (index >= columns.length && value !== '') {
      problems.push(`${formatLocation(location)}, column ${index + 1}: ${EXTRA_CELL_MESSAGE}`);
    }
    const column = columns[index];
    if (column && isAmbiguousCell(column, value)) {
      problems.push(formatCellProblem(location, column, UNKNOWN_FORMAT_MESSAGE));
    }
  }
}
