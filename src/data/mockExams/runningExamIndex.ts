import type { MockExam } from '@certame/contract';

import type { StudyDependencies } from '../repositoryDependencies';
import { openStoredValue } from '../storage/storedValue';

/** What only this device knows about a running exam. */
type IndexEntry = { currentIndex: number; isPinned: boolean };

/**
 * Lists the running exams, so that a launch reads no submitted one. An id is added before its exam
 * is pinned or stored and removed after it is unpinned, so a crash leaves at most a surplus id.
 */
export async function openRunningExamIndex({ storage, content }: StudyDependencies) {
  const { state, updateValue } = await openStoredValue<Record<string, IndexEntry>>(
    storage,
    'runningExamIndex',
    {},
  );

  // A sync can reopen an automatic submission while its questions are still being unpinned.
  const pendingRemovalIds = new Set<string>();

  function updateEntry(examId: string, changes: Partial<IndexEntry>): Promise<void> {
    return updateValue((entries) => {
      const entry = entries[examId];
      return entry ? { ...entries, [examId]: { ...entry, ...changes } } : entries;
    });
  }

  return {
    state,
    listExamIds: () => Object.keys(state.getState()),
    addExam: (examId: string) => {
      pendingRemovalIds.delete(examId);
      return updateValue((entries) =>
        entries[examId] ? entries : { ...entries, [examId]: { currentIndex: 0, isPinned: false } },
      );
    },
    setCurrentIndex: (examId: string, currentIndex: number) =>
      updateEntry(examId, { currentIndex }),
    pinExam: async (exam: Pick<MockExam, 'id' | 'questions'>) => {
      if (state.getState()[exam.id]?.isPinned) return;
      await content.pinQuestions(exam.id, exam.questions);
      await updateEntry(exam.id, { isPinned: true });
      // The exam can be submitted while its questions are being fetched.
      if (!state.getState()[exam.id]) await content.unpinQuestions(exam.id);
    },
    removeExam: async (examId: string) => {
      if (!state.getState()[examId]) return;
      pendingRemovalIds.add(examId);
      await content.unpinQuestions(examId);
      if (pendingRemovalIds.delete(examId)) {
        await updateValue(({ [examId]: removedEntry, ...entries }) => entries);
      } else {
        await updateEntry(examId, { isPinned: false });
      }
    },
  };
}

export type RunningExamIndex = Awaited<ReturnType<typeof openRunningExamIndex>>;
