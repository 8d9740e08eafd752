import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { waitForAll } from '../../src/database/waitForAll';

it('rejects only after the other promises have settled', async () => {
  const events: string[] = [];

  await waitForAll([
    Promise.reject(new Error('rejected')),
    setImmediate().then(() => events.push('settled')),
  ]).catch((error: Error) => events.push(error.message));

  expect(events).toEqual(['settled', 'rejected']);
});
