import type { SubjectDownload } from '../../data/content/contentTypes';
import { AppError, isConnectionError } from '../../lib/appError';
import { useUserData } from '../../store/appContext';
import { useAction } from '../useAction';
import { useFocusedStore } from '../useFocusedStore';

export type DownloadStatus = 'absent' | 'waiting' | 'failed' | 'installed';

function getDownloadStatus(
  download: SubjectDownload | undefined,
  error: AppError | null,
): DownloadStatus {
  if (!download) return 'absent';
  if (download.pack) return 'installed';
  return error && !isConnectionError(error) ? 'failed' : 'waiting';
}

/** `status` applies while `progress` is null. The next sync resumes a `waiting` download. */
export function useSubjectDownload(subjectId: string) {
  const { content } = useUserData();
  const download = useFocusedStore(content.state, (state) => state.downloads[subjectId]);
  const cancellation = useAction(content.cancelDownload);
  const error = download?.errorCode
    ? new AppError(download.errorCode, `Download of subject ${subjectId} failed`)
    : null;
  return {
    status: getDownloadStatus(download, error),
    pack: download?.pack ?? null,
    progress: download?.progress ?? null,
    error,
    startDownload: () => void content.startDownload(subjectId),
    cancelDownload: () => cancellation.mutate(subjectId),
  };
}

export type DownloadControls = ReturnType<typeof useSubjectDownload>;
