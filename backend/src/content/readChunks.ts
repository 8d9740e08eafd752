import { MAX_CHUNK_BATCH_BYTES, type Chunk } from '@certame/contract';
import { sql } from 'kysely';

import { hasPremiumAccess } from '../billing/hasPremiumAccess';
import type { Database } from '../database/createDatabase';
import { HttpError } from '../http/httpError';

/** Null for an oversized batch, whose content PostgreSQL then never reads. */
const CONTENT_WITHIN_LIMIT = sql<string | null>`
  case when sum(size) over () <= ${MAX_CHUNK_BATCH_BYTES} then content end`.as('content');

/** Returns every requested chunk once, in the order of `hashes`, or refuses the whole batch. */
export async function readChunks(
  database: Database,
  userId: string,
  hashes: string[],
): Promise<Chunk[]> {
  const rows = await database
    .selectFrom('chunks')
    .select(['hash', 'is_premium', CONTENT_WITHIN_LIMIT])
    .where('hash', 'in', hashes)
    .execute();

  const chunks = [...new Set(hashes)].map((hash) => {
    const content = rows.find((row) => row.hash === hash)?.content;
    if (content === undefined) throw new HttpError('chunk_not_found', `Unknown chunk hash ${hash}`);
    if (content === null) {
      throw new HttpError(
        'chunk_batch_too_large',
        `The chunks exceed ${MAX_CHUNK_BATCH_BYTES} bytes`,
      );
    }
    return { hash, content };
  });

  const premiumRow = rows.find((row) => row.is_premium);
  if (premiumRow && !(await hasPremiumAccess(database, userId))) {
    throw new HttpError('premium_required', `Chunk ${premiumRow.hash} requires premium access`);
  }
  return chunks;
}
