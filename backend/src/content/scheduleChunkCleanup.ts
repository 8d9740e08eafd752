import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/createDatabase';
import { deleteExpiredChunks } from './publishing/chunkStore';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired chunks when `server` starts listening, and hourly until it closes. */
export function scheduleChunkCleanup(server: FastifyInstance, database: Database): void {
  let stopTimer = () => {};
  let latestCleanup: Promise<void> | undefined;

  function startCleanup(): void {
    latestCleanup = deleteExpiredChunks(database).catch((error: unknown) =>
      server.log.error({ err: error }, 'chunk cleanup failed'),
    );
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
