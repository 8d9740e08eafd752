import type { StoreApi } from 'zustand/vanilla';

import type { Subject } from '@certame/contract';

import type { Clock } from '../../lib/services/dataServices';
import type { ScopedStorage } from '../storage/scopedStorage';
import type { ChunkStore } from './chunkStore';
import type { ContentClient } from './contentClient';
import type { ContentRecords } from './contentRecords';
import type { ContentState } from './contentTypes';

/** The dependencies that the parts of the content repository share. */
export type ContentContext = {
  state: StoreApi<ContentState>;
  /** Whether premium content may be read and stored now. */
  premiumAccess: StoreApi<boolean>;
  storage: ScopedStorage;
  records: ContentRecords;
  chunkStore: ChunkStore;
  client: ContentClient;
  clock: Clock;
};

export function incrementRevision(state: StoreApi<ContentState>): void {
  state.setState(({ revision }) => ({ revision: revision + 1 }));
}

export function findSubject(state: StoreApi<ContentState>, subjectId: string): Subject | undefined {
  return state.getState().catalog?.subjects.find((subject) => subject.id === subjectId);
}
