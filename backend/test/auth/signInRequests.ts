import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { sql } from 'kysely';

import type { Language } from '@certame/contract';

import type { Database } from '../../src/database/createDatabase';

export function requestCode(server: FastifyInstance, email: string, language?: Language) {
  return server.inject({ method: 'POST', url: '/auth/request-code', body: { email, language } });
}

export function verifyCode(server: FastifyInstance, email: string, code: string) {
  return server.inject({ method: 'POST', url: '/auth/verify', body: { email, code } });
}

/** Makes the address's codes older by `interval`, such as "61 seconds". */
export async function backdateCodes(
  database: Database,
  email: string,
  interval: string,
): Promise<void> {
  await database
    .updateTable('sign_in_codes')
    .set({ created_at: sql`created_at - ${interval}::interval` })
    .where('email', '=', email)
    .execute();
}

/** Counts responses by error code, and successful ones as `ok`. */
export function countOutcomes(responses: LightMyRequestResponse[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const response of responses) {
    const outcome = response.json<{ code?: string }>().code ?? 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
