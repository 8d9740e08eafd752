import type { EducationLevel, Topic } from '@certame/contract';

import type { QuestionProgress } from '../progress/questionProgress';
import { shuffleItems, type RandomSource } from './shuffleItems';
import {
  countQuestions,
  type AnsweredPredicate,
  type FilterOptions,
  type QuestionFilter,
} from './questionFilter';
import type { QuestionIndex } from './questionIndex';

export const SESSION_SIZES = [10, 20, 50, 100];
export const DEFAULT_SESSION_SIZE = 20;

export function createAnsweredPredicate(answeredQuestions: QuestionProgress[]): AnsweredPredicate {
  const answeredIds = new Set(answeredQuestions.map((question) => question.id));
  return (questionId) => answeredIds.has(questionId);
}

/**
 * Removes the boards, level and year range that are absent from `options`. The form could not show
 * such a value, so it would hide questions with no visible cause.
 */
export function removeUnavailableValues(filter: QuestionFilter, options: FilterOptions) {
  const { boardIds = [], minYear, maxYear, level } = filter;
  const availableBoardIds = boardIds.filter((boardId) => options.boardIds.includes(boardId));
  const years = options.years.filter(
    (year) => year >= (minYear ?? 0) && year <= (maxYear ?? Infinity),
  );
  const isLevelAvailable = !level || options.levels.includes(level);
  const isYearRangeAvailable = years.length > 0 || (!minYear && !maxYear);
  const availableFilter: QuestionFilter = {
    ...filter,
    boardIds: availableBoardIds,
    minYear: minYear && years[0],
    maxYear: maxYear && years.at(-1),
    level: isLevelAvailable ? level : null,
  };
  return {
    availableFilter,
    hasUnavailableValues:
      availableBoardIds.length < boardIds.length || !isLevelAvailable || !isYearRangeAvailable,
  };
}

/**
 * Fills an undefined `level` with `profileLevel` if that leaves questions. A null `level` is the
 * user's choice of all levels.
 */
export function preselectLevel(
  index: QuestionIndex,
  filter: QuestionFilter,
  profileLevel: EducationLevel | null,
  isAnswered: AnsweredPredicate,
): QuestionFilter {
  if (filter.level !== undefined) return filter;
  const levelFilter = { ...filter, level: profileLevel };
  const hasMatch = index.some((segment) => countQuestions([segment], levelFilter, isAnswered) > 0);
  return hasMatch ? levelFilter : filter;
}

/** Draws topics, favoring large ones, until they hold `questionCount` questions. */
export function sampleTopicIds(
  topics: Topic[],
  questionCount: number,
  getRandom: RandomSource,
): string[] {
  const topicIds: string[] = [];
  let sampledQuestionCount = 0;
  for (const topic of shuffleItems(topics, getRandom, (item) => item.questionCount)) {
    if (sampledQuestionCount >= questionCount) break;
    topicIds.push(topic.id);
    sampledQuestionCount += topic.questionCount;
  }
  return topicIds;
}
