import type { QuestionUpdate } from '@certame/contract';

import type { ProgressSummary } from '../../domain/progress/progressSummary';
import type { QuestionProgress } from '../../domain/progress/questionProgress';
import { AppError } from '../../lib/appError';
import type { ScopedStorage } from '../storage/scopedStorage';
import { applyLogEntries } from './applyLogEntries';
import type { AttemptLog } from './attemptLog';
import { listIndexes } from './indexRanges';
import {
  createEmptyProjectionData,
  readProjectionData,
  writeProjectionData,
} from './projectionStorage';

/** Bounds the number of entries that a launch applies again. */
const ENTRIES_PER_CHECKPOINT = 25;
/** Bounds the memory of a rebuild and the time for which it blocks the JavaScript thread. */
const MAX_ENTRIES_PER_BATCH = 1_000;

/** The rebuildable view of the attempt log. Callers must not overlap its operations. */
export type Projection = {
  getSummary: () => ProgressSummary;
  applyPendingEntries: () => Promise<void>;
  saveCheckpointIfDue: () => Promise<void>;
  loadAnsweredQuestions: () => Promise<QuestionProgress[]>;
  loadQuestionProgress: (questionId: string) => Promise<QuestionProgress | undefined>;
  loadQuestionUpdates: (questionIds: string[]) => Promise<Map<string, QuestionUpdate>>;
  loadAttemptIds: (questionIds: string[]) => Promise<Set<string>>;
  loadAttemptIndexes: (questionIds: string[]) => Promise<number[]>;
  loadMockEntryIndexes: (examId: string) => Promise<number[]>;
};

export async function openProjection(storage: ScopedStorage, log: AttemptLog): Promise<Projection> {
  let data = await readProjectionData(storage);
  let savedEntryCount = data.entryCount;

  return {
    getSummary: () => data.summary,
    async applyPendingEntries() {
      // Entries are discarded only when two devices submit one exam, so a rebuild is acceptable.
      const discardedEntryCount = log.countDiscardedEntries();
      if (data.discardedEntryCount !== discardedEntryCount) {
        data = { ...createEmptyProjectionData(storage), discardedEntryCount };
        savedEntryCount = 0;
      }
      while (data.entryCount < log.countEntries()) {
        const pendingRange = { start: data.entryCount, end: log.countEntries() };
        await applyLogEntries(data, log, listIndexes([pendingRange], MAX_ENTRIES_PER_BATCH));
      }
    },
    async saveCheckpointIfDue() {
      if (data.entryCount - savedEntryCount < ENTRIES_PER_CHECKPOINT) return;
      try {
        await writeProjectionData(storage, data);
        savedEntryCount = data.entryCount;
      } catch (error) {
        // The log already holds every entry, so a storage failure only postpones the checkpoint.
        if (!(error instanceof AppError)) throw error;
      }
    },
    loadAnsweredQuestions: () => data.questionProgress.loadAllRows(),
    async loadQuestionProgress(questionId) {
      const progressById = await data.questionProgress.loadRows([questionId]);
      return progressById.get(questionId);
    },
    async loadQuestionUpdates(questionIds) {
      const rowsById = await data.questionIndex.loadRows(questionIds);
      const updates = [...rowsById.values()].flatMap(({ update }) => update ?? []);
      return new Map(updates.map((update) => [update.id, update]));
    },
    async loadAttemptIds(questionIds) {
      const rowsById = await data.questionIndex.loadRows(questionIds);
      return new Set([...rowsById.values()].flatMap(({ attemptIds }) => attemptIds));
    },
    async loadAttemptIndexes(questionIds) {
      const rowsById = await data.questionIndex.loadRows(questionIds);
      return [...rowsById.values()].flatMap(({ entryIndexes }) => entryIndexes);
    },
    async loadMockEntryIndexes(examId) {
      const rowsById = await data.mockExamIndex.loadRows([examId]);
      return rowsById.get(examId)?.entryIndexes ?? [];
    },
  };
}
