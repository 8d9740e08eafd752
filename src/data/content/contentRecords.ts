import type { Catalog, ChunkReference, PackManifest, QuestionReference } from '@certame/contract';

import { listHashes, listPackChunks } from '../../domain/content/packChunks';
import type { Tagged } from '../../lib/api/httpClient';
import type { ScopedStorage } from '../storage/scopedStorage';
import { openStoredValue } from '../storage/storedValue';
import type { InstalledPack } from './contentTypes';
import { createDocumentStore } from './documentStore';

export type PinnedQuestion = QuestionReference & { chunkNumber: number; hash: string };
export type PinSet = { ownerId: string; questions: PinnedQuestion[]; figureHashes: string[] };

/** Opens everything that the repository stores, apart from the chunks themselves. */
export async function openContentRecords(storage: ScopedStorage) {
  const [packs, pinSets, cachedChunks, cachedSubjectIds, isPremium] = await Promise.all([
    openStoredValue<Record<string, InstalledPack | null>>(storage, 'packs', {}),
    openStoredValue<PinSet[]>(storage, 'pinSets', []),
    openStoredValue<ChunkReference[]>(storage, 'cachedChunks', []),
    openStoredValue<string[]>(storage, 'cachedSubjectIds', []),
    openStoredValue(storage, 'isPremium', false),
  ]);
  const createManifestStore = (scopeName: string) =>
    createDocumentStore<Tagged<PackManifest>>(storage.createScope(scopeName));

  return {
    /** By subject id. Null marks a requested download that has never completed. */
    packs,
    /** Newest first. */
    pinSets,
    /** Most recently used first. */
    cachedChunks,
    /** The keys of `cachedManifests`, newest first. */
    cachedSubjectIds,
    /** True whenever a premium chunk may be stored. */
    isPremium,
    catalogs: createDocumentStore<Tagged<Catalog>>(storage),
    installedManifests: createManifestStore('installedManifests'),
    /** The targets of unfinished downloads, which keep their chunks for a resume. */
    pendingManifests: createManifestStore('pendingManifests'),
    cachedManifests: createManifestStore('cachedManifests'),
  };
}

export type ContentRecords = Awaited<ReturnType<typeof openContentRecords>>;

export async function readInstalledManifest(
  records: ContentRecords,
  subjectId: string,
): Promise<Tagged<PackManifest> | null> {
  if (!records.packs.state.getState()[subjectId]) return null;
  return records.installedManifests.readDocument(subjectId);
}

export function listPinnedHashes(pinSet: PinSet): string[] {
  return [...new Set(listHashes(pinSet.questions)), ...pinSet.figureHashes];
}

/** Lists the garbage collection roots: the chunks of downloads, pins and the cache. */
export async function listReferencedHashes(
  records: ContentRecords,
  isPremium: boolean,
): Promise<string[]> {
  const manifests = await Promise.all(
    Object.keys(records.packs.state.getState()).flatMap((subjectId) => [
      records.installedManifests.readDocument(subjectId),
      records.pendingManifests.readDocument(subjectId),
    ]),
  );
  const packChunks = manifests.flatMap((manifest) =>
    manifest ? listPackChunks(manifest.body, isPremium) : [],
  );
  const pinnedHashes = records.pinSets.state.getState().flatMap(listPinnedHashes);
  return [
    ...listHashes(packChunks),
    ...pinnedHashes,
    ...listHashes(records.cachedChunks.state.getState()),
  ];
}
