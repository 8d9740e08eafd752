import { randomInt } from 'node:crypto';

import {
  RESEND_COOLDOWN_SECONDS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@certame/contract';

import type { Clock } from '../../src/lib/services/dataServices';
import { RouteError } from './routing';

const MAX_TRIES_PER_CODE = 5;

type SentCode = { email: string; code: string; sentAt: Date; remainingTryCount: number };

export function createMemorySignInCodes(clock: Clock) {
  const sentCodes: SentCode[] = [];

  function listSentCodes(email: string): SentCode[] {
    return sentCodes.filter((sentCode) => sentCode.email === email);
  }

  function findUsableCode(email: string, maxAgeSeconds: number): SentCode | undefined {
    const lastCode = listSentCodes(email).at(-1);
    if (!lastCode || lastCode.remainingTryCount === 0) return undefined;
    const ageSeconds = (clock.getNow().getTime() - lastCode.sentAt.getTime()) / 1000;
    return ageSeconds < maxAgeSeconds ? lastCode : undefined;
  }

  function sendCode(email: string): void {
    if (findUsableCode(email, RESEND_COOLDOWN_SECONDS)) {
      throw new RouteError(
        'resend_cooldown',
        `A code was sent to ${email} less than ${RESEND_COOLDOWN_SECONDS} s ago`,
      );
    }
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    sentCodes.push({ email, code, sentAt: clock.getNow(), remainingTryCount: MAX_TRIES_PER_CODE });
  }

  function consumeCode(email: string, code: string): void {
    const sentCode = findUsableCode(email, SIGN_IN_CODE_TTL_MINUTES * 60);
    if (!sentCode) throw new RouteError('code_expired', `No usable code for ${email}`);
    sentCode.remainingTryCount -= 1;
    if (sentCode.code !== code) throw new RouteError('invalid_code', `Incorrect code for ${email}`);
    sentCode.remainingTryCount = 0;
  }

  function getLastCode(email: string): string {
    const lastCode = listSentCodes(email).at(-1);
    if (!lastCode) throw new Error(`No code was sent to ${email}`);
    return lastCode.code;
  }

  return {
    sendCode,
    consumeCode,
    getLastCode,
    countSentEmails: (email: string) => listSentCodes(email).length,
  };
}
