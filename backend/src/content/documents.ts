import { gzipSync } from 'node:zlib';

import type { Catalog, PackManifest } from '@certame/contract';
import { sql } from 'kysely';

import type { Database } from '../database/createDatabase';
import { hashContent } from './chunks/encodeChunks';

/** `body` is null when the caller already has this `etag`. */
export type ConditionalDocument = { etag: string; body: Buffer | null };

/** Serializes and gzips a response once, at publication. */
export function buildDocument(value: Catalog | PackManifest): { etag: string; body: Buffer } {
  const body = JSON.stringify(value);
  return { etag: `"${hashContent(body)}"`, body: gzipSync(body) };
}

/** A substring test, because `If-None-Match` can be a list, and proxies add the `W/` prefix. */
function selectBodyIfChanged(knownEtags: string) {
  return sql<Buffer | null>`case when strpos(${knownEtags}, etag) = 0 then body end`.as('body');
}

export function readCatalog(database: Database, knownEtags = ''): Promise<ConditionalDocument> {
  return database
    .selectFrom('catalog')
    .select(['etag', selectBodyIfChanged(knownEtags)])
    .executeTakeFirstOrThrow();
}

export function readManifest(
  database: Database,
  subjectId: string,
  knownEtags = '',
): Promise<ConditionalDocument | undefined> {
  return database
    .selectFrom('packs')
    .select(['etag', selectBodyIfChanged(knownEtags)])
    .where('subject_id', '=', subjectId)
    .executeTakeFirst();
}
