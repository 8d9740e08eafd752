import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createUploadScheduler } from './uploadScheduler';

function startTestScheduler() {
  const { scheduleUpload, startScheduler } = createUploadScheduler();
  const onUploadDue = vi.fn();
  return { scheduleUpload, onUploadDue, stopScheduler: startScheduler(onUploadDue) };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('the upload scheduler', () => {
  it('uploads an isolated write after 1 second', () => {
    const { scheduleUpload, onUploadDue } = startTestScheduler();

    scheduleUpload();
    vi.advanceTimersByTime(1_000);

    expect(onUploadDue).toHaveBeenCalledTimes(1);
  });

  it('uploads 12 writes over two minutes in 3 uploads', () => {
    const { scheduleUpload, onUploadDue } = startTestScheduler();

    for (let writeCount = 0; writeCount < 12; writeCount++) {
      scheduleUpload();
      vi.advanceTimersByTime(10_000);
    }
    vi.runAllTimers();

    expect(onUploadDue).toHaveBeenCalledTimes(3);
  });

  it('leaves no timer when stopped', () => {
    const { scheduleUpload, stopScheduler } = startTestScheduler();
    scheduleUpload();

    stopScheduler();

    expect(vi.getTimerCount()).toBe(0);
  });
});
