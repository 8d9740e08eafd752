import { expect } from 'vitest';

import { createHttpClient } from '../../src/lib/api/httpClient';
import { describeContract } from './describeContract';

describeContract('HTTP', (it) => {
  it('serves the health check without a token', async ({ server }) => {
    const { sendRequest } = createHttpClient({ baseUrl: server.url });

    expect(await sendRequest({ url: '/health' })).toEqual({});
  });

  it("serves the operator's contact without a token", async ({ anonymousApi }) => {
    expect(await anonymousApi.account.getOperatorContact()).toEqual({
      name: expect.any(String),
      email: 'contato@example.com',
    });
  });

  it.for([
    ['POST', '/auth/sign-out'],
    ['GET', '/profile'],
    ['PUT', '/profile'],
    ['DELETE', '/account'],
    ['GET', '/subjects'],
    ['GET', '/subjects/portugues/pack'],
    ['GET', '/chunks'],
    ['GET', '/questions/search'],
    ['POST', '/attempts/batch'],
    ['PUT', '/notes/note-1'],
    ['PUT', '/mock-exams/exam-1'],
    ['POST', '/reports'],
    ['GET', '/sync'],
    ['GET', '/entitlement'],
    ['POST', '/entitlement/receipts'],
  ])('refuses %s %s without a token', async ([method, url], { server }) => {
    const request = createHttpClient({ baseUrl: server.url }).sendRequest({ method, url });

    await expect(request).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
  });

  it('refuses an unknown route', async ({ server }) => {
    const request = createHttpClient({ baseUrl: server.url }).sendRequest({ url: '/unknown' });

    await expect(request).rejects.toMatchObject({ status: 404, code: 'route_not_found' });
  });

  it('refuses a body over 1 MB', async ({ anonymousApi }) => {
    const request = anonymousApi.account.requestCode({ email: 'a'.repeat(1_000_000) });

    await expect(request).rejects.toMatchObject({ status: 413, code: 'payload_too_large' });
  });
});
