import type { ChunkReference } from '@certame/contract';
import { sql } from 'kysely';

import type { Database } from '../../database/createDatabase';
import type { EncodedChunk } from '../chunks/encodeChunks';

/** Lets a device finish the download of a manifest that has since been replaced. */
const UNREFERENCED_CHUNK_RETENTION_DAYS = 7;
/** Keeps one cleanup within the API's query timeout. */
const MAX_CHUNKS_PER_CLEANUP = 5_000;

export async function storeChunks(database: Database, chunks: EncodedChunk[]): Promise<void> {
  if (chunks.length === 0) return;
  await database
    .insertInto('chunks')
    .values(chunks.map(({ hash, content, size }) => ({ hash, content, size })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns one reference per distinct hash, ordered by hash. */
export async function readFigureReferences(
  database: Database,
  hashes: string[],
): Promise<ChunkReference[]> {
  if (hashes.length === 0) return [];
  const references = await database
    .selectFrom('chunks')
    .select(['hash', 'size'])
    .where('hash', '=', sql<string>`any(${hashes})`)
    .orderBy('hash')
    .execute();
  // The figures of a removed question expire, and the question can be restored without them.
  const storedHashes = new Set(references.map((reference) => reference.hash));
  const missingHash = hashes.find((hash) => !storedHashes.has(hash));
  if (missingHash) {
    throw new Error(
      `Figure ${missingHash} is no longer stored; import the column that contains it`,
    );
  }
  return references;
}

/** Records which chunks a subject's pack references, and updates their access and expiry. */
export async function replaceChunkReferences(
  database: Database,
  subjectId: string,
  chunks: { hash: string; isPremium: boolean }[],
): Promise<void> {
  const hashes = chunks.map((chunk) => chunk.hash);
  const premiumFlags = chunks.map((chunk) => chunk.isPremium);
  const references = sql`
    select * from unnest(${hashes}::text[], ${premiumFlags}::boolean[])
    as reference (hash, is_premium)`;
  const deleted = await sql<{ hash: string }>`
    delete from pack_chunks
    where subject_id = ${subjectId} and hash = any(array(
      select hash from (
        select hash, is_premium from pack_chunks where subject_id = ${subjectId}
        except ${references}
      ) as outdated
    ))
    returning hash`.execute(database);
  const inserted = await sql<{ hash: string }>`
    insert into pack_chunks (hash, is_premium, subject_id)
    select *, ${subjectId} from (${references}) as reference
    on conflict do nothing
    returning hash`.execute(database);

  // Several subjects can share a figure, so its state depends on all of their references.
  const affectedHashes = [...deleted.rows, ...inserted.rows].map((row) => row.hash);
  await sql`
    update chunks set (is_premium, unreferenced_at) = (
      select
        coalesce(bool_and(pack_chunks.is_premium), chunks.is_premium),
        case when count(*) = 0 then clock_timestamp() end
      from pack_chunks where pack_chunks.hash = chunks.hash
    )
    where hash = any(${affectedHashes})`.execute(database);
}

/** Deletes nothing while a publication locks `content_state`, since it can reuse an expired chunk. */
export async function deleteExpiredChunks(database: Database): Promise<void> {
  await sql`
    delete from chunks
    where hash = any(array(
      select hash from chunks
      where unreferenced_at < now() - make_interval(days => ${UNREFERENCED_CHUNK_RETENTION_DAYS})
        and exists (select from content_state for update skip locked)
      limit ${MAX_CHUNKS_PER_CLEANUP}
      for update
    ))`.execute(database);
}
