import type { QuestionUpdate } from '@certame/contract';

import { EMPTY_SUMMARY, type ProgressSummary } from '../../domain/progress/progressSummary';
import type { QuestionProgress } from '../../domain/progress/questionProgress';
import type { ScopedStorage } from '../storage/scopedStorage';
import { openShardedTable, type ShardedTable } from './shardedTable';

/** Increment it when a rule or a stored shape changes: devices then rebuild from the log. */
const FORMAT_VERSION = 1;
const CHECKPOINT_KEY = 'checkpoint';

/** What the log holds about one question. */
export type QuestionIndexRow = {
  id: string;
  attemptIds: string[];
  entryIndexes: number[];
  update: QuestionUpdate | null;
};

type MockExamIndexRow = { id: string; entryIndexes: number[] };

/** Everything derived from the first `entryCount` log entries. */
export type ProjectionData = {
  entryCount: number;
  discardedEntryCount: number;
  summary: ProgressSummary;
  questionProgress: ShardedTable<QuestionProgress>;
  questionIndex: ShardedTable<QuestionIndexRow>;
  mockExamIndex: ShardedTable<MockExamIndexRow>;
};

type TableName = 'questionProgress' | 'questionIndex' | 'mockExamIndex';

type Checkpoint = Pick<ProjectionData, 'entryCount' | 'discardedEntryCount'> & {
  formatVersion: number;
  summary: ReturnType<typeof encodeSummary>;
  shardNumbers: Record<TableName, number[]>;
};

function encodeSummary(summary: ProgressSummary) {
  return {
    totalsBySubjectId: [...summary.totalsBySubjectId],
    totalsByTopicId: [...summary.totalsByTopicId],
    totalsByBoardId: [...summary.totalsByBoardId],
    cardCountByDueDate: [...summary.cardCountByDueDate],
    attemptCountByDate: [...summary.attemptCountByDate],
    recentAttempts: summary.recentAttempts,
  };
}

function decodeSummary(summary: Checkpoint['summary']): ProgressSummary {
  return {
    totalsBySubjectId: new Map(summary.totalsBySubjectId),
    totalsByTopicId: new Map(summary.totalsByTopicId),
    totalsByBoardId: new Map(summary.totalsByBoardId),
    cardCountByDueDate: new Map(summary.cardCountByDueDate),
    attemptCountByDate: new Map(summary.attemptCountByDate),
    recentAttempts: summary.recentAttempts,
  };
}

const EMPTY_CHECKPOINT: Checkpoint = {
  formatVersion: FORMAT_VERSION,
  entryCount: 0,
  discardedEntryCount: 0,
  summary: encodeSummary(EMPTY_SUMMARY),
  shardNumbers: { questionProgress: [], questionIndex: [], mockExamIndex: [] },
};

function restoreCheckpoint(storage: ScopedStorage, checkpoint: Checkpoint): ProjectionData {
  const openTable = <Row extends { id: string }>(name: TableName) =>
    openShardedTable<Row>(storage.createScope(name), checkpoint.shardNumbers[name]);
  return {
    entryCount: checkpoint.entryCount,
    discardedEntryCount: checkpoint.discardedEntryCount,
    summary: decodeSummary(checkpoint.summary),
    questionProgress: openTable('questionProgress'),
    questionIndex: openTable('questionIndex'),
    mockExamIndex: openTable('mockExamIndex'),
  };
}

export function createEmptyProjectionData(storage: ScopedStorage): ProjectionData {
  return restoreCheckpoint(storage, EMPTY_CHECKPOINT);
}

/** Reads the summary alone. Resolves to empty data when there is no usable checkpoint. */
export async function readProjectionData(storage: ScopedStorage): Promise<ProjectionData> {
  const checkpoint = await storage.readJson<Checkpoint>(CHECKPOINT_KEY);
  return checkpoint?.formatVersion === FORMAT_VERSION
    ? restoreCheckpoint(storage, checkpoint)
    : createEmptyProjectionData(storage);
}

export async function writeProjectionData(
  storage: ScopedStorage,
  data: ProjectionData,
): Promise<void> {
  // The shards are not written atomically, so no checkpoint may refer to them in the meantime.
  await storage.removeKeys([CHECKPOINT_KEY]);
  const shardNumbers = {
    questionProgress: await data.questionProgress.saveModifiedShards(),
    questionIndex: await data.questionIndex.saveModifiedShards(),
    mockExamIndex: await data.mockExamIndex.saveModifiedShards(),
  };
  const checkpoint: Checkpoint = {
    formatVersion: FORMAT_VERSION,
    entryCount: data.entryCount,
    discardedEntryCount: data.discardedEntryCount,
    summary: encodeSummary(data.summary),
    shardNumbers,
  };
  await storage.writeJson(CHECKPOINT_KEY, checkpoint);
}
