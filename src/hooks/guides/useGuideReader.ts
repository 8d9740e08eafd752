import { useGuideOutline, useGuideSection, type GuideReference } from './useGuide';
import { useGuidePosition } from './useGuidePosition';
import { useSectionQuestions } from './useSectionQuestions';

export type GuideReader = ReturnType<typeof useGuideReader>;

export function useGuideReader(guide: GuideReference) {
  const outlineQuery = useGuideOutline(guide);
  const sections = outlineQuery.data?.sections ?? [];
  const position = useGuidePosition(guide.topicId, sections);
  const sectionQuery = useGuideSection(guide, position.openOrder);
  const questions = useSectionQuestions(position.openOrder, sectionQuery.data ?? null);
  return { guide, outlineQuery, sections, position, sectionQuery, questions };
}
