import { createHash, randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import type { Database } from '../database/createDatabase';
import { subtractFromNow } from '../database/subtractFromNow';

const TOKEN_BYTE_COUNT = 32;
const EXPIRY_CUTOFF = subtractFromNow(90, 'days');
// `last_used_at` is updated at most once an hour, so that most requests cost no write.
const RENEWAL_CUTOFF = subtractFromNow(1, 'hours');

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function createSessionToken(database: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('session_tokens')
    .values({ token_hash: hashToken(token), user_id: userId })
    .execute();
  return token;
}

/** Returns the token's user id, or null if the token is unknown, revoked or expired. */
export async function authenticateToken(database: Database, token: string): Promise<string | null> {
  const tokenHash = hashToken(token);
  const { rows } = await sql<{ user_id: string; needs_renewal: boolean }>`
    select user_id, last_used_at < ${RENEWAL_CUTOFF} as needs_renewal
    from session_tokens
    where token_hash = ${tokenHash} and last_used_at > ${EXPIRY_CUTOFF}
  `.execute(database);
  const [session] = rows;
  if (!session) return null;

  if (session.needs_renewal) {
    await database
      .updateTable('session_tokens')
      .set({ last_used_at: sql`now()` })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return session.user_id;
}

export async function revokeSessionToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('session_tokens').where('token_hash', '=', hashToken(token)).execute();
}

export async function deleteExpiredTokens(database: Database): Promise<void> {
  await database.deleteFrom('session_tokens').where('last_used_at', '<=', EXPIRY_CUTOFF).execute();
}
