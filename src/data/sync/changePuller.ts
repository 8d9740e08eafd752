import type { StoreApi } from 'zustand/vanilla';

import type { SyncPage } from '@certame/contract';

import type { RepositoryDependencies } from '../repositoryDependencies';
import { openStoredValue } from '../storage/storedValue';
import type { UserRepositories } from '../userRepositories';

type PullPosition = { cursor?: string; lastSyncedAt: string | null };

type ChangePuller = { state: StoreApi<PullPosition>; pullChanges: () => Promise<void> };

export async function openChangePuller(
  { storage, api, clock }: RepositoryDependencies,
  { progress, notes, mockExams }: UserRepositories,
): Promise<ChangePuller> {
  const { state, updateValue } = await openStoredValue<PullPosition>(storage, 'pullPosition', {
    lastSyncedAt: null,
  });

  async function applyPage(page: SyncPage): Promise<void> {
    for (const note of page.notes) await notes.mergeNote(note);
    for (const exam of page.mockExams) await mockExams.mergeExam(exam);
    await progress.mergeSyncedChanges(page);
    // The cursor is written last: after a crash the page is refetched, and merging is idempotent.
    await updateValue(({ lastSyncedAt }) => ({
      cursor: page.cursor,
      lastSyncedAt: page.hasMore ? lastSyncedAt : clock.getNow().toISOString(),
    }));
  }

  return {
    state,
    async pullChanges() {
      let page: SyncPage;
      do {
        page = await api.sync.getSyncPage(state.getState().cursor);
        await applyPage(page);
      } while (page.hasMore);
      await mockExams.submitExpiredExams();
    },
  };
}
