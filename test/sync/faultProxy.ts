import { buffer } from 'node:stream/consumers';

import type { FastifyInstance, InjectOptions } from 'fastify';

import { startLoopbackServer } from '../server/startLoopbackServer';

export type RequestOutcome = 'delivered' | 'requestDropped' | 'responseDropped';

/** Starts a loopback server that forwards to `backend`, and calls `getOutcome` for each request. */
export function startFaultProxy(backend: FastifyInstance, getOutcome: () => RequestOutcome) {
  return startLoopbackServer(async (request, response) => {
    // Reading rejects when the client aborts its request.
    const body = await buffer(request).catch(() => null);
    const outcome = getOutcome();
    if (!body || outcome === 'requestDropped') return response.destroy();

    const { method, url, headers } = request;
    const result = await backend.inject({
      method: method as InjectOptions['method'],
      url,
      headers,
      body,
    });
    if (outcome === 'responseDropped') return response.destroy();
    response.writeHead(result.statusCode, result.headers).end(result.rawPayload);
  });
}
