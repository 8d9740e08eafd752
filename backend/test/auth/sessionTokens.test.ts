import { createHash } from 'node:crypto';

import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { startTestServer, type TestServer, type TestUser } from '../support/testServer';
import { backdateTokens } from './backdateTokens';
import { backdateCodes } from './signInRequests';

let api: TestServer;
let user: TestUser;

beforeAll(async () => {
  api = await startTestServer();
});
beforeEach(async () => {
  user = await api.signInUser();
});
afterAll(() => api.stopServer());

function listTokenRows() {
  return api.database
    .selectFrom('session_tokens')
    .selectAll()
    .where('user_id', '=', user.userId)
    .execute();
}

describe('a session token', () => {
  it('is stored as a SHA-256 hash', async () => {
    const [row] = await listTokenRows();

    expect(row?.token_hash).toEqual(createHash('sha256').update(user.token).digest());
  });

  it('causes no write when it was used within the hour', async () => {
    await backdateTokens(api.database, user.userId, '30 minutes');
    const rowsBefore = await listTokenRows();

    await user.sendRequest('GET', '/profile');

    expect(await listTokenRows()).toEqual(rowsBefore);
  });

  it('stays valid when it is used every 89 days', async () => {
    await backdateTokens(api.database, user.userId, '89 days');
    await user.sendRequest('GET', '/profile');
    await backdateTokens(api.database, user.userId, '89 days');

    const response = await user.sendRequest('GET', '/profile');

    expect(response.statusCode).toBe(200);
  });

  it('stays valid when another device signs out', async () => {
    const otherDevice = await api.signInUser(user.email);
    await otherDevice.sendRequest('POST', '/auth/sign-out', {});

    const response = await user.sendRequest('GET', '/profile');

    expect(response.statusCode).toBe(200);
  });
});

describe('the cleanup at server start', () => {
  async function runCleanup(): Promise<void> {
    const instance = api.addInstance();
    await instance.listen({ host: '127.0.0.1', port: 0 });
    await instance.close();
  }

  it.each([
    { age: '89 days', rowCount: 1 },
    { age: '91 days', rowCount: 0 },
  ])('leaves $rowCount of 1 token idle for $age', async ({ age, rowCount }) => {
    await backdateTokens(api.database, user.userId, age);

    await runCleanup();

    expect(await listTokenRows()).toHaveLength(rowCount);
  });

  it.each([
    { age: '89 days', code: 'account_deleted' },
    { age: '91 days', code: 'unauthorized' },
  ])('leaves the code $code for an account deleted $age ago', async ({ age, code }) => {
    await user.sendRequest('DELETE', '/account');
    await api.database
      .updateTable('deleted_account_tokens')
      .set({ deleted_at: sql`now() - ${age}::interval` })
      .execute();

    await runCleanup();

    expect((await user.sendRequest('GET', '/profile')).json()).toMatchObject({ code });
  });

  it.each([
    { age: '23 hours', rowCount: 1 },
    { age: '25 hours', rowCount: 0 },
  ])('leaves $rowCount of 1 code sent $age ago', async ({ age, rowCount }) => {
    await backdateCodes(api.database, user.email, age);

    await runCleanup();

    const rows = await api.database
      .selectFrom('sign_in_codes')
      .select('id')
      .where('email', '=', user.email)
      .execute();
    expect(rows).toHaveLength(rowCount);
  });
});
