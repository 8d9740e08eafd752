import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { findOrCreateProfile, saveProfile } from '../../../backend/src/account/profiles';
import { grantPremium } from '../../../backend/src/billing/grantPremium';
import { startSmtpInbox } from '../../../backend/test/support/smtpInbox';
import { createTemporaryDatabase } from '../../../backend/test/support/temporaryDatabase';
import { startDevelopmentApi } from '../../../dev/server/startDevelopmentApi';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Starts the real API on a copy of the seeded database. */
export async function startBackend() {
  const { database, url, dropDatabase } = await createTemporaryDatabase(
    process.env.TEMPLATE_DATABASE_NAME,
  );
  const inbox = await startSmtpInbox();
  const api = await startDevelopmentApi({
    databaseUrl: url,
    smtpUrl: inbox.url,
    host: '127.0.0.1',
    port: 0,
  });

  return {
    previewUrl: `http://127.0.0.1:${api.port}/?apiPort=${api.port}`,
    database,
    inbox,
    /** Creates an account that has finished onboarding and has no history. Returns its address. */
    async createAccount({ isPremium = false } = {}): Promise<string> {
      const { id, email } = await findOrCreateProfile(database, 'ana@example.com');
      const profile = {
        displayName: 'Ana',
        level: 'middle',
        examDate: null,
        dailyGoal: 30,
      } as const;
      await saveProfile(database, id, profile);
      if (isPremium) await grantPremium(database, email, 30);
      return email;
    },
    runAdminCommand: (...commandArguments: string[]) =>
      promisify(execFile)('npm', ['run', 'admin', '--', ...commandArguments], {
        env: { ...process.env, DATABASE_URL: url },
      }),
    async stopBackend(): Promise<void> {
      api.server.server.closeAllConnections();
      await api.server.close();
      await Promise.all([inbox.closeInbox(), dropDatabase()]);
    },
  };
}
