import { shallow } from 'zustand/vanilla/shallow';

import type { ContentContext } from './contentContext';
import type { SubjectDownload } from './contentTypes';

type DownloadStatus = Omit<SubjectDownload, 'pack'>;

const IDLE_STATUS: DownloadStatus = { progress: null, errorCode: null };

/** Derives `state.downloads` from the stored packs and each subject's in-memory status. */
export function createDownloadState({ state, records }: ContentContext) {
  const statusBySubjectId = new Map<string, DownloadStatus>();

  function buildDownload(subjectId: string): SubjectDownload {
    const pack = records.packs.state.getState()[subjectId] ?? null;
    const download = { pack, ...(statusBySubjectId.get(subjectId) ?? IDLE_STATUS) };
    // An unchanged entry keeps its identity, so one subject's progress re-renders one row.
    const previousDownload = state.getState().downloads[subjectId];
    return previousDownload && shallow(previousDownload, download) ? previousDownload : download;
  }

  function publishDownloads(): void {
    const subjectIds = [
      ...Object.keys(records.packs.state.getState()),
      ...statusBySubjectId.keys(),
    ];
    const entries = subjectIds.map((subjectId) => [subjectId, buildDownload(subjectId)] as const);
    state.setState({ downloads: Object.fromEntries(entries) });
  }

  function setStatus(subjectId: string, status: Partial<DownloadStatus>): void {
    statusBySubjectId.set(subjectId, { ...IDLE_STATUS, ...status });
    publishDownloads();
  }

  function clearStatus(subjectId: string): void {
    statusBySubjectId.delete(subjectId);
    publishDownloads();
  }

  records.packs.state.subscribe(publishDownloads);
  publishDownloads();
  return { setStatus, clearStatus };
}
