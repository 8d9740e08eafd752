import type { QuestionReference } from '@certame/contract';

import { MAX_PRACTICE_QUESTION_COUNT } from '../../domain/practiceSession';
import { useQuestions } from '../content/useQuestion';
import { useDownloads } from '../downloads/useDownloads';
import { useIsOffline } from '../sync/useIsOffline';

/** Returns the `questions` that can be opened now: all when online, the stored ones when offline. */
export function useAvailableQuestions(questions: QuestionReference[]) {
  const isOffline = useIsOffline();
  const downloads = useDownloads();
  const isOnlineOrDownloaded = ({ subjectId }: QuestionReference) =>
    !isOffline || Boolean(downloads[subjectId]?.pack);

  // Only a load reveals whether a question is in the chunk cache, so the number of loads is bounded.
  const cacheCandidates = questions
    .filter((question) => !isOnlineOrDownloaded(question))
    .slice(0, MAX_PRACTICE_QUESTION_COUNT);
  const queries = useQuestions(cacheCandidates);
  const cachedIds = new Set(queries.map(({ data }) => data?.id));

  return {
    availableQuestions: questions.filter(
      (question) => isOnlineOrDownloaded(question) || cachedIds.has(question.id),
    ),
    isCheckingCache: queries.some(({ isPending }) => isPending),
  };
}
