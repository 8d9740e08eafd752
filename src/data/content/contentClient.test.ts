import { expect, it, onTestFinished } from 'vitest';

import { hashContent } from '../../../backend/src/content/chunks/encodeChunks';
import { nodeCrypto } from '../../../test/fakes/nodeCrypto';
import { startLoopbackServer } from '../../../test/server/startLoopbackServer';
import { createApi } from '../../lib/api/createApi';
import { createContentClient } from './contentClient';

const hash = hashContent('original');

async function createClientWithResponse(body: object) {
  const server = await startLoopbackServer((_request, response) =>
    response.end(JSON.stringify(body)),
  );
  onTestFinished(server.stopServer);
  const api = createApi({ baseUrl: server.url });
  return createContentClient(api.content, nodeCrypto, new AbortController().signal);
}

it('rejects a chunk whose content does not match its hash', async () => {
  const client = await createClientWithResponse({ chunks: [{ hash, content: 'corrupted' }] });

  await expect(client.fetchChunks([hash])).rejects.toMatchObject({ code: 'invalid_response' });
});

it('rejects a batch that lacks a requested chunk', async () => {
  const client = await createClientWithResponse({ chunks: [] });

  await expect(client.fetchChunks([hash])).rejects.toMatchObject({ code: 'invalid_response' });
});

it('rejects a JSON body that is not a catalog', async () => {
  const client = await createClientWithResponse({ loginUrl: '/portal' });

  await expect(client.fetchCatalog()).rejects.toMatchObject({ code: 'invalid_response' });
});
