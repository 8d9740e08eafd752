import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import type { Database } from '../database/createDatabase';

/**
 * Returns the time by which `edit` competes for last write: `updatedAt`, or its first arrival if
 * `updatedAt` was then in the future. The arrival time is stored, since clamping a retry to its
 * own arrival would let it overwrite the edits made in between.
 *
 * The caller holds the lock of `lockProfile`.
 */
export async function clampEditTime(
  transaction: Database,
  userId: string,
  edit: { values: object; updatedAt: string },
): Promise<Date> {
  const editHash = createHash('sha256').update(JSON.stringify(edit)).digest();
  const { now, firstArrival } = await transaction
    .selectNoFrom([
      sql<Date>`clock_timestamp()`.as('now'),
      transaction
        .selectFrom('clamped_edits')
        .select('clamped_at')
        .where('user_id', '=', userId)
        .where('edit_hash', '=', editHash)
        .as('firstArrival'),
    ])
    .executeTakeFirstOrThrow();
  if (firstArrival) return firstArrival;

  const editTime = new Date(edit.updatedAt);
  if (editTime <= now) return editTime;

  await transaction
    .insertInto('clamped_edits')
    .values({ user_id: userId, edit_hash: editHash, clamped_at: now })
    .execute();
  return now;
}
