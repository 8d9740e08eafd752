import { Mutex } from 'async-mutex';

type TaskQueue = { mutex: Mutex; controller: AbortController };

/** Runs the tasks of one key in order, and those of different keys concurrently. */
export function createTaskQueues() {
  const queueByKey = new Map<string, TaskQueue>();

  function enqueueTask(
    key: string,
    runTask: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const queue = queueByKey.get(key) ?? { mutex: new Mutex(), controller: new AbortController() };
    queueByKey.set(key, queue);
    const { signal } = queue.controller;
    return queue.mutex.runExclusive(() => runTask(signal));
  }

  /** Aborts the signal of the tasks enqueued so far. Later tasks get a new signal. */
  function abortTasks(key: string): void {
    const queue = queueByKey.get(key);
    if (!queue) return;
    queue.controller.abort();
    queue.controller = new AbortController();
  }

  return {
    enqueueTask,
    abortTasks,
    abortAllTasks: () => [...queueByKey.keys()].forEach(abortTasks),
  };
}
