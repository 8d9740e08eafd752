import type { StoreApi } from 'zustand/vanilla';

import {
  MAX_MOCK_QUESTION_COUNT,
  MIN_MOCK_QUESTION_COUNT,
  resolveMockExamConflict,
  shouldReplaceMockExam,
  type MockExam,
  type OptionKey,
  type Question,
} from '@certame/contract';

import { isExamExpired } from '../../domain/mockExam/deadline';
import {
  createMockExam,
  setExamAnswer,
  setExamSeconds,
  toggleExamMark,
  type MockExamDefinition,
} from '../../domain/mockExam/examEdits';
import { computeMockResults, type MockResults } from '../../domain/mockExam/results';
import { buildSubmission } from '../../domain/mockExam/submission';
import { AppError, ignoreError } from '../../lib/appError';
import { assertLength } from '../assertLength';
import type { StudyDependencies } from '../repositoryDependencies';
import { openStoredValue } from '../storage/storedValue';
import type { Uploader } from '../sync/syncedRecords';
import { openMockExamStore, sortByNewestStart, type MockExamState } from './mockExamStore';
import { openRunningExamIndex } from './runningExamIndex';

/** Edits apply in call order, and are stored before `state` changes. A submitted exam is final. */
export type MockExamRepository = {
  state: StoreApi<MockExamState>;
  /**
   * The id of the exam last opened in the runner, until its results are shown. It is stored because
   * an expired exam is submitted at launch, before any screen mounts.
   */
  pendingExamId: StoreApi<string | null>;
  setPendingExamId: (examId: string | null) => Promise<void>;
  /**
   * Resolves to the exam's id once all of its questions are available offline. If `signal` is
   * aborted before then, no exam is created.
   */
  startExam: (definition: MockExamDefinition, signal?: AbortSignal) => Promise<string>;
  /** A null `chosen` clears the answer. After the deadline, this submits the exam unchanged. */
  selectAnswer: (examId: string, question: Question, chosen: OptionKey | null) => Promise<void>;
  toggleMark: (examId: string, questionId: string) => Promise<void>;
  setCurrentIndex: (examId: string, currentIndex: number) => Promise<void>;
  /** Stores the question's timer reading, from which its timer resumes on the next visit. */
  saveSeconds: (examId: string, questionId: string, seconds: number) => Promise<void>;
  /** For both the submit button and the end of the countdown. */
  submitExam: (examId: string) => Promise<void>;
  /** Also runs at launch and on every sync. */
  submitExpiredExams: () => Promise<void>;
  /** Null unless the exam is submitted. Changes with `state.revision` and the progress summary. */
  loadResults: (examId: string) => Promise<MockResults | null>;
  /** The submitted exams, most recently started first. */
  listResults: () => Promise<MockResults[]>;
};

type MockExamSync = {
  uploader: Uploader;
  mergeExam: (exam: MockExam) => Promise<void>;
  /** Makes the exams started on other devices available offline. */
  pinSyncedExams: () => Promise<void>;
  releasePins: () => Promise<void>;
};

type ExamEdit = (exam: MockExam) => MockExam | Promise<MockExam>;

export async function openMockExamRepository(
  dependencies: StudyDependencies,
): Promise<MockExamRepository & MockExamSync> {
  const { storage, progress, clock, crypto, isPremiumUser, scheduleUpload } = dependencies;
  const index = await openRunningExamIndex(dependencies);
  const { state, records } = await openMockExamStore(dependencies, index);
  const pendingExamId = await openStoredValue<string | null>(storage, 'pendingExamId', null);

  const loadUpdates = (exams: MockExam[]) =>
    progress.loadQuestionUpdates(exams.flatMap((exam) => exam.questions.map(({ id }) => id)));

  // Schedules no upload: an upload carries the whole exam, so edits wait for the next sync.
  const editRunningExam = (examId: string, applyEdit: ExamEdit) =>
    records.editRecord(examId, (exam) => (exam?.state === 'running' ? applyEdit(exam) : exam));

  async function submitExam(examId: string): Promise<void> {
    const now = clock.getNow();
    await editRunningExam(examId, async (exam) =>
      buildSubmission(exam, await loadUpdates([exam]), now),
    );
    scheduleUpload();
  }

  async function submitExpiredExams(): Promise<void> {
    for (const { exam } of state.getState().runningExams) {
      if (isExamExpired(exam, clock.getNow())) await submitExam(exam.id);
    }
  }

  // With full storage the app must still open; the next sync repeats this and reports the error.
  await submitExpiredExams().catch(ignoreError);

  return {
    state,
    pendingExamId: pendingExamId.state,
    setPendingExamId: (examId) => pendingExamId.updateValue(() => examId),
    async startExam(definition, signal) {
      assertLength(
        'questions',
        definition.questions,
        MIN_MOCK_QUESTION_COUNT,
        MAX_MOCK_QUESTION_COUNT,
      );
      const examId = crypto.createUuid();
      await index.addExam(examId);
      await index.pinExam({ id: examId, questions: definition.questions });
      if (signal?.aborted) {
        await index.removeExam(examId);
        throw new AppError('request_cancelled', `signal was aborted before exam ${examId} started`);
      }
      // The countdown starts here, so fetching the questions takes none of the exam's time.
      await records.editRecord(examId, () => createMockExam(examId, definition, clock.getNow()));
      scheduleUpload();
      return examId;
    },
    async selectAnswer(examId, question, chosen) {
      const now = clock.getNow();
      await editRunningExam(examId, async (exam) => {
        if (isExamExpired(exam, now)) return exam;
        const answer = chosen && (await progress.buildAnswer(question, chosen, isPremiumUser()));
        return setExamAnswer(exam, question.id, answer, now);
      });
      await submitExpiredExams();
    },
    toggleMark: (examId, questionId) =>
      editRunningExam(examId, (exam) => toggleExamMark(exam, questionId, clock.getNow())),
    setCurrentIndex: index.setCurrentIndex,
    saveSeconds: (examId, questionId, seconds) =>
      editRunningExam(examId, (exam) => setExamSeconds(exam, questionId, seconds)),
    submitExam,
    submitExpiredExams,
    async loadResults(examId) {
      const exam = await records.getRecord(examId);
      if (exam?.state !== 'submitted') return null;
      return computeMockResults(exam, await loadUpdates([exam]));
    },
    async listResults() {
      const exams = (await records.listRecords()).filter((exam) => exam.state === 'submitted');
      const updates = await loadUpdates(exams);
      return sortByNewestStart(exams).map((exam) => computeMockResults(exam, updates));
    },
    uploader: records.uploader,
    async mergeExam(serverExam) {
      await records.mergeRecord(serverExam.id, serverExam, shouldReplaceMockExam);
      // `mergeRecord` skips an exam with unsent edits, which could be submitted before its upload.
      if (records.uploader.queueState.getState().unsentIds.includes(serverExam.id)) {
        await editRunningExam(serverExam.id, (exam) => resolveMockExamConflict(exam, serverExam));
      }
    },
    async pinSyncedExams() {
      for (const { exam } of state.getState().runningExams) await index.pinExam(exam);
    },
    async releasePins() {
      for (const examId of index.listExamIds()) await index.removeExam(examId);
    },
  };
}
