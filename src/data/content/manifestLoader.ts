import { Mutex } from 'async-mutex';

import type { PackManifest, QuestionChunkReference } from '@certame/contract';

import { findQuestionChunk } from '../../domain/content/packChunks';
import type { Tagged } from '../../lib/api/httpClient';
import { getErrorCode, ignoreError } from '../../lib/appError';
import { findSubject, incrementRevision, type ContentContext } from './contentContext';
import { readInstalledManifest, type PinnedQuestion } from './contentRecords';

const MAX_CACHED_MANIFEST_COUNT = 20;

/** Provides the installed manifest of a downloaded subject, and a cached one for any other. */
export function createManifestLoader({ state, records, client }: ContentContext) {
  const requestBySubjectId = new Map<string, Promise<PackManifest>>();
  /** Manifests whose cache write is pending or has failed. */
  const unsavedManifests = new Map<string, Tagged<PackManifest>>();
  const cacheMutex = new Mutex();

  async function readCachedManifest(subjectId: string): Promise<Tagged<PackManifest> | null> {
    return unsavedManifests.get(subjectId) ?? records.cachedManifests.readDocument(subjectId);
  }

  async function evictManifest(subjectId: string): Promise<void> {
    unsavedManifests.delete(subjectId);
    await records.cachedManifests.removeDocument(subjectId);
    await records.cachedSubjectIds.updateValue((ids) => ids.filter((id) => id !== subjectId));
  }

  async function cacheManifest(subjectId: string, manifest: Tagged<PackManifest>): Promise<void> {
    const previousManifest = await readCachedManifest(subjectId);
    unsavedManifests.set(subjectId, manifest);
    if (previousManifest) incrementRevision(state);
    await records.cachedSubjectIds.updateValue((ids) => [...new Set([subjectId, ...ids])]);
    await records.cachedManifests.writeDocument(subjectId, manifest);
    unsavedManifests.delete(subjectId);
    const excessIds = records.cachedSubjectIds.state.getState().slice(MAX_CACHED_MANIFEST_COUNT);
    for (const excessId of excessIds) await evictManifest(excessId);
  }

  async function revalidateManifest(subjectId: string): Promise<PackManifest> {
    const storedManifest =
      (await readCachedManifest(subjectId)) ?? (await readInstalledManifest(records, subjectId));
    const manifest = await client.fetchManifest(subjectId, storedManifest);
    if (manifest !== storedManifest) {
      await cacheMutex.runExclusive(() => cacheManifest(subjectId, manifest)).catch(ignoreError);
    }
    return manifest.body;
  }

  /** Resolves to the server's current manifest. Concurrent calls share one request. */
  function fetchManifest(subjectId: string): Promise<PackManifest> {
    const request =
      requestBySubjectId.get(subjectId) ??
      revalidateManifest(subjectId).finally(() => requestBySubjectId.delete(subjectId));
    requestBySubjectId.set(subjectId, request);
    return request;
  }

  async function readManifest(subjectId: string): Promise<PackManifest | null> {
    const manifest =
      (await readInstalledManifest(records, subjectId)) ?? (await readCachedManifest(subjectId));
    return manifest?.body ?? null;
  }

  async function loadManifest(subjectId: string): Promise<PackManifest> {
    return (await readManifest(subjectId)) ?? fetchManifest(subjectId);
  }

  /** Resolves to the chunk that has replaced the pinned one in the stored manifest, if any. */
  async function findReplacementChunk(pin: PinnedQuestion): Promise<QuestionChunkReference | null> {
    const manifest = await readManifest(pin.subjectId);
    const chunk = manifest && findQuestionChunk(manifest, pin);
    return chunk && chunk.hash !== pin.hash ? chunk : null;
  }

  /** Refetches the manifests and retries once when the server has deleted a replaced chunk. */
  async function retryOnStaleManifest<Result>(
    subjectIds: string[],
    operation: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      if (getErrorCode(error) !== 'chunk_not_found') throw error;
      await Promise.all(subjectIds.map(fetchManifest));
      return operation();
    }
  }

  /** Replaces the cached manifests that the catalog shows to be outdated, so that no read has to. */
  async function refreshCachedManifests(): Promise<void> {
    for (const subjectId of records.cachedSubjectIds.state.getState()) {
      const subject = findSubject(state, subjectId);
      if (!subject || records.packs.state.getState()[subjectId]) {
        await cacheMutex.runExclusive(() => evictManifest(subjectId));
        if (!subject) incrementRevision(state);
      } else if ((await readManifest(subjectId))?.version !== subject.version) {
        await fetchManifest(subjectId);
      }
    }
  }

  return {
    findReplacementChunk,
    fetchManifest,
    loadManifest,
    retryOnStaleManifest,
    refreshCachedManifests,
  };
}

export type ManifestLoader = ReturnType<typeof createManifestLoader>;
