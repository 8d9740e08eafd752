import { createStore } from 'zustand/vanilla';

import { listMockAttempts, resolveMockExamConflict, type MockExam } from '@certame/contract';

import { ignoreError } from '../../lib/appError';
import type { StudyDependencies } from '../repositoryDependencies';
import { openSyncedRecords } from '../sync/syncedRecords';
import type { RunningExamIndex } from './runningExamIndex';

export type RunningExam = { exam: MockExam; currentIndex: number };

export type MockExamState = {
  /** Most recently started first. An exam leaves this list when it is submitted. */
  runningExams: RunningExam[];
  /** Increases whenever the submitted exams may have changed. */
  revision: number;
};

export function sortByNewestStart(exams: MockExam[]): MockExam[] {
  return [...exams].sort((left, right) => Date.parse(right.startedAt) - Date.parse(left.startedAt));
}

/** Keeps the attempt log, the index and `state` consistent with every exam that is stored. */
export async function openMockExamStore(
  { storage, api, progress }: StudyDependencies,
  index: RunningExamIndex,
) {
  const state = createStore<MockExamState>(() => ({ runningExams: [], revision: 0 }));
  const runningExamsById = new Map<string, MockExam>();

  function listRunningExams(): RunningExam[] {
    return sortByNewestStart([...runningExamsById.values()]).map((exam) => ({
      exam,
      currentIndex: index.state.getState()[exam.id]?.currentIndex ?? 0,
    }));
  }

  function publishExam(exam: MockExam): void {
    const isRunningEdit = exam.state === 'running' && runningExamsById.has(exam.id);
    const revision = state.getState().revision + (isRunningEdit ? 0 : 1);
    if (exam.state === 'running') {
      runningExamsById.set(exam.id, exam);
    } else {
      runningExamsById.delete(exam.id);
      index.removeExam(exam.id).catch(ignoreError);
    }
    state.setState({ runningExams: listRunningExams(), revision });
  }

  const records = await openSyncedRecords<MockExam>({
    storage: storage.createScope('mockExams'),
    async sendRecord(exam) {
      const serverExam = await api.sync.putMockExam(exam);
      // A running exam continues if a device with a fast clock auto-submitted older answers.
      return exam.state === 'running' ? resolveMockExamConflict(exam, serverExam) : serverExam;
    },
    async onBeforeWrite(exam) {
      if (exam.state === 'running') await index.addExam(exam.id);
      // Attempts are written first: after a crash the submission is repeated, and it replaces them.
      await progress.replaceMockAttempts(exam.id, listMockAttempts(exam));
    },
    onAfterWrite: publishExam,
  });

  for (const examId of index.listExamIds()) {
    const exam = await records.getRecord(examId);
    if (exam) publishExam(exam);
    else await index.removeExam(examId).catch(ignoreError);
  }
  index.state.subscribe(() => state.setState({ runningExams: listRunningExams() }));

  return { state, records };
}
