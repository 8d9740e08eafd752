import { Command } from 'commander';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { findOrCreateProfile } from '../../src/account/profiles';
import { registerPremiumCommands } from '../../src/admin/commands/premiumCommands';
import { readEntitlement } from '../../src/billing/readEntitlement';
import { createTemporaryDatabase, type TemporaryDatabase } from '../support/temporaryDatabase';

let temporary: TemporaryDatabase;
let userId: string;

beforeAll(async () => {
  temporary = await createTemporaryDatabase();
  userId = (await findOrCreateProfile(temporary.database, 'ana@example.com')).id;
});

beforeEach(async () => {
  vi.useRealTimers();
  await temporary.database.deleteFrom('premium_grants').execute();
});

afterAll(() => temporary.dropDatabase());

async function runGrantCommand(email: string, days: string): Promise<void> {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  registerPremiumCommands(program, { getDatabase: () => temporary.database, printLine: () => {} });
  await program.parseAsync(['grant-premium', email, '--days', days], { from: 'user' });
}

it('grants premium for the given number of days', async () => {
  vi.setSystemTime('2099-01-01T12:00:00Z');

  await runGrantCommand('ana@example.com', '30');

  expect(await readEntitlement(temporary.database, userId)).toEqual({
    premium: true,
    expiresAt: '2099-01-31T12:00:00.000Z',
    source: 'operator',
  });
});

it('matches the address in any letter case', async () => {
  await runGrantCommand('Ana@Example.com', '30');

  expect((await readEntitlement(temporary.database, userId)).premium).toBe(true);
});

it('ends a grant with --days 0', async () => {
  await runGrantCommand('ana@example.com', '30');

  await runGrantCommand('ana@example.com', '0');

  expect((await readEntitlement(temporary.database, userId)).premium).toBe(false);
});

it('refuses an address without an account', async () => {
  await expect(runGrantCommand('bia@example.com', '30')).rejects.toThrow(
    'No account has the email bia@example.com',
  );
});

it.each(['-1', '1.5', 'thirty', '3651'])('refuses --days %s', async (days) => {
  await expect(runGrantCommand('ana@example.com', days)).rejects.toThrow(
    'Expected an integer from 0 to 3650',
  );
});
