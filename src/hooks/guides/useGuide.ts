import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useUserData } from '../../store/appContext';
import { useContentRevision } from '../content/useCatalog';

export type GuideReference = { subjectId: string; topicId: string };

/** `data` is null when the topic has no guide. */
export function useGuideOutline({ subjectId, topicId }: GuideReference) {
  const { content } = useUserData();
  return useQuery({
    queryKey: ['guideOutline', subjectId, topicId, useContentRevision()],
    queryFn: () => content.loadGuideOutline(subjectId, topicId),
    placeholderData: keepPreviousData,
  });
}

/**
 * The key omits the content revision, so that a section is not replaced while it is being read. It
 * is loaded again each time it is expanded. `data` is null for a removed section.
 */
export function useGuideSection(
  { subjectId, topicId }: GuideReference,
  sectionOrder: number | null,
) {
  const { content } = useUserData();
  return useQuery({
    queryKey: ['guideSection', subjectId, topicId, sectionOrder],
    queryFn:
      sectionOrder === null
        ? skipToken
        : () => content.loadGuideSection(subjectId, topicId, sectionOrder),
  });
}
