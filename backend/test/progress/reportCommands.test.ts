import { Command } from 'commander';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';

import { registerReportCommands } from '../../src/admin/commands/reportCommands';
import { startTestServer, type TestServer, type TestUser } from '../support/testServer';
import { postReport } from './progressRequests';
import { insertQuestions } from './questionFixtures';

let api: TestServer;
let user: TestUser;

beforeAll(async () => {
  api = await startTestServer();
  await insertQuestions(api.database, 1);
});
beforeEach(async () => {
  user = await api.signInUser();
});
afterEach(() => sql`truncate content_reports restart identity`.execute(api.database));
afterAll(() => api.stopServer());

async function runCommand(...commandArguments: string[]): Promise<string[]> {
  const lines: string[] = [];
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  registerReportCommands(program, {
    getDatabase: () => api.database,
    printLine: (line) => lines.push(line),
  });
  await program.parseAsync(commandArguments, { from: 'user' });
  return lines;
}

it('lists an open report with its question', async () => {
  await postReport(user, { questionId: 'q1', reason: 'O gabarito é B' });

  expect(await runCommand('list-reports')).toEqual([
    'Report 1 (open, 2024-03-01T12:00:00.000Z)',
    '  Question: q1 (active, key A)',
    '  Stem:     Enunciado 1',
    '  Reason:   O gabarito é B',
  ]);
});

it("prints a user's text without terminal control characters", async () => {
  await postReport(user, { reason: 'a\u001b[2Jb\r\nReport 9\u009b1m\u202ec\u0007' });

  const lines = await runCommand('list-reports');

  expect(lines.at(-1)).toBe('  Reason:   a [2Jb Report 9 1m c');
});

it('omits a resolved report', async () => {
  await postReport(user);

  await runCommand('resolve-report', '1');

  expect(await runCommand('list-reports')).toEqual(['No open reports.']);
});

it('includes a resolved report with --all', async () => {
  await postReport(user);
  await runCommand('resolve-report', '1');

  const lines = await runCommand('list-reports', '--all');

  expect(lines[0]).toBe('Report 1 (resolved, 2024-03-01T12:00:00.000Z)');
});

it('refuses an unknown report number', async () => {
  await expect(runCommand('resolve-report', '7')).rejects.toThrow('Report 7 does not exist');
});

it('refuses a report number that is not an integer', async () => {
  await expect(runCommand('resolve-report', 'q1')).rejects.toThrow('Expected a report number');
});
