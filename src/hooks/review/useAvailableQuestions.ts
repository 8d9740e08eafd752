import type { QuestionReference } from '@certame/contract';

import { MAX_PRACTICE_QUESTION_COUNT } from '../../domain/practiceSession';
import { useUserData } from '../../store/appContext';
import { useQuestions } from '../content/useQuestion';
import { useFocusedStore } from '../useFocusedStore';
import { useIsOffline } from './useIsOffline';

/** Returns the `questions` that can be opened now: all when online, the stored ones when offline. */
export function useAvailableQuestions(questions: QuestionReference[]): QuestionReference[] {
  const isOffline = useIsOffline();
  const downloads = useFocusedStore(useUserData().content.state, (state) => state.downloads);
  const isAlwaysAvailable = ({ subjectId }: QuestionReference) =>
    !isOffline || Boolean(downloads[subjectId]?.pack);

  // Only a load reveals whether a question is in the chunk cache, so the number of loads is bounded.
  const uncertainQuestions = questions
    .filter((question) => !isAlwaysAvailable(question))
    .slice(0, MAX_PRACTICE_QUESTION_COUNT);
  const cachedIds = new Set(useQuestions(uncertainQuestions).map(({ data }) => data?.id));

  return questions.filter((question) => isAlwaysAvailable(question) || cachedIds.has(question.id));
}
