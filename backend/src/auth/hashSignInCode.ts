import { createHmac } from 'node:crypto';

/** Keyed, because a plain hash of six digits is reversed by trying all of them. */
export function hashSignInCode(authSecret: string, email: string, code: string): Buffer {
  return createHmac('sha256', authSecret).update(`${email}:${code}`).digest();
}
