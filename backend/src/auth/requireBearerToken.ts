import type { FastifyInstance, FastifyRequest } from 'fastify';

import { buildDeletedAccountError } from '../account/profiles';
import type { Database } from '../database/createDatabase';
import { HttpError } from '../http/httpError';
import { createTokenAuthenticator, isDeletedAccountToken } from './sessionTokens';

export function readBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new HttpError('unauthorized', 'Authorization header must be "Bearer <token>"');
  return token;
}

/** Protects every route of `scope`, and sets `request.userId` for its handlers. */
export function requireBearerToken(scope: FastifyInstance, database: Database): void {
  const authenticateToken = createTokenAuthenticator(database);
  scope.decorateRequest('userId', '');

  // preParsing runs before the body is read but after every onRequest hook, so a 401 carries the
  // headers of plugins that are registered later.
  scope.addHook('preParsing', async (request) => {
    const token = readBearerToken(request);
    const userId = await authenticateToken(token);
    if (!userId) {
      if (await isDeletedAccountToken(database, token)) throw buildDeletedAccountError();
      throw new HttpError('unauthorized', 'The bearer token is unknown, revoked or expired');
    }
    request.userId = userId;
  });

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
}
