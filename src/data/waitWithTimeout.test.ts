import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { waitWithTimeout } from './waitWithTimeout';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('resolves at the timeout while the operation is pending', async () => {
  const onResolved = vi.fn();
  void waitWithTimeout(new Promise(() => {}), 1_000).then(onResolved);

  await vi.advanceTimersByTimeAsync(1_000);

  expect(onResolved).toHaveBeenCalledTimes(1);
});

it('leaves no timer when the operation ends first', async () => {
  await waitWithTimeout(Promise.resolve(), 1_000);

  expect(vi.getTimerCount()).toBe(0);
});
