import { createHash, randomBytes } from 'node:crypto';

import DataLoader from 'dataloader';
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

/** Returns one row per token, in the same order. An invalid token's row has null values. */
async function readSessions(database: Database, tokens: readonly string[]) {
  const tokenHashes = tokens.map(hashToken);
  const { rows } = await sql<{ user_id: string | null; needs_renewal: boolean | null }>`
    select user_id, last_used_at < ${RENEWAL_CUTOFF} as needs_renewal
    from unnest(${tokenHashes}::bytea[]) with ordinality as requested (token_hash, position)
    left join session_tokens
      on session_tokens.token_hash = requested.token_hash and last_used_at > ${EXPIRY_CUTOFF}
    order by position
  `.execute(database);
  return rows;
}

async function renewSessionToken(database: Database, token: string): Promise<void> {
  await database
    .updateTable('session_tokens')
    .set({ last_used_at: sql`now()` })
    .where('token_hash', '=', hashToken(token))
    .execute();
}

/**
 * Requests that arrive in one turn of the event loop share a query. Nothing is cached, so a revoked
 * token is refused at once by every instance.
 */
export function createTokenAuthenticator(database: Database) {
  const sessionLoader = new DataLoader(
    (tokens: readonly string[]) => readSessions(database, tokens),
    {
      cache: false,
      batchScheduleFn: setImmediate,
    },
  );

  /** Returns the token's user id, or null if the token is unknown, revoked or expired. */
  return async function authenticateToken(token: string): Promise<string | null> {
    const session = await sessionLoader.load(token);
    if (session.needs_renewal) await renewSessionToken(database, token);
    return session.user_id;
  };
}

export async function revokeSessionToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('session_tokens').where('token_hash', '=', hashToken(token)).execute();
}

/** Call it before deleting the profile, which cascades to its tokens. */
export async function saveDeletedAccountTokens(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction
    .insertInto('deleted_account_tokens')
    .columns(['token_hash'])
    .expression(
      transaction.selectFrom('session_tokens').select('token_hash').where('user_id', '=', userId),
    )
    // Two devices can request the deletion concurrently.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isDeletedAccountToken(database: Database, token: string): Promise<boolean> {
  const row = await database
    .selectFrom('deleted_account_tokens')
    .select('token_hash')
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteExpiredTokens(database: Database): Promise<void> {
  await database.deleteFrom('session_tokens').where('last_used_at', '<=', EXPIRY_CUTOFF).execute();
  await database
    .deleteFrom('deleted_account_tokens')
    .where('deleted_at', '<=', EXPIRY_CUTOFF)
    .execute();
}
