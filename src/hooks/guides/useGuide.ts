import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import type { GuideSectionChunk } from '@certame/contract';

import type { GuideAnswers } from '../../domain/progress/guideAnswers';
import { useUserData } from '../../store/appContext';
import { useContentRevision } from '../content/useCatalog';

export type GuideReference = { subjectId: string; topicId: string };
export type LoadedSection = GuideSectionChunk & { storedAnswers: GuideAnswers };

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
  const { content, progress } = useUserData();

  async function loadSection(order: number): Promise<LoadedSection | null> {
    const chunk = await content.loadGuideSection(subjectId, topicId, order);
    if (!chunk) return null;
    const storedAnswers = await progress.loadGuideAnswers(chunk.questions.map(({ id }) => id));
    return { ...chunk, storedAnswers };
  }

  return useQuery({
    queryKey: ['guideSection', subjectId, topicId, sectionOrder],
    queryFn: sectionOrder === null ? skipToken : () => loadSection(sectionOrder),
  });
}
