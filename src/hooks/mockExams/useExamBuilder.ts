import { useController } from 'react-hook-form';

import { MIN_MOCK_QUESTION_COUNT, type Catalog, type MockExam } from '@certame/contract';

import type { MockFilter } from '../../domain/content/mockSelection';
import { useDownloads } from '../downloads/useDownloads';
import { useIsOffline } from '../sync/useIsOffline';
import { useExamForm } from './useExamForm';
import { useQuestionPool } from './useQuestionPool';
import { useStartExam } from './useStartExam';

export type ExamBuilderState = ReturnType<typeof useExamBuilder>;

export function useExamBuilder(catalog: Catalog, previousExam: MockExam | undefined) {
  const { control, formState, handleSubmit } = useExamForm(previousExam);
  const { field: subjectField } = useController({ control, name: 'subjectIds' });
  const { field: filterField } = useController({ control, name: 'filter' });

  const isOffline = useIsOffline();
  const downloads = useDownloads();
  const availableSubjects = catalog.subjects.filter(({ id }) => !isOffline || downloads[id]?.pack);
  const subjectIds = availableSubjects
    .map(({ id }) => id)
    .filter((id) => subjectField.value.includes(id));

  const { indexQuery, pool } = useQuestionPool(subjectIds, filterField.value);
  const matchCount = indexQuery.isPlaceholderData ? undefined : pool?.matchCount;

  const { startExam, isStarting } = useStartExam();
  const submitForm = handleSubmit(({ questionCount, timeLimitMin }) => {
    if (pool) startExam({ pool, subjectIds, questionCount, timeLimitMin });
  });

  return {
    control,
    isOffline,
    availableSubjects,
    subjectIds,
    setSubjectIds: subjectField.onChange,
    indexQuery,
    pool,
    updateFilter: (changes: MockFilter) =>
      filterField.onChange({ ...filterField.value, ...changes }),
    /** Undefined until the indexes of `subjectIds` have loaded. */
    matchCount,
    canStart: formState.isValid && (matchCount ?? 0) >= MIN_MOCK_QUESTION_COUNT,
    startExam: () => void submitForm(),
    isStarting,
  };
}
