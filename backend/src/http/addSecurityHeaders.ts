import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Uses helmet directly, because @fastify/helmet builds the middleware again for every request. */
export function addSecurityHeaders(server: FastifyInstance): void {
  const setHeaders = helmet();
  server.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}
