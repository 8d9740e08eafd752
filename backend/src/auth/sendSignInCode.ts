import type { Language } from '@certame/contract';

import type { Database } from '../database/createDatabase';
import { HttpError } from '../http/httpError';
import { buildSignInEmail } from './buildSignInEmail';
import { hashSignInCode } from './hashSignInCode';
import type { SignInDependencies } from './signInDependencies';
import { enforceFailureLimit, enforceSendLimits, lockEmailAddress } from './signInLimits';

/** Stores a code that counts toward the limits but is not yet valid, and returns its id. */
function reserveCode(database: Database, email: string, codeHash: Buffer): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    await lockEmailAddress(transaction, email);
    await enforceFailureLimit(transaction, email);
    await enforceSendLimits(transaction, email);
    const { id } = await transaction
      .insertInto('sign_in_codes')
      .values({ email, code_hash: codeHash, status: 'sending' })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
}

function replaceOutstandingCode(database: Database, email: string, codeId: number): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockEmailAddress(transaction, email);
    await transaction
      .updateTable('sign_in_codes')
      .set({ status: 'closed' })
      .where('email', '=', email)
      .where('status', '=', 'outstanding')
      .execute();
    await transaction
      .updateTable('sign_in_codes')
      .set({ status: 'outstanding' })
      .where('id', '=', codeId)
      .execute();
  });
}

/** Delivery runs between two transactions, so that a slow SMTP server holds no pool connection. */
export async function sendSignInCode(
  { database, mailer, authSecret, generateSignInCode }: SignInDependencies,
  email: string,
  language: Language,
): Promise<void> {
  const code = generateSignInCode(email);
  const codeId = await reserveCode(database, email, hashSignInCode(authSecret, email, code));
  try {
    await mailer.sendMail(email, buildSignInEmail(code, language));
  } catch (error) {
    await database.deleteFrom('sign_in_codes').where('id', '=', codeId).execute();
    throw new HttpError('email_delivery_failed', 'The code could not be sent; retry the request', {
      cause: error,
    });
  }
  await replaceOutstandingCode(database, email, codeId);
}
