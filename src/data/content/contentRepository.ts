import { createStore } from 'zustand/vanilla';

import type { Api } from '../../lib/api/createApi';
import type { DataServices } from '../../lib/services/dataServices';
import { createClosableStorage } from '../storage/closableStorage';
import { createScopedStorage } from '../storage/scopedStorage';
import { openCatalog } from './catalog';
import { createChunkCache } from './chunkCache';
import { createChunkStore } from './chunkStore';
import { createContentClient } from './contentClient';
import type { ContentContext } from './contentContext';
import { listReferencedHashes, openContentRecords } from './contentRecords';
import type { ContentRepository, ContentState } from './contentTypes';
import { createDownloadManager } from './downloadManager';
import { createGuideLoader } from './guideLoader';
import { createIndexLoader } from './indexLoader';
import { createManifestLoader } from './manifestLoader';
import { createPremiumContent } from './premiumContent';
import { createQuestionLoader } from './questionLoader';
import { createQuestionPins } from './questionPins';

type ContentDependencies = Pick<DataServices, 'storage' | 'crypto' | 'clock'> & {
  api: Pick<Api, 'content'>;
};

async function openContext(
  dependencies: ContentDependencies,
  closeSignal: AbortSignal,
): Promise<ContentContext> {
  const storage = createScopedStorage(dependencies.storage, 'content');
  const records = await openContentRecords(storage);
  const premiumAccess = createStore(() => records.isPremium.state.getState());
  return {
    state: createStore<ContentState>(() => ({ catalog: null, downloads: {}, revision: 0 })),
    premiumAccess,
    storage,
    records,
    chunkStore: createChunkStore(storage.createScope('chunks'), () =>
      listReferencedHashes(records, premiumAccess.getState()),
    ),
    client: createContentClient(dependencies.api.content, dependencies.crypto, closeSignal),
    clock: dependencies.clock,
  };
}

/** Opens the content that all users of the device share. It reads local storage only. */
export async function openContentRepository(
  dependencies: ContentDependencies,
): Promise<ContentRepository> {
  const closeController = new AbortController();
  const storage = createClosableStorage(dependencies.storage);
  const context = await openContext({ ...dependencies, storage }, closeController.signal);

  const { updateCatalog } = await openCatalog(context);
  const downloadManager = createDownloadManager(context);
  const chunkCache = createChunkCache(context);
  const manifestLoader = createManifestLoader(context);
  const indexLoader = createIndexLoader(context, manifestLoader, chunkCache);
  const questionLoader = createQuestionLoader(context, manifestLoader, indexLoader, chunkCache);
  const guideLoader = createGuideLoader(context, manifestLoader, chunkCache);
  const questionPins = createQuestionPins(context, manifestLoader, indexLoader, chunkCache);
  const { setPremiumAccess } = createPremiumContent(context, downloadManager, chunkCache);
  const { refreshCachedManifests, retryOnStaleManifest } = manifestLoader;

  return {
    state: context.state,
    async refreshCatalog() {
      await updateCatalog();
      await refreshCachedManifests();
    },
    async syncContent() {
      await updateCatalog();
      const tasks = [
        ...downloadManager.syncDownloads(),
        refreshCachedManifests().then(questionPins.fetchCorrections),
      ];
      // Every task ends before the first failure is reported.
      await Promise.allSettled(tasks);
      await Promise.all(tasks);
    },
    startDownload: downloadManager.startDownload,
    cancelDownload: downloadManager.cancelDownload,
    removeDownload: downloadManager.removeDownload,
    setPremiumAccess,
    loadIndex: (subjectId, topicIds) =>
      retryOnStaleManifest([subjectId], () => indexLoader.loadIndex(subjectId, topicIds)),
    loadQuestion: (reference) =>
      retryOnStaleManifest([reference.subjectId], () => questionLoader.loadQuestion(reference)),
    loadFigure: questionLoader.loadFigure,
    loadGuideOutline: guideLoader.loadGuideOutline,
    loadGuideSection: (subjectId, topicId, sectionOrder) =>
      retryOnStaleManifest([subjectId], () =>
        guideLoader.loadGuideSection(subjectId, topicId, sectionOrder),
      ),
    searchQuestions: dependencies.api.content.searchQuestions,
    pinQuestions: (ownerId, references) =>
      retryOnStaleManifest(
        references.map((reference) => reference.subjectId),
        () => questionPins.pinQuestions(ownerId, references),
      ),
    unpinQuestions: questionPins.unpinQuestions,
    async closeRepository() {
      closeController.abort();
      downloadManager.abortDownloads();
      await storage.closeStorage();
    },
  };
}
