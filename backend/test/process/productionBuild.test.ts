import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { lockProfile } from '../../src/account/profiles';
import { startTestServer, type TestServer } from '../support/testServer';

const BACKEND_DIRECTORY = path.join(__dirname, '../..');
const WAIT_TIMEOUT_MS = 30_000;

let api: TestServer;
let environment: Record<string, string>;

beforeAll(async () => {
  execFileSync(process.execPath, ['--import', 'tsx', 'build.ts'], {
    cwd: BACKEND_DIRECTORY,
    stdio: 'pipe',
  });
  api = await startTestServer();
  environment = {
    DATABASE_URL: api.databaseUrl,
    SMTP_URL: api.inbox.url,
    MAIL_FROM: 'Certame <acesso@example.com>',
    AUTH_SECRET: 'a'.repeat(32),
    HOST: '127.0.0.1',
    PORT: '0',
  };
});
afterAll(() => api.stopServer());

function buildSpawnOptions(overrides: Record<string, string> = {}) {
  return { cwd: BACKEND_DIRECTORY, env: { ...process.env, ...environment, ...overrides } };
}

function runNode(nodeArguments: string[], overrides?: Record<string, string>) {
  return spawnSync(process.execPath, nodeArguments, {
    ...buildSpawnOptions(overrides),
    encoding: 'utf8',
  });
}

async function startApiProcess() {
  const child = spawn(process.execPath, ['dist/main.js'], buildSpawnOptions());
  onTestFinished(() => void child.kill());
  let log = '';
  child.stdout.on('data', (data) => (log += data));

  function waitForLog(pattern: RegExp): Promise<RegExpMatchArray> {
    return vi.waitUntil(() => log.match(pattern), WAIT_TIMEOUT_MS);
  }

  const [baseUrl] = await waitForLog(/http:\/\/127\.0\.0\.1:\d+/);
  return { child, baseUrl, waitForLog };
}

async function hasBlockedQuery(): Promise<boolean> {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = ${api.databaseName} and wait_event_type = 'Lock'
  `.execute(api.database);
  return rows.length > 0;
}

it('sends a sign-in code from the built API', async () => {
  const { baseUrl } = await startApiProcess();

  await fetch(`${baseUrl}/auth/request-code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'ana@example.com' }),
  });

  expect(api.inbox.listEmails('ana@example.com')).toHaveLength(1);
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const { child, baseUrl, waitForLog } = await startApiProcess();
  const { userId, headers } = await api.signInUser();
  const blockingTransaction = await api.database.startTransaction().execute();
  await lockProfile(blockingTransaction, userId);
  const response = fetch(`${baseUrl}/account`, { method: 'DELETE', headers });
  await vi.waitUntil(hasBlockedQuery, WAIT_TIMEOUT_MS);

  child.kill('SIGTERM');
  const exit = once(child, 'exit');
  await waitForLog(/shutting down/);
  await blockingTransaction.commit().execute();

  expect((await response).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});

it('exits with status 1 and names a missing variable', () => {
  const result = runNode(['dist/main.js'], { SMTP_URL: '' });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('SMTP_URL is missing'),
  });
});

it('runs the built migration entry', () => {
  expect(runNode(['dist/migrate.js']).stdout).toBe('The database is up to date.\n');
});

it('runs the built operator CLI', () => {
  expect(runNode(['dist/admin.js', 'list-reports']).stdout).toBe('No open reports.\n');
});
