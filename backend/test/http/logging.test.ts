import { sql } from 'kysely';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { requestCode } from '../auth/signInRequests';
import { startTestServer, type TestServer } from '../support/testServer';

const EMAIL = 'ana@example.com';
// The lookarounds exclude a match inside a timestamp or a response time.
const EMAIL_OR_CODE_PATTERN = /ana@|example\.com|(?<![\d.])012345(?!\d)/;

let api: TestServer;
let log: string;

beforeEach(async () => {
  log = '';
  api = await startTestServer({
    generateSignInCode: () => '012345',
    logger: { level: 'trace', stream: { write: (line) => (log += line) } },
  });
});
afterEach(() => api.stopServer());

it('logs a sign-in without the address, code or token', async () => {
  const user = await api.signInUser(EMAIL);
  await user.sendRequest('GET', '/profile');

  expect(log).toContain('"route":"/auth/verify"');
  expect(log).not.toMatch(EMAIL_OR_CODE_PATTERN);
  expect(log).not.toContain(user.token);
});

it('logs the route and status of a request in one line', async () => {
  log = '';

  await api.server.inject('/profile');

  expect(JSON.parse(log)).toMatchObject({ req: { route: '/profile' }, res: { statusCode: 401 } });
});

it('logs a request without its path values or query', async () => {
  await api.server.inject(`/subjects/${EMAIL}/pack?code=012345`);
  await api.server.inject(`/unknown/${EMAIL}`);
  await api.server.inject(`/notes/${EMAIL}%A`);

  expect(log).toContain('"route":"/subjects/:id/pack"');
  expect(log).not.toMatch(EMAIL_OR_CODE_PATTERN);
});

it('logs an SMTP refusal without the reply that quotes the address', async () => {
  api.inbox.setRejecting(true);

  await requestCode(api.server, EMAIL);

  expect(log).toContain('RCPT TO');
  expect(log).not.toMatch(EMAIL_OR_CODE_PATTERN);
});

it.each([
  { errorField: 'detail', constraint: sql`email = ''`, sqlState: '23514' },
  { errorField: 'message', constraint: sql`email::integer > 0`, sqlState: '22P02' },
])(
  'logs a database error without the address in its $errorField',
  async ({ constraint, sqlState }) => {
    await sql`alter table sign_in_codes add check (${constraint})`.execute(api.database);

    await requestCode(api.server, EMAIL);

    expect(log).toContain(`"code":"${sqlState}"`);
    expect(log).not.toMatch(EMAIL_OR_CODE_PATTERN);
  },
);
