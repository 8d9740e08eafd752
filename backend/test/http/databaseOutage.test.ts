import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { lockProfile } from '../../src/account/profiles';
import { getSyncPage, postAttempts, putNote } from '../progress/progressRequests';
import { insertQuestions } from '../progress/questionFixtures';
import { executeOnServer } from '../support/temporaryDatabase';
import { startTestServer, type TestServer, type TestUser } from '../support/testServer';

const TERMINATION_TIMEOUT_MS = 30_000;

let api: TestServer;
let user: TestUser;

beforeAll(async () => {
  api = await startTestServer();
  await insertQuestions(api.database, 1);
});
beforeEach(async () => {
  user = await api.signInUser();
});
afterEach(() => setConnectionsAllowed(true));
afterAll(() => api.stopServer());

function setConnectionsAllowed(isAllowed: boolean): Promise<void> {
  return executeOnServer(
    sql`alter database ${sql.id(api.databaseName)} allow_connections ${sql.lit(isAllowed)}`,
  );
}

async function startOutage(): Promise<void> {
  await setConnectionsAllowed(false);
  await executeOnServer(sql`
    select pg_terminate_backend(pid, ${TERMINATION_TIMEOUT_MS})
    from pg_stat_activity where datname = ${api.databaseName}
  `);
}

async function terminateBlockedConnection(): Promise<boolean> {
  const { rows } = await sql`
    select pg_terminate_backend(pid)
    from pg_stat_activity where datname = ${api.databaseName} and wait_event_type = 'Lock'
  `.execute(api.database);
  return rows.length > 0;
}

it.each(['/health', '/sync'])('answers GET %s with 503 during an outage', async (url) => {
  await startOutage();

  const response = await user.sendRequest('GET', url);

  expect([response.statusCode, response.json().code]).toEqual([503, 'service_unavailable']);
});

it('answers 503 when the connection ends within a transaction', async () => {
  const response = await api.database.transaction().execute(async (transaction) => {
    await lockProfile(transaction, user.userId);
    const [blockedResponse] = await Promise.all([
      putNote(user),
      vi.waitUntil(terminateBlockedConnection, TERMINATION_TIMEOUT_MS),
    ]);
    return blockedResponse;
  });

  expect(response.json().code).toBe('service_unavailable');
});

it('accepts uploads again after an outage, without a restart', async () => {
  await startOutage();
  await postAttempts(user, [{ id: 'duringOutage' }]);
  await setConnectionsAllowed(true);

  await postAttempts(user, [{ id: 'afterOutage' }]);

  expect((await getSyncPage(user)).attempts).toMatchObject([{ id: 'afterOutage' }]);
});
