import { useState } from 'react';
import { skipToken, useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Question, QuestionReference } from '@certame/contract';

import { loadCurrentQuestion } from '../../data/loadCurrentQuestion';
import type { UserData } from '../../data/userData';
import { useUserData } from '../../store/appContext';
import { useContentRevision } from './useCatalog';

function buildQuestionQuery(
  userData: UserData,
  reference: QuestionReference | undefined,
  revision: number,
) {
  return {
    queryKey: ['question', reference?.id, revision],
    queryFn: reference ? () => loadCurrentQuestion(userData, reference) : skipToken,
  } as const satisfies UseQueryOptions<Question | null>;
}

/** Follows content updates. `data` is null for a removed question. */
export function useQuestion(reference: QuestionReference | undefined) {
  return useQuery<Question | null>({
    ...buildQuestionQuery(useUserData(), reference, useContentRevision()),
    // Avoids a loading state on each content update, but not when a list row is recycled.
    placeholderData: (previous) => (previous?.id === reference?.id ? previous : undefined),
  });
}

/** One query result per reference, in the same order. */
export function useQuestions(references: QuestionReference[]) {
  const userData = useUserData();
  const revision = useContentRevision();
  return useQueries({
    queries: references.map((reference) => buildQuestionQuery(userData, reference, revision)),
  });
}

/**
 * Ignores content updates that arrive after the component mounts, so that a question is never
 * replaced while it is being read. Give the component the question's id as its key.
 */
export function useDisplayedQuestion(reference: QuestionReference) {
  const [revisionAtMount] = useState(useContentRevision());
  return useQuery<Question | null>(buildQuestionQuery(useUserData(), reference, revisionAtMount));
}
