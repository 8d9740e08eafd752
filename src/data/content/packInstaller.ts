import type { ChunkReference, PackManifest } from '@certame/contract';

import {
  excludeHashes,
  listHashes,
  listPackChunks,
  sumChunkBytes,
} from '../../domain/content/packChunks';
import { getErrorCode } from '../../lib/appError';
import { createChunkDownloader } from './chunkDownloader';
import { incrementRevision, type ContentContext } from './contentContext';
import { readInstalledManifest } from './contentRecords';
import type { DownloadProgress, InstalledPack } from './contentTypes';

type InstallOptions = { signal: AbortSignal; onProgress: (progress: DownloadProgress) => void };

function describePack(
  manifest: PackManifest,
  hasPremiumChunks: boolean,
  syncedAt: string,
): InstalledPack {
  return {
    version: manifest.version,
    sizeBytes: sumChunkBytes(listPackChunks(manifest, hasPremiumChunks)),
    questionCount: manifest.topics.reduce((total, topic) => total + topic.questionCount, 0),
    syncedAt,
    hasPremiumChunks,
  };
}

/** Changes the stored packs. The caller runs at most one operation per subject at a time. */
export function createPackInstaller(context: ContentContext) {
  const { state, premiumAccess, records, chunkStore, client, clock } = context;
  const { downloadChunks } = createChunkDownloader(context);

  const getPack = (subjectId: string) => records.packs.state.getState()[subjectId];

  function savePack(subjectId: string, pack: InstalledPack | null): Promise<void> {
    return records.packs.updateValue((packs) => ({ ...packs, [subjectId]: pack }));
  }

  /** Stores the request, so that a content sync resumes the download after a restart. */
  async function registerDownload(subjectId: string): Promise<void> {
    if (getPack(subjectId) === undefined) await savePack(subjectId, null);
  }

  async function downloadMissingChunks(
    chunks: ChunkReference[],
    { signal, onProgress }: InstallOptions,
  ): Promise<void> {
    const missingChunks = excludeHashes(chunks, await chunkStore.listStoredHashes());
    const totalBytes = sumChunkBytes(chunks);
    let storedBytes = totalBytes - sumChunkBytes(missingChunks);
    onProgress({ storedBytes, totalBytes });
    await downloadChunks(missingChunks, signal, (batchBytes) => {
      storedBytes += batchBytes;
      onProgress({ storedBytes, totalBytes });
    });
  }

  async function installLatestVersion(
    subjectId: string,
    isPremium: boolean,
    options: InstallOptions,
  ): Promise<void> {
    const storedManifest =
      (await records.pendingManifests.readDocument(subjectId)) ??
      (await readInstalledManifest(records, subjectId));
    const manifest = await client.fetchManifest(subjectId, storedManifest, options.signal);
    const chunks = listPackChunks(manifest.body, isPremium);
    await chunkStore.retainChunks(listHashes(chunks), async () => {
      await records.pendingManifests.writeDocument(subjectId, manifest);
      await downloadMissingChunks(chunks, options);
      // Readers use the previous version until this write.
      await records.installedManifests.writeDocument(subjectId, manifest);
      await savePack(
        subjectId,
        describePack(manifest.body, isPremium, clock.getNow().toISOString()),
      );
    });
    incrementRevision(state);
    await discardPendingChunks(subjectId);
  }

  async function installPack(subjectId: string, options: InstallOptions): Promise<void> {
    const isPremium = premiumAccess.getState();
    try {
      await installLatestVersion(subjectId, isPremium, options);
    } catch (error) {
      const errorCode = getErrorCode(error);
      // The subscription can end on the server before the device learns of it.
      if (errorCode === 'premium_required') return installLatestVersion(subjectId, false, options);
      if (errorCode === 'chunk_not_found')
        return installLatestVersion(subjectId, isPremium, options);
      throw error;
    }
  }

  async function discardPendingChunks(subjectId: string): Promise<void> {
    await records.pendingManifests.removeDocument(subjectId);
    await chunkStore.collectGarbage();
  }

  async function removePack(subjectId: string): Promise<void> {
    // The record is deleted first, so an interrupted removal never leaves a pack that lacks chunks.
    await records.packs.updateValue(({ [subjectId]: removedPack, ...otherPacks }) => otherPacks);
    await records.installedManifests.removeDocument(subjectId);
    incrementRevision(state);
    await discardPendingChunks(subjectId);
  }

  /** Deletes what an unfinished download has stored, and keeps the installed version if any. */
  function revertDownload(subjectId: string): Promise<void> {
    return getPack(subjectId) ? discardPendingChunks(subjectId) : removePack(subjectId);
  }

  async function updateSyncTime(subjectId: string): Promise<void> {
    const pack = getPack(subjectId);
    if (pack) await savePack(subjectId, { ...pack, syncedAt: clock.getNow().toISOString() });
  }

  async function markPackFree(subjectId: string): Promise<void> {
    const pack = getPack(subjectId);
    const manifest = await readInstalledManifest(records, subjectId);
    if (pack && manifest)
      await savePack(subjectId, describePack(manifest.body, false, pack.syncedAt));
  }

  return {
    getPack,
    registerDownload,
    installPack,
    revertDownload,
    removePack,
    updateSyncTime,
    markPackFree,
  };
}
