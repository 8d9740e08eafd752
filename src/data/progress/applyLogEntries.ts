import type { Attempt } from '@certame/contract';

import { updateSummary, type ProgressChange } from '../../domain/progress/progressSummary';
import { reduceAttempts, type QuestionProgress } from '../../domain/progress/questionProgress';
import { isAttempt, type AttemptLog, type IndexedEntry, type LogEntry } from './attemptLog';
import type { ProjectionData, QuestionIndexRow } from './projectionStorage';

type AffectedQuestion = {
  previousProgress: QuestionProgress | undefined;
  indexRow: QuestionIndexRow;
  /** The attempts to reduce: the new ones, or all of them when `isReplayRequired`. */
  attempts: Attempt[];
  isReplayRequired: boolean;
};

function getQuestionId(entry: LogEntry): string {
  return isAttempt(entry) ? entry.questionId : entry.id;
}

function getMockExamId(entry: LogEntry): string | undefined {
  return isAttempt(entry) && entry.context === 'mock' ? entry.sessionId : undefined;
}

function addToIndexRow(row: QuestionIndexRow, { index, entry }: IndexedEntry): QuestionIndexRow {
  if (!isAttempt(entry)) return { ...row, update: entry };
  return {
    ...row,
    attemptIds: [...row.attemptIds, entry.id],
    entryIndexes: [...row.entryIndexes, index],
  };
}

/** An update regrades earlier attempts, and an older attempt changes their order. */
function canApplyIncrementally(entry: LogEntry, progress: QuestionProgress | undefined): boolean {
  if (!progress) return true;
  return isAttempt(entry) && Date.parse(entry.answeredAt) > progress.lastAnsweredAtMs;
}

async function loadAffectedQuestions(data: ProjectionData, entries: IndexedEntry[]) {
  const questionIds = entries.map(({ entry }) => getQuestionId(entry));
  const progressById = await data.questionProgress.loadRows(questionIds);
  const indexRowsById = await data.questionIndex.loadRows(questionIds);
  const questionsById = new Map<string, AffectedQuestion>();
  for (const indexedEntry of entries) {
    const { entry } = indexedEntry;
    const id = getQuestionId(entry);
    const question: AffectedQuestion = questionsById.get(id) ?? {
      previousProgress: progressById.get(id),
      indexRow: indexRowsById.get(id) ?? { id, attemptIds: [], entryIndexes: [], update: null },
      attempts: [],
      isReplayRequired: false,
    };
    question.indexRow = addToIndexRow(question.indexRow, indexedEntry);
    question.isReplayRequired ||= !canApplyIncrementally(entry, question.previousProgress);
    if (isAttempt(entry)) question.attempts.push(entry);
    questionsById.set(id, question);
  }
  return questionsById;
}

async function buildMockExamRows(data: ProjectionData, entries: IndexedEntry[]) {
  const examIds = entries.flatMap(({ entry }) => getMockExamId(entry) ?? []);
  const rowsById = await data.mockExamIndex.loadRows([...new Set(examIds)]);
  for (const { index, entry } of entries) {
    const id = getMockExamId(entry);
    if (!id) continue;
    const entryIndexes = rowsById.get(id)?.entryIndexes ?? [];
    rowsById.set(id, { id, entryIndexes: [...entryIndexes, index] });
  }
  return [...rowsById.values()];
}

/**
 * Advances `data` over the log entries at `indexes`, which start at `data.entryCount`. Every read
 * precedes the first mutation, so a failed read leaves `data` unchanged.
 */
export async function applyLogEntries(
  data: ProjectionData,
  log: AttemptLog,
  indexes: number[],
): Promise<void> {
  const entries = await log.readEntries(indexes);
  const mockExamRows = await buildMockExamRows(data, entries);
  const questionsById = await loadAffectedQuestions(data, entries);
  const replayIndexes = [...questionsById.values()]
    .filter(({ isReplayRequired }) => isReplayRequired)
    .flatMap(({ indexRow }) => indexRow.entryIndexes.filter((index) => index < data.entryCount));
  for (const attempt of await log.readAttempts(replayIndexes)) {
    questionsById.get(attempt.questionId)?.attempts.push(attempt);
  }

  const changes: ProgressChange[] = [];
  for (const { previousProgress, indexRow, attempts, isReplayRequired } of questionsById.values()) {
    data.questionIndex.setRow(indexRow);
    const initialProgress = isReplayRequired ? undefined : previousProgress;
    const progress = reduceAttempts(attempts, indexRow.update ?? undefined, initialProgress);
    if (!progress) continue;
    data.questionProgress.setRow(progress);
    changes.push({ previous: previousProgress, next: progress });
  }
  for (const row of mockExamRows) data.mockExamIndex.setRow(row);
  const newAttempts = entries.map(({ entry }) => entry).filter(isAttempt);
  data.summary = updateSummary(data.summary, newAttempts, changes);
  data.entryCount += indexes.length;
}
