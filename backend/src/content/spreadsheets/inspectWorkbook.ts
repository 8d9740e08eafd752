import { strFromU8, unzipSync } from 'fflate';

const GENERAL_FORMAT_ID = '0';
const TEXT_FORMAT_ID = '49';

function readXml(workbook: Buffer, pathPattern: RegExp): string {
  const files = unzipSync(workbook, { filter: ({ name }) => pathPattern.test(name) });
  return Object.values(files)
    .map((bytes) => strFromU8(bytes))
    .join('');
}

/** Whether any cell has a format such as currency. read-excel-file returns no formats. */
export function hasNumberFormats(workbook: Buffer): boolean {
  const styles = readXml(workbook, /styles\.xml$/);
  const cellStyles = /cellXfs.*cellXfs/s.exec(styles)?.[0] ?? '';
  // LibreOffice declares General again, under an id of its own.
  const customGeneralId = /numFmtId="(\d+)" formatCode="General"/i.exec(styles)?.[1];
  const plainFormatIds = [GENERAL_FORMAT_ID, TEXT_FORMAT_ID, customGeneralId];
  const formatIds = [...cellStyles.matchAll(/numFmtId="(\d+)"/g)].map(([, formatId]) => formatId);
  return formatIds.some((formatId) => !plainFormatIds.includes(formatId));
}

/** Returns the address of a cell that shows an error. read-excel-file reads it as empty. */
export function findErrorCell(workbook: Buffer): string | undefined {
  const worksheets = readXml(workbook, /worksheets\/[^/]+\.xml$/);
  return /c r="(\w+)"[^<>]* t="e"/.exec(worksheets)?.[1];
}
