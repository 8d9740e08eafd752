import { useMemo } from 'react';

import {
  createAnsweredPredicate,
  preselectLevel,
  removeUnavailableValues,
} from '../../domain/content/practiceFilters';
import { selectPracticeQuestions } from '../../domain/content/practiceSelection';
import {
  countQuestions,
  listFilterOptions,
  type QuestionFilter,
} from '../../domain/content/questionFilter';
import type { QuestionIndex } from '../../domain/content/questionIndex';
import { useProfile } from '../account/useProfile';
import { useAnsweredQuestions } from '../progress/useProgressSummary';

/** Applies `selectedFilter` to `index`. `matches` is null until the index and the history load. */
export function useFilterMatches(index: QuestionIndex | undefined, selectedFilter: QuestionFilter) {
  const profileLevel = useProfile().level;
  const answeredQuery = useAnsweredQuestions();
  const answeredQuestions = answeredQuery.data;
  const isAnswered = useMemo(
    () => answeredQuestions && createAnsweredPredicate(answeredQuestions),
    [answeredQuestions],
  );
  const options = useMemo(() => index && listFilterOptions(index), [index]);

  const matches = useMemo(() => {
    if (!index || !options || !isAnswered) return null;
    const { availableFilter, hasUnavailableValues } = removeUnavailableValues(
      selectedFilter,
      options,
    );
    const filter = preselectLevel(index, availableFilter, profileLevel, isAnswered);
    return {
      filter,
      options,
      hasUnavailableValues,
      matchCount: countQuestions(index, filter, isAnswered),
      drawQuestions: (questionCount: number) =>
        selectPracticeQuestions({
          index,
          filter,
          questionCount,
          isAnswered,
          getRandom: Math.random,
        }),
    };
  }, [index, options, isAnswered, selectedFilter, profileLevel]);

  return { matches, answeredQuery };
}
