import { useState } from 'react';
import type { QuestionReference, Subject } from '@certame/contract';

import { sampleTopicIds } from '../../domain/content/practiceFilters';
import { useUserData } from '../../store/appContext';
import { useQuestionIndex } from '../content/useQuestionIndex';
import { useIsDownloaded } from '../downloads/useDownloads';
import { useAction } from '../useAction';
import { drawTopicQuestions } from './drawTopicQuestions';
import { useFilterMatches } from './useFilterMatches';
import { useFilterSelection } from './useFilterSelection';
import { useOpenSubjectSession } from './useOpenSubjectSession';

/** Without a download, a larger index is fetched only at the user's request. */
const MAX_AUTOMATIC_INDEX_ROW_COUNT = 10_000;

export function usePracticeFilters(subject: Subject, initialTopicId: string | undefined) {
  const subjectId = subject.id;
  const userData = useUserData();
  const openSession = useOpenSubjectSession('replace');
  const { filters, saveFilters, updateFilters, clearFilters } = useFilterSelection(
    subject,
    initialTopicId,
  );
  const { topicIds, questionCount } = filters;

  const topics = subject.topics.filter(({ id }) => topicIds.length === 0 || topicIds.includes(id));
  const indexRowCount = topics.reduce((total, topic) => total + topic.questionCount, 0);
  const isDownloaded = useIsDownloaded(subjectId);
  const [isIndexRequested, setIsIndexRequested] = useState(false);
  const isIndexDeferred =
    !isDownloaded &&
    !isIndexRequested &&
    topics.length > 1 &&
    indexRowCount > MAX_AUTOMATIC_INDEX_ROW_COUNT;

  const indexQuery = useQuestionIndex(subjectId, topicIds, !isIndexDeferred);
  const { matches, answeredQuery } = useFilterMatches(indexQuery.data, filters);

  /** Undefined until the index of the selected topics has loaded. */
  function getMatchCount(): number | undefined {
    if (isIndexDeferred) return indexRowCount;
    return indexQuery.isPlaceholderData ? undefined : matches?.matchCount;
  }

  async function drawQuestions(): Promise<QuestionReference[]> {
    if (matches) return matches.drawQuestions(questionCount);
    const sampledTopicIds = sampleTopicIds(topics, questionCount, Math.random);
    return drawTopicQuestions(userData, { subjectId, topicIds: sampledTopicIds, questionCount });
  }

  const sessionStart = useAction(async () => {
    await saveFilters();
    await openSession({ subjectId, topicIds, questions: await drawQuestions() });
  });

  return {
    filters,
    updateFilters,
    clearFilters,
    matches,
    matchCount: getMatchCount(),
    failedQuery: [indexQuery, answeredQuery].find((query) => query.isError),
    isIndexDeferred,
    requestIndex: () => setIsIndexRequested(true),
    isStarting: sessionStart.isPending,
    startSession: () => sessionStart.mutate(),
  };
}

export type PracticeFilterForm = ReturnType<typeof usePracticeFilters>;
