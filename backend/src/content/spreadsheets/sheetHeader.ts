import { parseColumn, type Cells, type Column } from './columns';

/** The columns that a CLI option can fill, each with that option. */
const OPTIONS_BY_COLUMN = {
  subject: '--subject',
  board: '--board',
  year: '--year',
  exam_name: '--exam-name',
  level: '--level',
};

export type ColumnDefaults = Pick<Cells, keyof typeof OPTIONS_BY_COLUMN>;

export const DEFAULTABLE_COLUMNS = Object.keys(OPTIONS_BY_COLUMN) as (keyof ColumnDefaults)[];

export const NO_HEADER_MESSAGE =
  'no header row was found. It needs the columns stem (enunciado), answer_key (gabarito) and, for ' +
  'multiple choice, option_a to option_e (alternativa_a to alternativa_e); also subject (matéria), ' +
  'board (banca), year (ano), exam_name (prova) and level (nível), unless options supply them';

export type SheetHeader = {
  /** The column at each position, or undefined where the header is unknown or empty. */
  columns: (Column | undefined)[];
  headers: Cells;
  unknownHeaders: string[];
  problems: string[];
};

export function parseHeader(texts: string[], defaults: ColumnDefaults): SheetHeader {
  const columns = texts.map(parseColumn);
  const headers: Cells = {};
  const problems: string[] = [];
  for (const [index, column] of columns.entries()) {
    if (!column) continue;
    if (headers[column]) {
      problems.push(
        `columns "${headers[column]}" and "${texts[index]}" both mean ${column}; rename one`,
      );
    }
    headers[column] = texts[index];
  }
  for (const column of ['stem', 'answer_key'] as const) {
    if (!headers[column]) problems.push(`column ${column} is missing`);
  }
  for (const column of DEFAULTABLE_COLUMNS) {
    if (headers[column] || defaults[column]) continue;
    problems.push(`column ${column} is missing; add it or pass ${OPTIONS_BY_COLUMN[column]}`);
  }
  const unknownHeaders = texts.filter((text, index) => text !== '' && !columns[index]);
  return { columns, headers, unknownHeaders, problems };
}
