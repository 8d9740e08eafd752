import type { Attempt, AttemptUpload } from '@certame/contract';

import { isRejectionError, type AppErrorCode } from '../../lib/appError';
import type { ProgressRepository } from '../progress/progressRepository';
import type { RepositoryDependencies } from '../repositoryDependencies';
import type { Uploader } from './syncedRecords';
import { openUploadQueue, type UploadRejection } from './uploadQueue';

/** The server fills the omitted fields from the question. */
function buildUpload({ subjectId, topicId, boardId, ...upload }: Attempt): AttemptUpload {
  return upload;
}

export async function openAttemptUploader(
  { storage, api }: RepositoryDependencies,
  progress: ProgressRepository,
): Promise<Uploader> {
  // It holds only rejections: the attempt log tracks which attempts are unsent.
  const queue = await openUploadQueue(storage.createScope('attempts'));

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

  return {
    queueState: queue.state,
    dismissRejections: queue.dismissRejections,
    async uploadRecords() {
      let attempts = await progress.listUnsentAttempts();
      while (attempts.length > 0) {
        const rejections = await sendBatch(attempts.map(buildUpload));
        for (const rejection of rejections) await queue.markRejected(rejection);
        await progress.markAttemptsUploaded(attempts.map(({ id }) => id));
        attempts = await progress.listUnsentAttempts();
      }
    },
  };
}
