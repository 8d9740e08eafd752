import {
  FIRST_COLUMN_CODE,
  type IndexChunk,
  type IndexColumn,
  type QuestionReference,
} from '@certame/contract';

/** One index chunk with its location. */
export type IndexSegment = { subjectId: string; topicId: string; columns: IndexChunk };

/** Concatenate the indexes of several subjects to filter them together. */
export type QuestionIndex = IndexSegment[];

// Splitting the ids costs more than parsing their chunk, and most filters never read them.
const idsByChunk = new WeakMap<IndexChunk, string[]>();

export function listQuestionIds({ columns }: IndexSegment): string[] {
  const ids = idsByChunk.get(columns) ?? columns.ids.split(',');
  idsByChunk.set(columns, ids);
  return ids;
}

export function getCell<Value>(values: Value[], index: number): Value {
  const value = values[index];
  if (value === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${values.length}`);
  }
  return value;
}

export function getColumnValue<Value>(column: IndexColumn<Value>, rowIndex: number): Value {
  return getCell(column.values, column.codes.charCodeAt(rowIndex) - FIRST_COLUMN_CODE);
}

function findRowsWithValue<Value>({ values, codes }: IndexColumn<Value>, value: Value): number[] {
  const code = String.fromCharCode(FIRST_COLUMN_CODE + values.indexOf(value));
  const rowIndexes: number[] = [];
  for (let index = codes.indexOf(code); index !== -1; index = codes.indexOf(code, index + 1)) {
    rowIndexes.push(index);
  }
  return rowIndexes;
}

/** Keeps the rows whose value matches. `isMatch` is called per distinct value, not per row. */
export function filterRows<Value>(
  rowIndexes: number[],
  column: IndexColumn<Value>,
  isMatch: (value: Value) => boolean,
): number[] {
  const { values, codes } = column;
  const matchingValues = values.filter(isMatch);
  if (matchingValues.length === values.length) return rowIndexes;
  // For the usual filter, one board or one level, a native search is 3 times faster than a scan.
  if (matchingValues.length === 1 && rowIndexes.length === codes.length) {
    return findRowsWithValue(column, getCell(matchingValues, 0));
  }
  const valueMatches = values.map(isMatch);
  return rowIndexes.filter(
    (rowIndex) => valueMatches[codes.charCodeAt(rowIndex) - FIRST_COLUMN_CODE],
  );
}

export function getQuestionReference(segment: IndexSegment, rowIndex: number): QuestionReference {
  const { subjectId, topicId } = segment;
  return { id: getCell(listQuestionIds(segment), rowIndex), subjectId, topicId };
}

export function findIndexRow(index: QuestionIndex, questionId: string) {
  for (const segment of index) {
    const { topicId, columns } = segment;
    // The substring search avoids splitting the ids of most segments.
    if (!columns.ids.includes(questionId)) continue;
    const rowIndex = listQuestionIds(segment).indexOf(questionId);
    if (rowIndex === -1) continue;
    return { topicId, chunkNumber: getColumnValue(columns.chunkNumbers, rowIndex) };
  }
  return null;
}
