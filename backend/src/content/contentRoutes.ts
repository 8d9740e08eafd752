import { constants as zlibConstants } from 'node:zlib';

import {
  CatalogSchema,
  ChunkBatchSchema,
  ChunkQuerySchema,
  IdParamsSchema,
  PackManifestSchema,
  SearchPageSchema,
  SearchQuerySchema,
} from '@certame/contract/schemas';
import type { FastifyReply } from 'fastify';
import { Type } from 'typebox';

import { HttpError } from '../http/httpError';
import type { RoutePlugin } from '../http/routePlugin';
import { readCatalog, readManifest, type ConditionalDocument } from './documents';
import { readChunks } from './readChunks';
import { searchQuestions } from './search/searchQuestions';

const NotModifiedSchema = Type.Null({ description: 'If-None-Match has the current ETag' });

/** A stored document is sent as it is, whatever its size, or inflated for a client without gzip. */
const DOCUMENT_COMPRESSION = { inflateIfDeflated: true, threshold: 0, syncThreshold: Infinity };

/**
 * Chunks are mostly the base64 of compressed data, which has no repeated strings. `Z_RLE` does not
 * search for any, and still saves the quarter that base64 adds.
 */
const CHUNK_COMPRESSION = {
  zlibOptions: { strategy: zlibConstants.Z_RLE, chunkSize: 65_536 },
  syncThreshold: 65_536,
};

function sendDocument(reply: FastifyReply, { etag, body }: ConditionalDocument): FastifyReply {
  reply.header('etag', etag).header('cache-control', 'private, no-cache');
  return body === null ? reply.status(304).send() : reply.type('application/json').send(body);
}

export const contentRoutes: RoutePlugin = (server, { database }) => {
  server.get(
    '/subjects',
    {
      compress: DOCUMENT_COMPRESSION,
      schema: {
        summary: 'List the subjects, with their versions and topics, and the boards',
        response: { 200: CatalogSchema, 304: NotModifiedSchema },
      },
    },
    async ({ headers }, reply) =>
      sendDocument(reply, await readCatalog(database, headers['if-none-match'])),
  );

  server.get(
    '/subjects/:id/pack',
    {
      compress: DOCUMENT_COMPRESSION,
      schema: {
        summary: "Get the manifest of a subject's chunks",
        params: IdParamsSchema,
        response: { 200: PackManifestSchema, 304: NotModifiedSchema },
      },
    },
    async ({ headers, params }, reply) => {
      const manifest = await readManifest(database, params.id, headers['if-none-match']);
      if (!manifest) throw new HttpError('subject_not_found', `Unknown subject id ${params.id}`);
      return sendDocument(reply, manifest);
    },
  );

  server.get(
    '/chunks',
    {
      compress: CHUNK_COMPRESSION,
      schema: {
        summary: 'Get a batch of chunks by their comma-separated hashes',
        querystring: ChunkQuerySchema,
        response: { 200: ChunkBatchSchema },
      },
    },
    async ({ query, userId }) => ({
      chunks: await readChunks(database, userId, query.hashes.split(',')),
    }),
  );

  server.get(
    '/questions/search',
    {
      schema: {
        summary: 'Search question stems by keyword, newest first',
        querystring: SearchQuerySchema,
        response: { 200: SearchPageSchema },
      },
    },
    ({ query }) => searchQuestions(database, query),
  );
};
