import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Starts an HTTP server on a free port of 127.0.0.1. */
export async function startLoopbackServer(listener: RequestListener) {
  // Closing an idle connection would race with a slow client's next request on it.
  const server = createServer({ keepAliveTimeout: 0 }, listener).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function stopServer(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stopServer };
}
