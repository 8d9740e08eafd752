import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/createDatabase';
import { deleteExpiredTokens } from './sessionTokens';
import { deleteExpiredCodes } from './signInLimits';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired codes and tokens when `server` starts listening, and hourly until it closes. */
export function scheduleSignInCleanup(server: FastifyInstance, database: Database): void {
  let stopTimer = () => {};
  let latestCleanup: Promise<void> | undefined;

  function startCleanup(): void {
    latestCleanup = deleteExpiredCodes(database)
      .then(() => deleteExpiredTokens(database))
      .catch((error: unknown) => server.log.error({ err: error }, 'sign-in cleanup failed'));
  }

  server.addHook('onListen', () => {
    startCleanup();
    const timer = setInterval(startCleanup, CLEANUP_INTERVAL_MS);
    stopTimer = () => clearInterval(timer);
  });

  server.addHook('preClose', async () => {
    stopTimer();
    await latestCleanup;
  });
}
