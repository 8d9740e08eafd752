import { isUtf8 } from 'node:buffer';

import type { FastifyInstance } from 'fastify';

import { HttpError } from './httpError';

/** Replaces the default parsers, which accept plain text and replace invalid UTF-8 with U+FFFD. */
export function requireJsonBodies(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (isUtf8(body)) void parseJson(request, body.toString(), done);
      else done(new HttpError('invalid_request', 'body must be encoded in UTF-8'));
    },
  );
}
