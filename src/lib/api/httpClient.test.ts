import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startMemoryServer } from '../../../test/server/startMemoryServer';
import { createHttpClient } from './httpClient';

async function startWithClient() {
  const server = await startMemoryServer();
  onTestFinished(server.stopServer);
  const abortController = new AbortController();
  const onUnauthorized = vi.fn();
  const client = createHttpClient({
    baseUrl: server.url,
    signal: abortController.signal,
    onUnauthorized,
  });
  return { server, client, abortController, onUnauthorized };
}

describe('the HTTP client', () => {
  it("rejects with the code and status of the API's error", async () => {
    const { server, client } = await startWithClient();
    server.injectFault({ type: 'apiError', code: 'rate_limited' });

    await expect(client.sendRequest({ url: '/health' })).rejects.toMatchObject({
      code: 'rate_limited',
      status: 429,
    });
  });

  it("rejects a captive portal's 200 page", async () => {
    const { server, client } = await startWithClient();
    server.injectFault({ type: 'captivePortal' });

    await expect(client.sendRequest({ url: '/health' })).rejects.toMatchObject({
      code: 'invalid_response',
    });
  });

  it("calls onUnauthorized for the API's 401", async () => {
    const { client, onUnauthorized } = await startWithClient();

    await expect(client.sendRequest({ url: '/profile' })).rejects.toThrow();

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('sends no request once it is aborted', async () => {
    const { server, client, abortController } = await startWithClient();
    abortController.abort();

    const request = client.sendRequest({ url: '/health', signal: new AbortController().signal });

    await expect(request).rejects.toThrow();
    expect(server.requestLog).toEqual([]);
  });

  it('discards a response that arrives after it is aborted', async () => {
    const { server, client, abortController } = await startWithClient();
    const fault = server.injectFault({ type: 'holdResponse' });
    const request = client.sendRequest({ url: '/health', signal: new AbortController().signal });
    await fault.waitForRequest();

    abortController.abort();
    fault.removeFault();

    await expect(request).rejects.toMatchObject({ code: 'request_cancelled' });
  });
});
