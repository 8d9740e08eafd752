import { afterAll, beforeAll, expect, it } from 'vitest';

import { putNote } from '../progress/progressRequests';
import { insertQuestions } from '../progress/questionFixtures';
import { startTestServer, type TestServer } from '../support/testServer';

let api: TestServer;

beforeAll(async () => {
  api = await startTestServer();
  await insertQuestions(api.database, 1);
});
afterAll(() => api.stopServer());

it.each(['/health', '/profile', '/unknown'])(
  'applies a header hook that its caller adds to GET %s',
  async (url) => {
    const instance = api.addInstance();
    instance.addHook('onRequest', async (_request, reply) => {
      reply.header('access-control-allow-origin', '*');
    });

    const response = await instance.inject(url);

    expect(response.headers['access-control-allow-origin']).toBe('*');
  },
);

it('sends security headers', async () => {
  const response = await api.server.inject('/health');

  expect(response.headers['x-content-type-options']).toBe('nosniff');
});

it("keeps a user's records out of HTTP caches", async () => {
  const user = await api.signInUser();

  const response = await user.sendRequest('GET', '/sync');

  expect(response.headers['cache-control']).toBe('no-store');
});

it('compresses a large response', async () => {
  const user = await api.signInUser();
  await putNote(user, { text: 'a'.repeat(2_000) });

  const response = await api.server.inject({
    url: '/sync',
    headers: { ...user.headers, 'accept-encoding': 'gzip' },
  });

  expect(response.headers['content-encoding']).toBe('gzip');
});

it('serves an empty catalog before the first publication', async () => {
  const user = await api.signInUser();

  const response = await user.sendRequest('GET', '/subjects');

  expect(response.json()).toEqual({ subjects: [], boards: [] });
});

it('hides the message of an unexpected error', async () => {
  const instance = api.addInstance();
  instance.get('/failure', () => Promise.reject(new Error('Internal detail')));

  const response = await instance.inject('/failure');

  expect(response.json()).toEqual({ code: 'internal_error', message: 'Internal server error' });
});
