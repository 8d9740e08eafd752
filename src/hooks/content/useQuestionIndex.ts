import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useUserData } from '../../store/appContext';
import { useContentRevision } from './useCatalog';

/** Loads the index of `topicIds` only, or of every topic when it is empty. */
export function useQuestionIndex(subjectId: string, topicIds: string[], isEnabled: boolean) {
  const { content } = useUserData();
  return useQuery({
    queryKey: ['questionIndex', subjectId, topicIds, useContentRevision()],
    queryFn: isEnabled ? () => content.loadIndex(subjectId, topicIds) : skipToken,
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });
}
