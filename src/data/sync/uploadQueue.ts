import type { StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '../../lib/appError';
import type { ScopedStorage } from '../storage/scopedStorage';
import { openStoredValue } from '../storage/storedValue';

/** A dismissed rejection is kept, because it prevents the automatic upload of a refused receipt. */
export type UploadRejection = { id: string; code: AppErrorCode; isDismissed?: boolean };

export type UploadQueueState = { unsentIds: string[]; rejections: UploadRejection[] };

/** The ids of the records that the server does not have yet, and of those that it refused. */
type UploadQueue = {
  state: StoreApi<UploadQueueState>;
  isUnsent: (id: string) => boolean;
  /** Adds `id` at the end of the queue, or moves it there. */
  markUnsent: (id: string) => Promise<void>;
  markSent: (id: string) => Promise<void>;
  markRejected: (rejection: UploadRejection) => Promise<void>;
  dismissRejections: () => Promise<void>;
};

function omitId({ unsentIds, rejections }: UploadQueueState, id: string): UploadQueueState {
  return {
    unsentIds: unsentIds.filter((unsentId) => unsentId !== id),
    rejections: rejections.filter((rejection) => rejection.id !== id),
  };
}

export async function openUploadQueue(storage: ScopedStorage): Promise<UploadQueue> {
  const { state, updateValue } = await openStoredValue<UploadQueueState>(storage, 'uploadQueue', {
    unsentIds: [],
    rejections: [],
  });

  return {
    state,
    isUnsent: (id) => state.getState().unsentIds.includes(id),
    markUnsent: (id) =>
      updateValue((queue) => {
        if (queue.unsentIds.at(-1) === id) return queue;
        const { unsentIds, rejections } = omitId(queue, id);
        return { unsentIds: [...unsentIds, id], rejections };
      }),
    markSent: (id) => updateValue((queue) => omitId(queue, id)),
    markRejected: (rejection) =>
      updateValue((queue) => {
        const { unsentIds, rejections } = omitId(queue, rejection.id);
        return { unsentIds, rejections: [...rejections, rejection] };
      }),
    dismissRejections: () =>
      updateValue(({ unsentIds, rejections }) => ({
        unsentIds,
        rejections: rejections.map((rejection) => ({ ...rejection, isDismissed: true })),
      })),
  };
}
