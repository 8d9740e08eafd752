import { execFile } from 'node:child_process';
import path from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTemporaryDatabase, type TemporaryDatabase } from '../support/temporaryDatabase';

const ENTRY_PATH = path.join(__dirname, '../../src/admin/main.ts');

let temporaryDatabase: TemporaryDatabase;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
});
afterAll(() => temporaryDatabase.dropDatabase());

function runCli(commandArguments: string[], databaseUrl = temporaryDatabase.url) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const nodeArguments = ['--import', 'tsx', ENTRY_PATH, ...commandArguments];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

it('prints help without DATABASE_URL', async () => {
  expect(await runCli(['--help'], '')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('import-questions'),
  });
});

it('names DATABASE_URL when it is missing', async () => {
  expect(await runCli(['annul-question', 'q1'], '')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DATABASE_URL'),
  });
});

it('prints one line and exits with status 1 when a command fails', async () => {
  expect(await runCli(['annul-question', 'q1'])).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'error: No question has question_id "q1"; export-questions lists the ids\n',
  });
});

it('names the option that has an invalid value', async () => {
  expect(await runCli(['import-questions', 'a.csv', '--year', '24'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/--year.*expected a year/),
  });
});
