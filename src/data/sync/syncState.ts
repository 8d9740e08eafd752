import { getErrorCode, isConnectionError, type AppErrorCode } from '../../lib/appError';
import type { TaskRunnerState } from './taskRunner';
import type { UploadQueueState, UploadRejection } from './uploadQueue';

export type SyncResource = 'attempt' | 'note' | 'report' | 'mockExam' | 'profile' | 'receipt';

export type SyncState = {
  status: 'idle' | 'syncing' | 'offline' | 'error';
  /** The cause of the `error` status. */
  errorCode: AppErrorCode | null;
  unsentAnswerCount: number;
  /** Everything unsent: answers, notes, reports, mock exams, the profile and receipts. */
  unsentItemCount: number;
  /** Items that the server refused. They remain on this device only. */
  rejections: (UploadRejection & { resource: SyncResource })[];
  lastSyncedAt: string | null;
};

type SyncStateSources = {
  isConnected: boolean;
  runner: TaskRunnerState;
  unsentAnswerCount: number;
  attemptRejections: UploadRejection[];
  queues: (UploadQueueState & { resource: SyncResource })[];
  lastSyncedAt: string | null;
};

function getStatus({ isConnected, runner }: SyncStateSources): SyncState['status'] {
  if (!isConnected) return 'offline';
  if (runner.isRunning) return 'syncing';
  if (runner.errors.length === 0) return 'idle';
  return runner.errors.every(isConnectionError) ? 'offline' : 'error';
}

export function buildSyncState(sources: SyncStateSources): SyncState {
  const { runner, unsentAnswerCount, attemptRejections, queues, lastSyncedAt } = sources;
  const reportedError = runner.errors.find((error) => !isConnectionError(error));
  return {
    status: getStatus(sources),
    errorCode: reportedError ? getErrorCode(reportedError) : null,
    unsentAnswerCount,
    unsentItemCount: queues.reduce(
      (count, queue) => count + queue.unsentIds.length,
      unsentAnswerCount,
    ),
    rejections: [
      { resource: 'attempt' as const, rejections: attemptRejections },
      ...queues,
    ].flatMap(({ resource, rejections }) =>
      rejections.map((rejection) => ({ ...rejection, resource })),
    ),
    lastSyncedAt,
  };
}
