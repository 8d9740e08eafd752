import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBackoffDelayMs } from '../../domain/backoff';

export type SyncTask = () => Promise<void>;

/** `errors` holds the error of each task whose latest run failed. */
export type TaskRunnerState = { isRunning: boolean; errors: unknown[] };

/** Runs different tasks concurrently, and retries the failed ones with backoff. */
type TaskRunner = {
  state: StoreApi<TaskRunnerState>;
  /** Never rejects. All calls made while `task` is running share one more run after it. */
  runTask: (task: SyncTask) => Promise<void>;
  /** While paused, a failed task waits for its next `runTask` call. */
  setRetriesPaused: (isPaused: boolean) => void;
  stopRunner: () => void;
};

export function createTaskRunner(): TaskRunner {
  const state = createStore<TaskRunnerState>(() => ({ isRunning: false, errors: [] }));
  const activeRuns = new Map<SyncTask, Promise<void>>();
  const requestedTasks = new Set<SyncTask>();
  const errorsByTask = new Map<SyncTask, unknown>();
  // One timer for all tasks, so that their retries share one activation of the radio.
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let areRetriesPaused = false;
  let isStopped = false;

  function publishState(): void {
    state.setState({ isRunning: activeRuns.size > 0, errors: [...errorsByTask.values()] });
  }

  function resetBackoff(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    retryCount = 0;
  }

  function retryFailedTasks(): void {
    retryTimer = undefined;
    for (const task of errorsByTask.keys()) if (!activeRuns.has(task)) void runTask(task);
  }

  function scheduleRetry(): void {
    if (retryTimer !== undefined || areRetriesPaused) return;
    retryCount += 1;
    retryTimer = setTimeout(retryFailedTasks, getBackoffDelayMs(retryCount, Math.random()));
  }

  async function runOnce(task: SyncTask): Promise<void> {
    try {
      await task();
      // Tasks usually fail for the same reason, so one recovery resets the backoff of all.
      if (errorsByTask.delete(task)) resetBackoff();
    } catch (error) {
      errorsByTask.set(task, error);
      if (!isStopped) publishState();
    }
  }

  async function runWhileRequested(task: SyncTask): Promise<void> {
    while (!isStopped && requestedTasks.delete(task)) await runOnce(task);
    activeRuns.delete(task);
    if (isStopped) return;
    if (errorsByTask.size > 0) scheduleRetry();
    else resetBackoff();
    publishState();
  }

  async function runTask(task: SyncTask): Promise<void> {
    if (isStopped) return;
    requestedTasks.add(task);
    const run = activeRuns.get(task) ?? runWhileRequested(task);
    activeRuns.set(task, run);
    publishState();
    await run;
  }

  return {
    state,
    runTask,
    setRetriesPaused(isPaused) {
      areRetriesPaused = isPaused;
      resetBackoff();
    },
    stopRunner() {
      isStopped = true;
      resetBackoff();
    },
  };
}
