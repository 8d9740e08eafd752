import { getUserIdByEmail } from '../account/profiles';
import type { Database } from '../database/createDatabase';

const DAY_DURATION_MS = 24 * 60 * 60 * 1000;

/** Replaces the account's grant with one that ends in `dayCount` days, and returns that time. */
export async function grantPremium(
  database: Database,
  email: string,
  dayCount: number,
): Promise<Date> {
  const userId = await getUserIdByEmail(database, email);
  const expiresAt = new Date(Date.now() + dayCount * DAY_DURATION_MS);
  await database
    .insertInto('premium_grants')
    .values({ user_id: userId, expires_at: expiresAt })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ expires_at: expiresAt }))
    .execute();
  return expiresAt;
}
