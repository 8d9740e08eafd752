import type { FastifyInstance } from 'fastify';

import { deleteExpiredTokens } from './auth/sessionTokens';
import { deleteExpiredCodes } from './auth/signInLimits';
import { deleteExpiredChunks } from './content/publishing/chunkStore';
import type { Database } from './database/createDatabase';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired codes, tokens and chunks when `server` starts listening, and then hourly. */
export function scheduleCleanup(server: FastifyInstance, database: Database): void {
  let stopTimer = () => {};
  let latestCleanup: Promise<void> | undefined;

  function startCleanup(): void {
    latestCleanup = deleteExpiredCodes(database)
      .then(() => deleteExpiredTokens(database))
      .then(() => deleteExpiredChunks(database))
      .catch((error: unknown) => server.log.error({ err: error }, 'cleanup failed'));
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
