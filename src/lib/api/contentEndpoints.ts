import type { Catalog, ChunkBatch, PackManifest, SearchPage, SearchQuery } from '@certame/contract';

import type { HttpClient } from './httpClient';

export function createContentEndpoints({ sendRequest, getIfChanged }: HttpClient) {
  return {
    getCatalog: (etag?: string) => getIfChanged<Catalog>('/subjects', etag),
    getManifest: (subjectId: string, etag?: string) =>
      getIfChanged<PackManifest>(`/subjects/${subjectId}/pack`, etag),
    getChunks: (hashes: string[], signal?: AbortSignal) =>
      sendRequest<ChunkBatch>({ url: '/chunks', params: { hashes: hashes.join(',') }, signal }),
    searchQuestions: (params: SearchQuery, signal?: AbortSignal) =>
      sendRequest<SearchPage>({ url: '/questions/search', params, signal }),
  };
}
