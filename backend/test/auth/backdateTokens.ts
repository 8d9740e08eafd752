import { sql } from 'kysely';

import type { Database } from '../../src/database/createDatabase';

/** Adds `interval`, such as "90 days", to the idle time of the user's tokens. */
export async function backdateTokens(
  database: Database,
  userId: string,
  interval: string,
): Promise<void> {
  await database
    .updateTable('session_tokens')
    .set({ last_used_at: sql`last_used_at - ${interval}::interval` })
    .where('user_id', '=', userId)
    .execute();
}
