import { EDUCATION_LEVELS, QUESTION_STATUSES, type EducationLevel } from '@certame/contract';

import type { IndexSegment, QuestionIndex } from './questionIndex';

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
export type RowPredicate = (segment: IndexSegment, rowIndex: number) => boolean;

const ACTIVE_STATUS_INDEX = QUESTION_STATUSES.indexOf('active');

export function isActiveRow(segment: IndexSegment, rowIndex: number): boolean {
  return segment.statuses[rowIndex] === ACTIVE_STATUS_INDEX;
}

export function createUnansweredPredicate(isAnswered: AnsweredPredicate): RowPredicate {
  return (segment, rowIndex) =>
    isActiveRow(segment, rowIndex) && !isAnswered(segment.ids[rowIndex] ?? '');
}

export function createFilterPredicate(
  filter: QuestionFilter,
  isAnswered: AnsweredPredicate = () => false,
): RowPredicate {
  const minYear = filter.minYear ?? 0;
  const maxYear = filter.maxYear ?? Infinity;
  const topicIds = filter.topicIds?.length ? new Set(filter.topicIds) : null;
  const boardIds = filter.boardIds?.length ? new Set(filter.boardIds) : null;
  const levelIndex = filter.level ? EDUCATION_LEVELS.indexOf(filter.level) : null;
  const isUnansweredRow = createUnansweredPredicate(isAnswered);

  return (segment, rowIndex) => {
    if (topicIds && !topicIds.has(segment.topicId)) return false;
    if (levelIndex !== null && segment.levels[rowIndex] !== levelIndex) return false;
    const year = segment.years[rowIndex] ?? 0;
    if (year < minYear || year > maxYear) return false;
    if (boardIds && !boardIds.has(segment.boardIds[rowIndex] ?? '')) return false;
    return !filter.isUnansweredOnly || isUnansweredRow(segment, rowIndex);
  };
}

export function countRows(index: QuestionIndex, isMatch: RowPredicate): number {
  let rowCount = 0;
  for (const segment of index) {
    for (let rowIndex = 0; rowIndex < segment.ids.length; rowIndex++) {
      if (isMatch(segment, rowIndex)) rowCount++;
    }
  }
  return rowCount;
}

export function countQuestions(
  index: QuestionIndex,
  filter: QuestionFilter,
  isAnswered: AnsweredPredicate,
): number {
  return countRows(index, createFilterPredicate(filter, isAnswered));
}

/** Lists the values that occur in `index`, with years and levels in ascending order. */
export function listFilterOptions(index: QuestionIndex): FilterOptions {
  function listDistinctValues<Value>(getColumn: (segment: IndexSegment) => Value[]): Value[] {
    return [...new Set(index.flatMap((segment) => [...new Set(getColumn(segment))]))];
  }

  const levelIndexes = listDistinctValues((segment) => segment.levels);
  return {
    boardIds: listDistinctValues((segment) => segment.boardIds),
    years: listDistinctValues((segment) => segment.years).sort((left, right) => left - right),
    levels: EDUCATION_LEVELS.filter((_level, levelIndex) => levelIndexes.includes(levelIndex)),
  };
}
