import { afterEach, beforeEach, expect, it } from 'vitest';

import { createApi, type Api } from '../../src/lib/api/createApi';
import { getErrorCode } from '../../src/lib/appError';
import { buildQuestion } from '../builders/contentBuilders';
import { buildAttempt } from '../builders/progressBuilders';
import type { Fault } from './faultInjector';
import { startMemoryServer, type MemoryServer } from './startMemoryServer';

let server: MemoryServer;
let api: Api;

beforeEach(async () => {
  server = await startMemoryServer();
  server.content.publishQuestions([buildQuestion()]);
  const { token } = server.accounts.createAccount({ id: 'user-1' });
  api = createApi({ baseUrl: server.url, token });
});

afterEach(() => server.stopServer());

/** Resolves to `success` or to the error code. */
function uploadAttempt(): Promise<string> {
  return api.sync.postAttempts([buildAttempt()]).then(() => 'success', getErrorCode);
}

function countAttempts(): number {
  return server.progress.listAttempts('user-1').length;
}

it.each<[Fault, string, number]>([
  [{ type: 'unreachable' }, 'network_unavailable', 0],
  [{ type: 'apiError', code: 'service_unavailable' }, 'service_unavailable', 0],
  [{ type: 'proxyError', status: 502 }, 'invalid_response', 0],
  [{ type: 'captivePortal' }, 'invalid_response', 0],
  [{ type: 'dropResponse' }, 'network_unavailable', 1],
])('%j fails with %s after storing %i attempts', async (fault, errorCode, attemptCount) => {
  server.injectFault(fault);

  expect(await uploadAttempt()).toBe(errorCode);
  expect(countAttempts()).toBe(attemptCount);
});

it.each([
  ['holdResponse', 'success'],
  ['hang', 'network_unavailable'],
] as const)('%s ends with %s only after the fault is removed', async (type, expectedResult) => {
  const fault = server.injectFault({ type, route: 'POST /attempts/batch' });
  const upload = uploadAttempt();
  await fault.waitForRequest();
  const earlyResult = await Promise.race([upload, api.account.getProfile().then(() => 'pending')]);

  fault.removeFault();

  expect([earlyResult, await upload]).toEqual(['pending', expectedResult]);
});

it('applies a fault to requestCount requests after skipCount', async () => {
  server.injectFault({ type: 'unreachable', skipCount: 1, requestCount: 1 });

  const results = [await uploadAttempt(), await uploadAttempt(), await uploadAttempt()];

  expect(results).toEqual(['success', 'network_unavailable', 'success']);
});

it('serves requests again after all faults are removed', async () => {
  server.injectFault({ type: 'unreachable' });

  server.removeAllFaults();

  expect(await uploadAttempt()).toBe('success');
});

it('logs a request that a fault applied to', async () => {
  server.injectFault({ type: 'unreachable' });

  await uploadAttempt();

  expect(server.listRequests('POST /attempts/batch')).toHaveLength(1);
});
