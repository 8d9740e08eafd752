import type { StoreApi } from 'zustand/vanilla';

import type { QuestionFilter } from '../../domain/content/questionFilter';
import type { RepositoryDependencies } from '../repositoryDependencies';
import { openStoredValue } from '../storage/storedValue';

export type PracticeFilters = QuestionFilter & { questionCount: number };

type Preferences = {
  practiceFiltersBySubjectId: Record<string, PracticeFilters>;
  /** The `order` of the guide section that was read last. */
  guidePositionByTopicId: Record<string, number>;
};

/** The user's choices on this device. They are not synced. */
export type PreferenceRepository = {
  state: StoreApi<Preferences>;
  savePracticeFilters: (subjectId: string, filters: PracticeFilters) => Promise<void>;
  saveGuidePosition: (topicId: string, sectionOrder: number) => Promise<void>;
};

export async function openPreferenceRepository({
  storage,
}: RepositoryDependencies): Promise<PreferenceRepository> {
  const { state, updateValue } = await openStoredValue<Preferences>(storage, 'preferences', {
    practiceFiltersBySubjectId: {},
    guidePositionByTopicId: {},
  });

  return {
    state,
    savePracticeFilters: (subjectId, filters) =>
      updateValue((stored) => ({
        ...stored,
        practiceFiltersBySubjectId: { ...stored.practiceFiltersBySubjectId, [subjectId]: filters },
      })),
    saveGuidePosition: (topicId, sectionOrder) =>
      updateValue((stored) => ({
        ...stored,
        guidePositionByTopicId: { ...stored.guidePositionByTopicId, [topicId]: sectionOrder },
      })),
  };
}
