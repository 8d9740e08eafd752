import { createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import type { ChunkBatch } from '@certame/contract';
import { CatalogSchema, PackManifestSchema } from '@certame/contract/schemas';
import { Value } from 'typebox/value';
import { beforeEach, describe, expect, it } from 'vitest';

import { sumValues } from '../../src/content/collections';
import { publishTestGuide } from '../support/publishTestContent';
import { buildNumberedRows, setUpContentFixture } from './contentFixture';

const { getDatabase, getFirstTopic, getJson, importRows, listSubjects, sendGet } =
  setUpContentFixture();

beforeEach(async () => {
  await importRows(buildNumberedRows(26));
  await publishTestGuide(getDatabase(), ['## Teoria: Um\nLicitação é a regra.']);
});

async function listManifestChunks() {
  const { questionChunks, indexChunks, guide } = await getFirstTopic();
  const sectionChunks = guide?.sections.map((section) => section.chunk) ?? [];
  return [...questionChunks, ...indexChunks, ...sectionChunks].map(({ hash, size }) => ({
    hash,
    size,
  }));
}

function buildChunkUrl(chunks: { hash: string }[]): string {
  return `/chunks?hashes=${chunks.map((chunk) => chunk.hash).join(',')}`;
}

async function getGzippedJson(url: string): Promise<{ encoding: unknown; body: unknown }> {
  const { headers, rawPayload } = await sendGet(url, { 'accept-encoding': 'gzip' });
  return {
    encoding: headers['content-encoding'],
    body: JSON.parse(gunzipSync(rawPayload).toString()),
  };
}

describe.each([
  ['/subjects', CatalogSchema],
  ['/subjects/s1/pack', PackManifestSchema],
])('GET %s', (url, schema) => {
  async function getEtag(): Promise<string> {
    return String((await sendGet(url)).headers.etag);
  }

  it('conforms to the contract', async () => {
    expect(Value.Errors(schema, await getJson(url))).toEqual([]);
  });

  it('sends the same document to a client that accepts gzip', async () => {
    expect(await getGzippedJson(url)).toEqual({ encoding: 'gzip', body: await getJson(url) });
  });

  it('answers 304 without a body for the current ETag', async () => {
    const response = await sendGet(url, { 'if-none-match': await getEtag() });

    expect([response.statusCode, response.body]).toEqual([304, '']);
  });

  it('accepts an ETag that a proxy made weak', async () => {
    const response = await sendGet(url, { 'if-none-match': `W/${await getEtag()}` });

    expect(response.statusCode).toBe(304);
  });

  it('answers 200 for an ETag from before a correction', async () => {
    const etag = await getEtag();
    await importRows([{ question_id: 'q1', answer_key: 'C' }]);

    expect((await sendGet(url, { 'if-none-match': etag })).statusCode).toBe(200);
  });
});

it("reports the total size of a subject's chunks", async () => {
  const chunkSizes = (await listManifestChunks()).map((chunk) => chunk.size);

  expect(await listSubjects()).toMatchObject([{ sizeBytes: sumValues(chunkSizes) }]);
});

it('answers subject_not_found for the pack of an unknown subject', async () => {
  expect((await sendGet('/subjects/s9/pack')).json()).toMatchObject({ code: 'subject_not_found' });
});

describe('GET /chunks', () => {
  it('returns content with the hashes and sizes of the manifest, in request order', async () => {
    const manifestChunks = await listManifestChunks();

    const { chunks } = await getJson<ChunkBatch>(buildChunkUrl(manifestChunks));

    const measuredChunks = chunks.map(({ content }) => ({
      hash: createHash('sha256').update(content).digest('hex').slice(0, 20),
      size: Buffer.byteLength(content),
    }));
    expect(measuredChunks).toEqual(manifestChunks);
  });

  it('sends the same chunks to a client that accepts gzip', async () => {
    const url = buildChunkUrl(await listManifestChunks());

    expect(await getGzippedJson(url)).toEqual({ encoding: 'gzip', body: await getJson(url) });
  });

  it('returns a repeated hash once', async () => {
    const manifestChunks = await listManifestChunks();

    const { chunks } = await getJson<ChunkBatch>(
      buildChunkUrl([...manifestChunks, ...manifestChunks]),
    );

    expect(chunks).toHaveLength(4);
  });

  it('refuses a batch that has an unknown hash', async () => {
    const url = buildChunkUrl([...(await listManifestChunks()), { hash: '0'.repeat(20) }]);

    expect((await sendGet(url)).json()).toMatchObject({ code: 'chunk_not_found' });
  });

  it('refuses a batch of more than 600 kB', async () => {
    await getDatabase().updateTable('chunks').set({ size: 150_001 }).execute();

    const response = await sendGet(buildChunkUrl(await listManifestChunks()));

    expect(response.json()).toMatchObject({ code: 'chunk_batch_too_large' });
  });

  it('refuses a malformed hash', async () => {
    expect((await sendGet('/chunks?hashes=xyz')).json()).toMatchObject({ code: 'invalid_request' });
  });
});
