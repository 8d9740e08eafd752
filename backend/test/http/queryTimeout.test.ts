import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { lockProfile } from '../../src/account/profiles';
import { createApiDatabase } from '../../src/database/createApiDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

const QUERY_TIMEOUT_MS = 1_500;

let api: TestServer;

beforeAll(async () => {
  api = await startTestServer();
});
afterAll(() => api.stopServer());

function addInstanceWithTimeout(databaseUrl: string) {
  const database = createApiDatabase(databaseUrl, QUERY_TIMEOUT_MS);
  onTestFinished(() => database.destroy());
  return api.addInstance({ database });
}

/** Starts a TCP proxy to the test database. A frozen connection stays open and gets no response. */
async function startDatabaseProxy() {
  const url = new URL(api.databaseUrl);
  const databaseAddress = { host: url.hostname, port: Number(url.port || 5432) };
  const databaseSockets: Socket[] = [];
  const proxy = createServer((clientSocket) => {
    const databaseSocket = connect(databaseAddress);
    databaseSockets.push(databaseSocket);
    pipeline(clientSocket, databaseSocket, clientSocket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  function freezeConnections(): void {
    for (const socket of databaseSockets) socket.unpipe();
  }

  return { url: url.href, freezeConnections };
}

async function addInstanceWithFrozenConnection() {
  const proxy = await startDatabaseProxy();
  const instance = addInstanceWithTimeout(proxy.url);
  await instance.inject('/health');
  proxy.freezeConnections();
  return instance;
}

it('answers 503 when a query waits for a lock past the timeout', async () => {
  const { userId, headers } = await api.signInUser();
  const instance = addInstanceWithTimeout(api.databaseUrl);

  const response = await api.database.transaction().execute(async (transaction) => {
    await lockProfile(transaction, userId);
    return instance.inject({ method: 'DELETE', url: '/account', headers });
  });

  expect(response.json().code).toBe('service_unavailable');
});

it('answers 503 when the database stops responding', async () => {
  const instance = await addInstanceWithFrozenConnection();

  const response = await instance.inject('/health');

  expect(response.json().code).toBe('service_unavailable');
});

it('replaces a connection that timed out', async () => {
  const instance = await addInstanceWithFrozenConnection();
  const getHealthStatus = async () => (await instance.inject('/health')).statusCode;

  await expect.poll(getHealthStatus, { timeout: 10 * QUERY_TIMEOUT_MS }).toBe(200);
});
