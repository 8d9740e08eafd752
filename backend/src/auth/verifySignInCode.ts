import { timingSafeEqual } from 'node:crypto';

import { SIGN_IN_CODE_TTL_MINUTES, type SignInResponse } from '@certame/contract';

import { findOrCreateProfile } from '../account/profiles';
import type { Database } from '../database/createDatabase';
import { subtractFromNow } from '../database/subtractFromNow';
import { HttpError } from '../http/httpError';
import { hashSignInCode } from './hashSignInCode';
import { createSessionToken } from './sessionTokens';
import type { SignInDependencies } from './signInDependencies';
import { enforceFailureLimit, lockEmailAddress } from './signInLimits';

const MAX_TRIES_PER_CODE = 5;

async function getOutstandingCode(transaction: Database, email: string) {
  return transaction
    .selectFrom('sign_in_codes')
    .select(['id', 'code_hash', 'failure_count'])
    .where('email', '=', email)
    .where('status', '=', 'outstanding')
    .where('created_at', '>', subtractFromNow(SIGN_IN_CODE_TTL_MINUTES, 'minutes'))
    .executeTakeFirstOrThrow(
      () => new HttpError('code_expired', 'The address has no valid code; request a new one'),
    );
}

/** Records one try against the outstanding code, and returns true if `codeHash` matches it. */
async function recordCodeTry(
  transaction: Database,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const storedCode = await getOutstandingCode(transaction, email);
  const isMatch = timingSafeEqual(storedCode.code_hash, codeHash);
  const failureCount = storedCode.failure_count + (isMatch ? 0 : 1);
  const isClosed = isMatch || failureCount >= MAX_TRIES_PER_CODE;
  await transaction
    .updateTable('sign_in_codes')
    .set({ failure_count: failureCount, status: isClosed ? 'closed' : 'outstanding' })
    .where('id', '=', storedCode.id)
    .execute();
  return isMatch;
}

export async function verifySignInCode(
  { database, authSecret }: SignInDependencies,
  email: string,
  code: string,
): Promise<SignInResponse> {
  const session = await database.transaction().execute(async (transaction) => {
    await lockEmailAddress(transaction, email);
    await enforceFailureLimit(transaction, email);
    const isMatch = await recordCodeTry(
      transaction,
      email,
      hashSignInCode(authSecret, email, code),
    );
    // Throwing here would roll back the failure count.
    if (!isMatch) return null;
    const profile = await findOrCreateProfile(transaction, email);
    return { token: await createSessionToken(transaction, profile.id), profile };
  });
  if (!session) throw new HttpError('invalid_code', 'body/code is not the code that was sent');
  return session;
}
