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

/** Keeps the rows whose value matches. `isMatch` runs once per distinct value, not once per row. */
export function filterRows<Value>(
  rowIndexes: number[],
  { values, codes }: IndexColumn<Value>,
  isMatch: (value: Value) => boolean,
): number[] {
  const valueMatches = values.map(isMatch);
  if (!valueMatches.includes(false)) return rowIndexes;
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
