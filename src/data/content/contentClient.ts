import { CHUNK_HASH_LENGTH, type Catalog, type Chunk, type PackManifest } from '@certame/contract';

import type { Api } from '../../lib/api/createApi';
import type { Tagged } from '../../lib/api/httpClient';
import { AppError } from '../../lib/appError';
import type { CryptoService } from '../../lib/services/dataServices';
import { rejectOnAbort } from './rejectOnAbort';

function assertArray(value: unknown, fieldName: string): void {
  if (!Array.isArray(value)) {
    throw new AppError('invalid_response', `Response field ${fieldName} is not an array`);
  }
}

/** The content routes, with every response verified before anything stores it. */
export function createContentClient(
  api: Api['content'],
  crypto: CryptoService,
  closeSignal: AbortSignal,
) {
  /** Resolves to null when the catalog still matches `etag`. */
  async function fetchCatalog(etag?: string): Promise<Tagged<Catalog> | null> {
    const catalog = await rejectOnAbort(api.getCatalog(etag), closeSignal);
    if (catalog) assertArray(catalog.body.subjects, 'subjects');
    return catalog;
  }

  /** Resolves to `storedManifest` itself when it is still current. */
  async function fetchManifest(
    subjectId: string,
    storedManifest: Tagged<PackManifest> | null,
    signal = closeSignal,
  ): Promise<Tagged<PackManifest>> {
    const request = api.getManifest(subjectId, storedManifest?.etag);
    const manifest = (await rejectOnAbort(request, signal)) ?? storedManifest;
    if (!manifest) {
      throw new AppError('invalid_response', `Status 304 without an ETag for subject ${subjectId}`);
    }
    assertArray(manifest.body.topics, 'topics');
    return manifest;
  }

  async function verifyChunk(expectedHash: string, content = ''): Promise<Chunk> {
    const hash = (await crypto.computeSha256(content)).slice(0, CHUNK_HASH_LENGTH);
    if (hash !== expectedHash) {
      throw new AppError('invalid_response', `Content of chunk ${expectedHash} has hash ${hash}`);
    }
    return { hash, content };
  }

  async function fetchChunks(hashes: string[], signal = closeSignal): Promise<Chunk[]> {
    const { chunks } = await api.getChunks(hashes, signal);
    assertArray(chunks, 'chunks');
    const contentByHash = new Map(chunks.map((chunk) => [chunk.hash, chunk.content]));
    return Promise.all(hashes.map((hash) => verifyChunk(hash, contentByHash.get(hash))));
  }

  return { fetchCatalog, fetchManifest, fetchChunks };
}

export type ContentClient = ReturnType<typeof createContentClient>;
