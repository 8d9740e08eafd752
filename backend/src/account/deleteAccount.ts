import { saveDeletedAccountTokens } from '../auth/sessionTokens';
import type { Database } from '../database/createDatabase';
import { getProfile } from './profiles';

export function deleteAccount(database: Database, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { email } = await getProfile(transaction, userId);
    await saveDeletedAccountTokens(transaction, userId);
    // Codes are keyed by address. Every other table with user data cascades from `profiles`.
    await transaction.deleteFrom('sign_in_codes').where('email', '=', email).execute();
    await transaction.deleteFrom('profiles').where('id', '=', userId).execute();
  });
}
