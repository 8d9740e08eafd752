import { MIN_MOCK_QUESTION_COUNT, type EducationLevel } from '@certame/contract';

import { countMockQuestions, type MockFilter } from '../content/mockSelection';
import { removeUnavailableValues } from '../content/practiceFilters';
import type { FilterOptions } from '../content/questionFilter';
import type { QuestionIndex } from '../content/questionIndex';

type PoolSource = { index: QuestionIndex; options: FilterOptions };

export type QuestionPool = PoolSource & {
  filter: MockFilter;
  hasUnavailableValues: boolean;
  matchCount: number;
};

/**
 * Describes the questions that an exam can draw. An undefined `level` becomes `profileLevel` if
 * that leaves enough questions for an exam; a null `level` is the user's choice of all levels.
 */
export function buildQuestionPool(
  source: PoolSource,
  selectedFilter: MockFilter,
  profileLevel: EducationLevel | null,
): QuestionPool {
  const { availableFilter, hasUnavailableValues } = removeUnavailableValues(
    selectedFilter,
    source.options,
  );

  function applyFilter(filter: MockFilter): QuestionPool {
    const matchCount = countMockQuestions(source.index, filter);
    return { ...source, filter, hasUnavailableValues, matchCount };
  }

  if (availableFilter.level === undefined) {
    const levelPool = applyFilter({ ...availableFilter, level: profileLevel });
    if (levelPool.matchCount >= MIN_MOCK_QUESTION_COUNT) return levelPool;
  }
  return applyFilter(availableFilter);
}
