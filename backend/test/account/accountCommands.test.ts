import { afterAll, beforeAll, expect, it } from 'vitest';

import { createProgram } from '../../src/admin/createProgram';
import { postAttempts } from '../progress/progressRequests';
import { insertQuestions } from '../progress/questionFixtures';
import { startTestServer, type TestServer } from '../support/testServer';

let api: TestServer;

beforeAll(async () => {
  api = await startTestServer();
  await insertQuestions(api.database, 1);
});
afterAll(() => api.stopServer());

async function runDeleteCommand(email: string): Promise<string[]> {
  const outputLines: string[] = [];
  const program = createProgram({
    getDatabase: () => api.database,
    printLine: (line) => outputLines.push(line),
  });
  await program.parseAsync(['delete-account', email], { from: 'user' });
  return outputLines;
}

it('signs the deleted user out', async () => {
  const user = await api.signInUser();

  await runDeleteCommand(user.email);

  expect((await user.sendRequest('GET', '/profile')).statusCode).toBe(401);
});

it('deletes the records of that account only', async () => {
  const deletedUser = await api.signInUser();
  await postAttempts(deletedUser, [{ id: 'deletedAttempt' }]);
  await postAttempts(await api.signInUser(), [{ id: 'keptAttempt' }]);

  await runDeleteCommand(deletedUser.email);

  const attempts = await api.database.selectFrom('attempts').select('id').execute();
  expect(attempts).toEqual([{ id: 'keptAttempt' }]);
});

it('matches the address in any letter case', async () => {
  await api.signInUser('ana@example.com');

  const outputLines = await runDeleteCommand('Ana@Example.com');

  expect(outputLines).toEqual(['Deleted the account of Ana@Example.com.']);
});

it('refuses an address without an account', async () => {
  await expect(runDeleteCommand('bia@example.com')).rejects.toThrow(
    'No account has the email bia@example.com',
  );
});

it('refuses an argument that is not one address', async () => {
  await expect(runDeleteCommand('ana@example.com, bia@example.com')).rejects.toThrow(
    'email must be one address',
  );
});
