import type { IndexChunk, QuestionReference } from '@certame/contract';

/** One index chunk with its location. Rows stay in columns, so filtering allocates nothing. */
export type IndexSegment = IndexChunk & { subjectId: string; topicId: string };

/** Concatenate the indexes of several subjects to filter them together. */
export type QuestionIndex = IndexSegment[];

export function getCell<Value>(column: Value[], rowIndex: number): Value {
  const value = column[rowIndex];
  if (value === undefined) {
    throw new RangeError(`rowIndex ${rowIndex} is outside a column of ${column.length} rows`);
  }
  return value;
}

export function getQuestionReference(segment: IndexSegment, rowIndex: number): QuestionReference {
  const { ids, subjectId, topicId } = segment;
  return { id: getCell(ids, rowIndex), subjectId, topicId };
}

export function findIndexRow(index: QuestionIndex, questionId: string) {
  for (const { ids, topicId, chunkNumbers } of index) {
    const rowIndex = ids.indexOf(questionId);
    if (rowIndex !== -1) return { topicId, chunkNumber: getCell(chunkNumbers, rowIndex) };
  }
  return null;
}
