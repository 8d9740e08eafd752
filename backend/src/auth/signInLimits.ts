import { sql } from 'kysely';

import { RESEND_COOLDOWN_SECONDS } from '@certame/contract';

import type { Database } from '../database/createDatabase';
import { subtractFromNow } from '../database/subtractFromNow';
import { HttpError } from '../http/httpError';

const MAX_CODES_PER_HOUR = 10;
const MAX_FAILURES_PER_DAY = 20;
const FAILURE_WINDOW_START = subtractFromNow(24, 'hours');

/**
 * Serializes the sign-in transactions of one address across instances. The lock is advisory
 * because a new address has no row to lock.
 */
export async function lockEmailAddress(transaction: Database, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
}

export async function enforceFailureLimit(transaction: Database, email: string): Promise<void> {
  const { failureCount } = await transaction
    .selectFrom('sign_in_codes')
    .select(sql<number>`coalesce(sum(failure_count), 0)`.as('failureCount'))
    .where('email', '=', email)
    .where('created_at', '>', FAILURE_WINDOW_START)
    .executeTakeFirstOrThrow();
  if (failureCount >= MAX_FAILURES_PER_DAY) {
    throw new HttpError(
      'too_many_failed_codes',
      `The address reached the limit of ${MAX_FAILURES_PER_DAY} incorrect codes in 24 hours`,
    );
  }
}

export async function enforceSendLimits(transaction: Database, email: string): Promise<void> {
  const cooldownStart = subtractFromNow(RESEND_COOLDOWN_SECONDS, 'seconds');
  const recentCodes = await transaction
    .selectFrom('sign_in_codes')
    .select(sql<boolean>`status <> 'closed' and created_at > ${cooldownStart}`.as('isInCooldown'))
    .where('email', '=', email)
    .where('created_at', '>', subtractFromNow(1, 'hours'))
    .execute();
  if (recentCodes.length >= MAX_CODES_PER_HOUR) {
    throw new HttpError(
      'too_many_codes',
      `The address reached the limit of ${MAX_CODES_PER_HOUR} codes in one hour`,
    );
  }
  if (recentCodes.some((code) => code.isInCooldown)) {
    throw new HttpError(
      'resend_cooldown',
      `A code was sent to the address less than ${RESEND_COOLDOWN_SECONDS} seconds ago`,
    );
  }
}

/** Deletes the codes that no limit counts any longer. */
export async function deleteExpiredCodes(database: Database): Promise<void> {
  await database
    .deleteFrom('sign_in_codes')
    .where('created_at', '<=', FAILURE_WINDOW_START)
    .execute();
}
