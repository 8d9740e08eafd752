import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { generateEmailAddress, startTestServer, type TestServer } from '../support/testServer';
import { backdateCodes, countOutcomes, requestCode, verifyCode } from './signInRequests';

const CODE = '012345';
const INCORRECT_CODE = '999999';

let api: TestServer;
let secondInstance: FastifyInstance;
let email: string;

beforeAll(async () => {
  api = await startTestServer({ generateSignInCode: () => CODE });
  secondInstance = api.addInstance();
});
beforeEach(() => {
  email = generateEmailAddress();
});
afterAll(() => api.stopServer());

/** Sends `count` requests at once, alternating between two instances, and counts the outcomes. */
async function sendConcurrently(
  count: number,
  sendRequest: (server: FastifyInstance) => Promise<LightMyRequestResponse>,
) {
  const servers = Array.from({ length: count }, (_, index) =>
    index % 2 ? api.server : secondInstance,
  );
  return countOutcomes(await Promise.all(servers.map(sendRequest)));
}

async function requestCodes(count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await requestCode(api.server, email);
    await backdateCodes(api.database, email, '61 seconds');
  }
}

/** Requests one code per entry, and fails it that many times. */
async function failCodes(failureCounts: number[]): Promise<void> {
  for (const failureCount of failureCounts) {
    await requestCodes(1);
    await sendConcurrently(failureCount, (server) => verifyCode(server, email, INCORRECT_CODE));
  }
}

describe('limits per address, across two instances', () => {
  it('sends one code for concurrent requests', async () => {
    const outcomes = await sendConcurrently(12, (server) => requestCode(server, email));

    expect(outcomes).toEqual({ ok: 1, resend_cooldown: 11 });
  });

  it('has no cooldown after the code is used', async () => {
    await api.signInUser(email);

    const response = await requestCode(secondInstance, email);

    expect(response.statusCode).toBe(200);
  });

  it('accepts a code once among concurrent verifications', async () => {
    await requestCodes(1);

    const outcomes = await sendConcurrently(12, (server) => verifyCode(server, email, CODE));

    expect(outcomes).toEqual({ ok: 1, code_expired: 11 });
  });

  it('compares at most 5 concurrent tries with one code', async () => {
    await requestCodes(1);

    const outcomes = await sendConcurrently(30, (server) =>
      verifyCode(server, email, INCORRECT_CODE),
    );

    expect(outcomes).toEqual({ invalid_code: 5, code_expired: 25 });
  });

  it('refuses the 11th code in an hour', async () => {
    await requestCodes(10);

    const response = await requestCode(secondInstance, email);

    expect(response.json().code).toBe('too_many_codes');
  });

  it('sends a code again once the first of 10 is an hour old', async () => {
    await requestCodes(10);
    await backdateCodes(api.database, email, '50 minutes');

    await requestCode(secondInstance, email);

    expect(api.inbox.listEmails(email)).toHaveLength(11);
  });

  it('accepts the correct code after 19 failures', async () => {
    await failCodes([5, 5, 5, 4]);

    const response = await verifyCode(secondInstance, email, CODE);

    expect(response.statusCode).toBe(200);
  });

  it('refuses the correct code after 20 failures', async () => {
    await failCodes([4, 4, 4, 4, 4]);

    const response = await verifyCode(secondInstance, email, CODE);

    expect(response.json().code).toBe('too_many_failed_codes');
  });

  it('sends no code 23 hours after 20 failures', async () => {
    await failCodes([5, 5, 5, 5]);
    await backdateCodes(api.database, email, '23 hours');

    const response = await requestCode(secondInstance, email);

    expect(response.json().code).toBe('too_many_failed_codes');
  });

  it('sends a code again 24 hours after 20 failures', async () => {
    await failCodes([5, 5, 5, 5]);
    await backdateCodes(api.database, email, '24 hours');

    const response = await requestCode(secondInstance, email);

    expect(response.statusCode).toBe(200);
  });
});

describe('the limit per IP address, behind a trusted proxy', () => {
  async function verifyFromIp(server: FastifyInstance, clientIp: string, count: number) {
    const responses = Array.from({ length: count }, () =>
      server.inject({
        method: 'POST',
        url: '/auth/verify',
        headers: { 'x-forwarded-for': clientIp },
        body: {},
      }),
    );
    return countOutcomes(await Promise.all(responses));
  }

  it('allows 1,000 requests an hour', async () => {
    const instance = api.addInstance({ trustProxy: '127.0.0.1' });

    const outcomes = await verifyFromIp(instance, '192.0.2.1', 1_001);

    expect(outcomes).toEqual({ invalid_request: 1_000, rate_limited: 1 });
  });

  it('counts each client separately', async () => {
    const instance = api.addInstance({ trustProxy: '127.0.0.1' });
    await verifyFromIp(instance, '192.0.2.1', 1_001);

    const outcomes = await verifyFromIp(instance, '192.0.2.2', 1);

    expect(outcomes).toEqual({ invalid_request: 1 });
  });
});
