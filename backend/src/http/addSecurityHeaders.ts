import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Uses helmet directly, because @fastify/helmet builds the middleware again for every request. */
export function addSecurityHeaders(server: FastifyInstance): void {
  const setHeaders = helmet();
  server.addHook('onRequest', (request, reply, done) => {
    // The app cannot erase the phone's HTTP cache, so user data and premium chunks stay out of it.
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}
