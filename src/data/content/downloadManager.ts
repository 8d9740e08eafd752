import { getErrorCode, ignoreError } from '../../lib/appError';
import { findSubject, type ContentContext } from './contentContext';
import { createDownloadState } from './downloadState';
import { createPackInstaller } from './packInstaller';
import { createTaskQueues } from './taskQueues';

/** Orders the download operations of each subject and reports their outcome in `state`. */
export function createDownloadManager(context: ContentContext) {
  const { state, premiumAccess } = context;
  const installer = createPackInstaller(context);
  const { setStatus, clearStatus } = createDownloadState(context);
  const { enqueueTask, abortTasks, abortAllTasks } = createTaskQueues();

  async function downloadSubject(subjectId: string, signal: AbortSignal): Promise<void> {
    const totalBytes = findSubject(state, subjectId)?.sizeBytes ?? 0;
    setStatus(subjectId, { progress: { storedBytes: 0, totalBytes } });
    try {
      await installer.registerDownload(subjectId);
      if (signal.aborted) return clearStatus(subjectId);
      await installer.installPack(subjectId, {
        signal,
        onProgress: (progress) => setStatus(subjectId, { progress }),
      });
      clearStatus(subjectId);
    } catch (error) {
      if (signal.aborted) return clearStatus(subjectId);
      const errorCode = getErrorCode(error);
      if (errorCode === 'storage_full')
        await installer.revertDownload(subjectId).catch(ignoreError);
      setStatus(subjectId, { errorCode });
      throw error;
    }
  }

  async function startDownload(subjectId: string): Promise<void> {
    await enqueueTask(subjectId, (signal) => downloadSubject(subjectId, signal)).catch(ignoreError);
  }

  /** Aborts the subject's download, and runs `changePack` once it has stopped. */
  function interruptDownload(
    subjectId: string,
    changePack: (subjectId: string) => Promise<void>,
  ): Promise<void> {
    abortTasks(subjectId);
    return enqueueTask(subjectId, async () => {
      await changePack(subjectId);
      clearStatus(subjectId);
    });
  }

  async function syncSubject(subjectId: string, signal: AbortSignal): Promise<void> {
    const pack = installer.getPack(subjectId);
    if (pack === undefined) return;
    const subject = findSubject(state, subjectId);
    const isCurrent =
      pack?.version === subject?.version && pack?.hasPremiumChunks === premiumAccess.getState();
    if (subject && !isCurrent) return downloadSubject(subjectId, signal);
    await (subject ? installer.updateSyncTime(subjectId) : installer.removePack(subjectId));
    clearStatus(subjectId);
  }

  /** Starts one task per download that brings it to the catalog's version. */
  function syncDownloads(): Promise<void>[] {
    return Object.keys(state.getState().downloads).map((subjectId) =>
      enqueueTask(subjectId, (signal) => syncSubject(subjectId, signal)),
    );
  }

  function resumeDownload(subjectId: string): Promise<void> {
    return enqueueTask(subjectId, async (signal) => {
      if (installer.getPack(subjectId) !== undefined) await downloadSubject(subjectId, signal);
    });
  }

  /** Marks every pack as free, and restarts running downloads without their premium chunks. */
  async function downgradePacks(): Promise<void> {
    await Promise.all(
      Object.entries(state.getState().downloads).map(([subjectId, { progress }]) => {
        const downgrade = interruptDownload(subjectId, installer.markPackFree);
        if (progress) resumeDownload(subjectId).catch(ignoreError);
        return downgrade;
      }),
    );
  }

  return {
    startDownload,
    cancelDownload: (subjectId: string) => interruptDownload(subjectId, installer.revertDownload),
    removeDownload: (subjectId: string) => interruptDownload(subjectId, installer.removePack),
    syncDownloads,
    downgradePacks,
    abortDownloads: abortAllTasks,
  };
}

export type DownloadManager = ReturnType<typeof createDownloadManager>;
