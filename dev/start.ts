import { spawn } from 'node:child_process';

import { applyMigrations } from '../backend/src/database/applyMigrations';
import { createDatabase } from '../backend/src/database/createDatabase';
import { exitWithError } from '../backend/src/exitWithError';
import { startSmtpInbox } from '../backend/test/support/smtpInbox';
import { createDatabaseIfAbsent } from './server/createDatabaseIfAbsent';
import { seedDatabase } from './server/seedDatabase';
import { startDevelopmentApi } from './server/startDevelopmentApi';
import { FREE_LOGIN, PREMIUM_LOGIN, TEST_LOGIN_CODE } from './server/testLogins';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/certame_dev';
const API_PORT = Number(process.env.PORT ?? 3000);

/** Passes the command's arguments on to `expo start`, and exits when Expo does. */
function startExpo(apiPort: number): void {
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)];
  const expoProcess = spawn(process.execPath, expoArguments, {
    cwd: __dirname,
    stdio: 'inherit',
    // Offline mode skips Expo's account and version checks, which fail without internet access.
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
  });
  expoProcess.on('exit', (exitCode) => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expoProcess.kill(signal));
  }
}

async function main(): Promise<void> {
  await createDatabaseIfAbsent(DATABASE_URL);
  const database = createDatabase(DATABASE_URL);
  await applyMigrations(database);
  await seedDatabase(database);
  await database.destroy();

  const inbox = await startSmtpInbox((recipient) =>
    console.log(`Sign-in code for ${recipient}: ${inbox.getLatestCode(recipient)}`),
  );
  // Every interface, so that a phone on the same network reaches the API.
  const { port } = await startDevelopmentApi({
    databaseUrl: DATABASE_URL,
    smtpUrl: inbox.url,
    host: '0.0.0.0',
    port: API_PORT,
  });

  console.log(`API: http://localhost:${port}`);
  console.log(`Test logins: ${FREE_LOGIN} and ${PREMIUM_LOGIN}, with the code ${TEST_LOGIN_CODE}`);
  console.log('The code of any other address is printed here.\n');
  startExpo(port);
}

main().catch(exitWithError);
