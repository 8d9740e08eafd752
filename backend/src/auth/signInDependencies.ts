import type { Database } from '../database/createDatabase';
import type { Mailer } from './mailer';

export type SignInDependencies = {
  database: Database;
  mailer: Mailer;
  /** The HMAC key of stored codes. All instances on one database need the same value. */
  authSecret: string;
  generateSignInCode: (email: string) => string;
};
