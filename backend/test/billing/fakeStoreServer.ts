import { text } from 'node:stream/consumers';

import { startLoopbackServer } from '../../../test/server/startLoopbackServer';

/** A string `body` is sent as it is; `hang` never responds. */
export type FakeStoreResponse = { status: number; body?: object | string } | 'hang';

type StoreRequest = { method?: string; path?: string; bearerToken: string; body: string };

/** Starts a loopback server that records requests and responds by their HTTP method. */
export async function startFakeStoreServer() {
  const requests: StoreRequest[] = [];
  const responses: Record<string, FakeStoreResponse> = {};

  const server = await startLoopbackServer(async (message, serverResponse) => {
    const { method = '', url: path, headers } = message;
    const bearerToken = headers.authorization?.replace('Bearer ', '') ?? '';
    requests.push({ method, path, bearerToken, body: await text(message) });
    const response = responses[method] ?? { status: 500 };
    if (response === 'hang') return;
    const { status, body } = response;
    serverResponse.writeHead(status).end(typeof body === 'object' ? JSON.stringify(body) : body);
  });

  return { ...server, requests, responses };
}

export type FakeStoreServer = Awaited<ReturnType<typeof startFakeStoreServer>>;
