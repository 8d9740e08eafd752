import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createTaskRunner } from './taskRunner';

const createFailingTask = () => vi.fn<() => Promise<void>>().mockRejectedValue(new Error('Failed'));

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('the task runner', () => {
  it('coalesces the calls made during a run into one more run', async () => {
    const { runTask } = createTaskRunner();
    const task = vi.fn(async () => {});

    await Promise.all([runTask(task), runTask(task), runTask(task), runTask(task)]);

    expect(task).toHaveBeenCalledTimes(2);
  });

  it('retries a failing task after 5, 10 and 20 seconds', async () => {
    const task = createFailingTask();
    await createTaskRunner().runTask(task);

    await vi.advanceTimersByTimeAsync(35_000);

    expect(task).toHaveBeenCalledTimes(4);
  });

  it('does not repeat a task that succeeded beside a failing one', async () => {
    const { runTask } = createTaskRunner();
    const task = vi.fn(async () => {});
    await Promise.all([runTask(createFailingTask()), runTask(task)]);

    await vi.advanceTimersByTimeAsync(35_000);

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('clears the error when a retry succeeds', async () => {
    const runner = createTaskRunner();
    const task = createFailingTask();
    await runner.runTask(task);
    task.mockResolvedValue();

    await vi.advanceTimersByTimeAsync(5_000);

    expect(runner.state.getState()).toEqual({ isRunning: false, errors: [] });
  });

  it('reports a failure while the coalesced run is still active', async () => {
    const runner = createTaskRunner();
    const task = vi.fn(() => new Promise<void>(() => {})).mockRejectedValueOnce('timeout');

    void Promise.all([runner.runTask(task), runner.runTask(task)]);
    await vi.advanceTimersByTimeAsync(0);

    expect(runner.state.getState()).toEqual({ isRunning: true, errors: ['timeout'] });
  });

  it('restarts the backoff of a failing task when another task recovers', async () => {
    const { runTask } = createTaskRunner();
    const [failingTask, recoveringTask] = [createFailingTask(), createFailingTask()];
    await Promise.all([runTask(failingTask), runTask(recoveringTask)]);
    await vi.advanceTimersByTimeAsync(35_000);
    failingTask.mockClear();

    await runTask(recoveringTask.mockResolvedValue());
    await vi.advanceTimersByTimeAsync(5_000);

    expect(failingTask).toHaveBeenCalledTimes(1);
  });

  it('does not retry while retries are paused', async () => {
    const runner = createTaskRunner();
    runner.setRetriesPaused(true);

    await runner.runTask(createFailingTask());

    expect(vi.getTimerCount()).toBe(0);
  });

  it('leaves no timer when stopped during a run', async () => {
    const runner = createTaskRunner();
    const run = runner.runTask(createFailingTask());

    runner.stopRunner();
    await run;

    expect(vi.getTimerCount()).toBe(0);
  });
});
