import { getErrorCode, isConnectionError, type AppErrorCode } from '../../lib/appError';
import type { TaskRunnerState } from './taskRunner';
import type { UploadQueueState, UploadRejection } from './uploadQueue';

export type SyncResource = 'attempt' | 'note' | 'report' | 'mockExam' | 'profile' | 'receipt';

export type SyncState = {
  /** `offline` also covers a connection on which requests fail or time out. */
  status: 'idle' | 'syncing' | 'offline' | 'error';
  /** The cause of the `error` status. */
  errorCode: AppErrorCode | null;
  unsentAnswerCount: number;
  /** Everything unsent: answers, notes, reports, mock exams, the profile and receipts. */
  unsentItemCount: number;
  /** Items that the server refused, until the user dismisses them. They remain on this device only. */
  rejections: (UploadRejection & { resource: SyncResource })[];
  lastSyncedAt: string | null;
};

type SyncStateSources = {
  isConnected: boolean;
  /** Whether the request that settled last reached the API. */
  isApiReachable: boolean;
  runner: TaskRunnerState;
  unsentAnswerCount: number;
  queues: (UploadQueueState & { resource: SyncResource })[];
  lastSyncedAt: string | null;
};

function getStatus({ isConnected, isApiReachable, runner }: SyncStateSources): SyncState['status'] {
  if (!isConnected) return 'offline';
  if (runner.errors.length === 0) return runner.isRunning ? 'syncing' : 'idle';
  // On a connection that hangs, some retry is running nearly all the time.
  if (runner.isRunning && isApiReachable) return 'syncing';
  return runner.errors.every(isConnectionError) ? 'offline' : 'error';
}

export function buildSyncState(sources: SyncStateSources): SyncState {
  const { runner, unsentAnswerCount, queues, lastSyncedAt } = sources;
  const reportedError = runner.errors.find((error) => !isConnectionError(error));
  return {
    status: getStatus(sources),
    errorCode: reportedError ? getErrorCode(reportedError) : null,
    unsentAnswerCount,
    unsentItemCount: queues.reduce(
      (count, queue) => count + queue.unsentIds.length,
      unsentAnswerCount,
    ),
    rejections: queues.flatMap(({ resource, rejections }) =>
      rejections
        .filter(({ isDismissed }) => !isDismissed)
        .map((rejection) => ({ ...rejection, resource })),
    ),
    lastSyncedAt,
  };
}
