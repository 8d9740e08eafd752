import {
  EDUCATION_LEVELS,
  MAX_ROWS_PER_INDEX_CHUNK,
  type EducationLevel,
  type IndexColumn,
  type QuestionStatus,
} from '@certame/contract';

import {
  filterRows,
  getCell,
  listQuestionIds,
  type IndexSegment,
  type QuestionIndex,
} from './questionIndex';

/** An absent, null or empty criterion matches every question. The year range is inclusive. */
export type QuestionFilter = {
  topicIds?: string[];
  boardIds?: string[];
  minYear?: number | null;
  maxYear?: number | null;
  level?: EducationLevel | null;
  /** Also excludes annulled questions, which cannot be answered. */
  isUnansweredOnly?: boolean;
};

export type FilterOptions = { boardIds: string[]; years: number[]; levels: EducationLevel[] };
export type AnsweredPredicate = (questionId: string) => boolean;

const ALL_ROW_INDEXES = Array.from({ length: MAX_ROWS_PER_INDEX_CHUNK }, (_value, index) => index);

function isSelectedTopic({ topicId }: IndexSegment, { topicIds = [] }: QuestionFilter): boolean {
  return topicIds.length === 0 || topicIds.includes(topicId);
}

export function filterActiveRows(rowIndexes: number[], segment: IndexSegment): number[] {
  return filterRows(rowIndexes, segment.columns.statuses, (status) => status === 'active');
}

/** Lists the indexes of the rows that match `filter`, in ascending order. */
export function listMatchingRows(
  segment: IndexSegment,
  filter: QuestionFilter,
  isAnswered: AnsweredPredicate = () => false,
): number[] {
  if (!isSelectedTopic(segment, filter)) return [];
  const { boardIds = [], minYear, maxYear, level } = filter;
  const { columns } = segment;

  let rowIndexes = ALL_ROW_INDEXES.slice(0, columns.statuses.codes.length);
  if (boardIds.length > 0) {
    rowIndexes = filterRows(rowIndexes, columns.boardIds, (id) => boardIds.includes(id));
  }
  if (level) rowIndexes = filterRows(rowIndexes, columns.levels, (value) => value === level);
  if (minYear || maxYear) {
    const isInRange = (year: number) => year >= (minYear ?? 0) && year <= (maxYear ?? Infinity);
    rowIndexes = filterRows(rowIndexes, columns.years, isInRange);
  }
  if (!filter.isUnansweredOnly) return rowIndexes;
  const ids = listQuestionIds(segment);
  return filterActiveRows(rowIndexes, segment).filter(
    (rowIndex) => !isAnswered(getCell(ids, rowIndex)),
  );
}

/** Counts rows from the segment's subtotals. An absent `status` matches every status. */
export function sumSubtotals(
  { columns }: IndexSegment,
  { boardIds = [], level }: Pick<QuestionFilter, 'boardIds' | 'level'>,
  status?: QuestionStatus,
): number {
  const boardMatches = columns.boardIds.values.map(
    (id) => boardIds.length === 0 || boardIds.includes(id),
  );
  let total = 0;
  for (const subtotal of columns.subtotals) {
    if (level && subtotal.level !== level) continue;
    if (status && subtotal.status !== status) continue;
    subtotal.rowCounts.forEach((rowCount, boardIndex) => {
      if (boardMatches[boardIndex]) total += rowCount;
    });
  }
  return total;
}

export function countQuestions(
  index: QuestionIndex,
  filter: QuestionFilter,
  isAnswered: AnsweredPredicate,
): number {
  const needsRowScan = Boolean(filter.minYear || filter.maxYear || filter.isUnansweredOnly);
  return index
    .filter((segment) => isSelectedTopic(segment, filter))
    .map((segment) =>
      needsRowScan
        ? listMatchingRows(segment, filter, isAnswered).length
        : sumSubtotals(segment, filter),
    )
    .reduce((total, rowCount) => total + rowCount, 0);
}

function listDistinctValues<Value>(columns: IndexColumn<Value>[]): Value[] {
  const distinctValues = new Set<Value>();
  for (const { values } of columns) values.forEach((value) => distinctValues.add(value));
  return [...distinctValues];
}

/** Lists the values that occur in `index`, with years and levels in ascending order. */
export function listFilterOptions(index: QuestionIndex): FilterOptions {
  const years = listDistinctValues(index.map(({ columns }) => columns.years));
  const levels = listDistinctValues(index.map(({ columns }) => columns.levels));
  return {
    boardIds: listDistinctValues(index.map(({ columns }) => columns.boardIds)),
    years: years.sort((left, right) => left - right),
    levels: EDUCATION_LEVELS.filter((level) => levels.includes(level)),
  };
}
