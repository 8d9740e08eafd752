import { listFocusTopics } from '../../domain/progress/accuracy';
import { useCatalogLookup } from '../content/useCatalog';
import { useProgressSummary } from './useProgressSummary';

/** Omits a topic that is not in the catalog, since it has no name and no questions to practice. */
export function useFocusTopics() {
  const { subjectsById, topicsById } = useCatalogLookup();
  return listFocusTopics(useProgressSummary()).flatMap(({ subjectId, topicId, accuracy }) => {
    const subject = subjectsById.get(subjectId);
    const topic = topicsById.get(topicId);
    return subject && topic ? [{ subject, topic, accuracy }] : [];
  });
}
