import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTokenAuthenticator } from '../../src/auth/sessionTokens';
import { startTestServer, type TestServer } from '../support/testServer';

let api: TestServer;

beforeAll(async () => {
  api = await startTestServer();
});
afterAll(() => api.stopServer());

it('resolves each token of a shared lookup to its own user', async () => {
  const firstUser = await api.signInUser();
  const secondUser = await api.signInUser();
  const tokens = [secondUser.token, 'unknown', firstUser.token, secondUser.token];

  const userIds = await Promise.all(tokens.map(createTokenAuthenticator(api.database)));

  expect(userIds).toEqual([secondUser.userId, null, firstUser.userId, secondUser.userId]);
});
