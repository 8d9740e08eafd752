import { sql } from 'kysely';

import type { Database } from '../database/createDatabase';

/**
 * Builds the statement that adds `count` to the user's counter and returns the new value.
 *
 * The update locks the profile row until commit, so one user's writes commit in `sync_number` order
 * and a cursor never passes an uncommitted record. Neither a sequence nor a timestamp ensures that.
 */
export function buildCounterIncrement(database: Database, userId: string, count: number) {
  return database
    .updateTable('profiles')
    .set({ sync_counter: sql`sync_counter + ${count}` })
    .where('id', '=', userId)
    .returning('sync_counter');
}

export async function allocateSyncNumber(transaction: Database, userId: string): Promise<number> {
  const row = await buildCounterIncrement(transaction, userId, 1).executeTakeFirstOrThrow();
  return row.sync_counter;
}
