import closeWithGrace from 'close-with-grace';
import pino from 'pino';

import { generateSignInCode } from './auth/generateSignInCode';
import { createSmtpMailer } from './auth/mailer';
import { createReceiptVerifiers } from './billing/createReceiptVerifiers';
import { buildServer } from './buildServer';
import { readConfiguration } from './configuration';
import { listPendingMigrations } from './database/applyMigrations';
import { createApiDatabase } from './database/createApiDatabase';
import type { Database } from './database/createDatabase';
import { exitWithError } from './exitWithError';

const SHUTDOWN_TIMEOUT_MS = 15_000;
/** Log lines are written 4 kB at a time, at least once a second, and at exit. */
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 4_096, periodicFlush: 1_000 };

async function requireMigratedDatabase(database: Database): Promise<void> {
  const pendingNames = await listPendingMigrations(database).catch((error: unknown) => {
    throw new Error('Cannot read the database at DATABASE_URL', { cause: error });
  });
  if (pendingNames.length > 0) {
    throw new Error(`Pending migrations: ${pendingNames.join(', ')}. Run "npm run db:migrate".`);
  }
}

async function main(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const receiptVerifiers = createReceiptVerifiers(process.env);
  const database = createApiDatabase(configuration.databaseUrl);
  await requireMigratedDatabase(database);

  const server = buildServer({
    database,
    mailer: createSmtpMailer(configuration),
    authSecret: configuration.authSecret,
    generateSignInCode,
    receiptVerifiers,
    operator: configuration.operator,
    trustProxy: configuration.trustProxy,
    logger: { level: 'info', stream: pino.destination(LOG_BUFFER_OPTIONS) },
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, 'uncaught error');
    server.log.info({ signal }, 'shutting down');
    // Otherwise the connection of a request in progress stays open after its response.
    server.server.keepAliveTimeout = 1;
    await server.close();
    await database.destroy();
  });

  await server.listen({ host: configuration.host, port: configuration.port });
}

main().catch(exitWithError);
