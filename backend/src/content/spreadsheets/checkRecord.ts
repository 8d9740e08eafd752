import type { CellValue } from './readXlsx';
import type { SheetHeader } from './sheetHeader';
import { formatCellProblem, formatLocation, type Diagnostics, type RowLocation } from './sheetRow';

const UNKNOWN_FORMAT_MESSAGE =
  'the cell holds a date or a fractional number; retype it in a cell formatted as Text, or save the sheet as CSV';
const INTEGER_OPTIONS_MESSAGE =
  'options in number cells were read as plain digits; if they show R$ or %, import the sheet as CSV';
const EXTRA_CELL_MESSAGE =
  'the cell has no header; put quotes around text that contains the delimiter';

/** Reports the cells of one record that may not be read as the editor sees them. */
export function checkRecord(
  values: CellValue[],
  { columns }: SheetHeader,
  location: RowLocation,
  { problems, notices }: Diagnostics,
): void {
  for (const [index, value] of values.entries()) {
    if (index >= columns.length && value !== '') {
      problems.push(`${formatLocation(location)}, column ${index + 1}: ${EXTRA_CELL_MESSAGE}`);
    }
    const column = columns[index];
    if (!column || typeof value === 'string') continue;
    if (!Number.isSafeInteger(value)) {
      problems.push(formatCellProblem(location, column, UNKNOWN_FORMAT_MESSAGE));
    } else if (column.startsWith('option_')) {
      const notice = `${location.sheet.label}: ${INTEGER_OPTIONS_MESSAGE}`;
      if (!notices.includes(notice)) notices.push(notice);
    }
  }
}
