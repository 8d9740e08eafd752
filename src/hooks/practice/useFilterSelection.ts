import { useMemo, useState } from 'react';
import type { Subject } from '@certame/contract';

import type { PracticeFilters } from '../../data/preferences/preferenceRepository';
import { DEFAULT_SESSION_SIZE } from '../../domain/content/practiceFilters';
import { useUserData } from '../../store/appContext';

/**
 * The user's choices on the filters screen, starting from those saved for the subject. A visit
 * through `initialTopicId` neither reads nor replaces the saved topics.
 */
export function useFilterSelection(subject: Subject, initialTopicId: string | undefined) {
  const { preferences } = useUserData();
  const [selection, setSelection] = useState((): PracticeFilters => {
    const savedFilters = preferences.state.getState().practiceFiltersBySubjectId[subject.id];
    const filters = savedFilters ?? { questionCount: DEFAULT_SESSION_SIZE };
    return initialTopicId ? { ...filters, topicIds: [initialTopicId] } : filters;
  });
  // A saved topic may have left the catalog.
  const filters = useMemo(() => {
    const topicIds = subject.topics
      .map(({ id }) => id)
      .filter((id) => selection.topicIds?.includes(id));
    return { ...selection, topicIds };
  }, [selection, subject]);

  function saveFilters(): Promise<void> {
    const savedFilters = preferences.state.getState().practiceFiltersBySubjectId[subject.id];
    const topicIds = initialTopicId ? savedFilters?.topicIds : filters.topicIds;
    return preferences.savePracticeFilters(subject.id, { ...filters, topicIds });
  }

  return {
    filters,
    saveFilters,
    updateFilters: (changes: Partial<PracticeFilters>) =>
      setSelection((current) => ({ ...current, ...changes })),
    clearFilters: () =>
      setSelection({
        questionCount: selection.questionCount,
        topicIds: initialTopicId ? [initialTopicId] : [],
        level: null,
      }),
  };
}
