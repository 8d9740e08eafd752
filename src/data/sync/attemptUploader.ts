import type { StoreApi } from 'zustand/vanilla';

import type { Attempt, AttemptUpload } from '@certame/contract';

import { isRejectionError, type AppErrorCode } from '../../lib/appError';
import type { ProgressRepository } from '../progress/progressRepository';
import type { RepositoryDependencies } from '../repositoryDependencies';
import { openStoredValue } from '../storage/storedValue';
import type { UploadRejection } from './uploadQueue';

type AttemptRejections = { rejections: UploadRejection[] };

type AttemptUploader = { state: StoreApi<AttemptRejections>; uploadAttempts: () => Promise<void> };

/** The server fills the omitted fields from the question. */
function buildUpload({ subjectId, topicId, boardId, ...upload }: Attempt): AttemptUpload {
  return upload;
}

export async function openAttemptUploader(
  { storage, api }: RepositoryDependencies,
  progress: ProgressRepository,
): Promise<AttemptUploader> {
  const { state, updateValue } = await openStoredValue<AttemptRejections>(
    storage,
    'attemptRejections',
    { rejections: [] },
  );

  /** Bisects a batch that is refused as a whole, until the invalid attempts are isolated. */
  async function sendBatch(uploads: AttemptUpload[]): Promise<UploadRejection[]> {
    try {
      const { rejectedAttempts } = await api.sync.postAttempts(uploads);
      return rejectedAttempts.map(({ id, code }) => ({ id, code: code as AppErrorCode }));
    } catch (error) {
      if (!isRejectionError(error)) throw error;
      if (uploads.length === 1) return uploads.map(({ id }) => ({ id, code: error.code }));
      const middleIndex = Math.floor(uploads.length / 2);
      return [
        ...(await sendBatch(uploads.slice(0, middleIndex))),
        ...(await sendBatch(uploads.slice(middleIndex))),
      ];
    }
  }

  function saveRejections(newRejections: UploadRejection[]): Promise<void> {
    return updateValue((stored) => {
      const storedIds = new Set(stored.rejections.map(({ id }) => id));
      const additions = newRejections.filter(({ id }) => !storedIds.has(id));
      return additions.length === 0 ? stored : { rejections: [...stored.rejections, ...additions] };
    });
  }

  return {
    state,
    async uploadAttempts() {
      let attempts = await progress.listUnsentAttempts();
      while (attempts.length > 0) {
        await saveRejections(await sendBatch(attempts.map(buildUpload)));
        await progress.markAttemptsUploaded(attempts.map(({ id }) => id));
        attempts = await progress.listUnsentAttempts();
      }
    },
  };
}
