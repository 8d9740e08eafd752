import { useState } from 'react';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { QuestionReference } from '@certame/contract';

import { loadCurrentQuestion } from '../../data/loadCurrentQuestion';
import { useUserData } from '../../store/appContext';
import { useContentRevision } from './useCatalog';

function useQuestionAtRevision(reference: QuestionReference | undefined, revision: number) {
  const userData = useUserData();
  return useQuery({
    queryKey: ['question', reference?.id, revision],
    queryFn: reference ? () => loadCurrentQuestion(userData, reference) : skipToken,
  });
}

/**
 * Follows content updates. Also serves to prefetch: the result stays in memory while a component
 * uses it. `data` is null for a removed question.
 */
export function useQuestion(reference: QuestionReference | undefined) {
  return useQuestionAtRevision(reference, useContentRevision());
}

/**
 * Ignores content updates that arrive after the component mounts, so that a question is never
 * replaced while it is being read. Give the component the question's id as its key.
 */
export function useDisplayedQuestion(reference: QuestionReference) {
  const [revisionAtMount] = useState(useContentRevision());
  return useQuestionAtRevision(reference, revisionAtMount);
}
