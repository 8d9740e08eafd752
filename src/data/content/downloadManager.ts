import { getBackoffDelayMs } from '../../domain/backoff';
import { getErrorCode, ignoreError, isConnectionError } from '../../lib/appError';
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
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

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

  /** A weak signal drops requests with no network event, so no sync would resume the download. */
  function scheduleRetry(subjectId: string, failureCount: number, signal: AbortSignal): void {
    function retryDownload(): void {
      // A sync or the user may have resumed it during the delay.
      const hasError = Boolean(state.getState().downloads[subjectId]?.errorCode);
      if (hasError) void downloadWithRetries(subjectId, failureCount);
    }

    clearTimeout(retryTimers.get(subjectId));
    const timer = setTimeout(retryDownload, getBackoffDelayMs(failureCount, Math.random()));
    retryTimers.set(subjectId, timer);
    signal.addEventListener('abort', () => clearTimeout(timer));
  }

  function downloadWithRetries(subjectId: string, failureCount: number): Promise<void> {
    return enqueueTask(subjectId, async (signal) => {
      try {
        await downloadSubject(subjectId, signal);
      } catch (error) {
        if (isConnectionError(error)) scheduleRetry(subjectId, failureCount + 1, signal);
      }
    });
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
    const subject = findSubject(state, subjectId);
    if (!subject) {
      await installer.removePack(subjectId);
      return clearStatus(subjectId);
    }
    const pack = installer.getPack(subjectId);
    // The download was removed while this task was queued, or reverted for lack of space.
    if (pack === undefined) return;
    const isCurrent =
      pack?.version === subject.version && pack.hasPremiumChunks === premiumAccess.getState();
    if (!isCurrent) return downloadSubject(subjectId, signal);
    await installer.updateSyncTime(subjectId);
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
    startDownload: (subjectId: string) => downloadWithRetries(subjectId, 0),
    cancelDownload: (subjectId: string) => interruptDownload(subjectId, installer.revertDownload),
    removeDownload: (subjectId: string) => interruptDownload(subjectId, installer.removePack),
    syncDownloads,
    downgradePacks,
    abortDownloads: abortAllTasks,
  };
}

export type DownloadManager = ReturnType<typeof createDownloadManager>;
