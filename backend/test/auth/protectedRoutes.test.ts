import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer, type TestServer } from '../support/testServer';
import { backdateTokens } from './backdateTokens';

const PUBLIC_URL_PATTERN = /^\/(health|auth\/request-code|auth\/verify|legal\/.+)$/;

let api: TestServer;
const protectedRoutes: { method: InjectOptions['method']; url: string }[] = [];

beforeAll(async () => {
  api = await startTestServer();
  const instance = api.addInstance();
  instance.addHook('onRoute', ({ method, url }) => {
    if (PUBLIC_URL_PATTERN.test(url)) return;
    protectedRoutes.push({ method: method as InjectOptions['method'], url });
  });
  await instance.ready();
});
afterAll(() => api.stopServer());

async function listRoutesWithout401(headers: InjectOptions['headers']): Promise<string[]> {
  const routeNames = [];
  for (const { method, url } of protectedRoutes) {
    const response = await api.server.inject({ method, url: url.replaceAll(':', ''), headers });
    if (response.statusCode !== 401) routeNames.push(`${method} ${url}`);
  }
  return routeNames;
}

it('enumerates the routes of every area', () => {
  expect(protectedRoutes.map((route) => route.url)).toEqual(
    expect.arrayContaining(['/auth/sign-out', '/profile', '/chunks', '/sync', '/entitlement']),
  );
});

it('refuses a missing token on every protected route', async () => {
  expect(await listRoutesWithout401({})).toEqual([]);
});

it.each(['Bearer unknown', 'Bearer ', 'Basic YW5hOmFuYQ=='])(
  'refuses the header %j on every protected route',
  async (authorization) => {
    expect(await listRoutesWithout401({ authorization })).toEqual([]);
  },
);

it('refuses a token idle for 90 days on every protected route', async () => {
  const user = await api.signInUser();
  await backdateTokens(api.database, user.userId, '90 days');

  expect(await listRoutesWithout401(user.headers)).toEqual([]);
});

it('refuses a revoked token on every protected route', async () => {
  const user = await api.signInUser();
  await user.sendRequest('POST', '/auth/sign-out', {});

  expect(await listRoutesWithout401(user.headers)).toEqual([]);
});
