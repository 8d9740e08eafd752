import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Profile, ProfileEdit } from '@certame/contract';

import { getEditTimestamp, isLastWrite } from '../../domain/editTime';
import { sanitizeText } from '../../domain/sanitizeText';
import type { RepositoryDependencies } from '../repositoryDependencies';
import { openSyncedRecords, type Uploader } from '../sync/syncedRecords';

export type ProfileRepository = {
  /** `profile.level` is null until onboarding has been saved. */
  state: StoreApi<{ profile: Profile }>;
  /** Resolves once the edit is stored; it is uploaded when there is a connection. */
  saveProfile: (edit: Omit<ProfileEdit, 'updatedAt'>) => Promise<void>;
};

type ProfileSync = { uploader: Uploader; pullProfile: () => Promise<void> };

export async function openProfileRepository(
  dependencies: RepositoryDependencies,
  signInProfile: Profile,
): Promise<ProfileRepository & ProfileSync> {
  const { userId, storage, api, clock, scheduleUpload } = dependencies;
  const state = createStore(() => ({ profile: signInProfile }));
  const records = await openSyncedRecords<Profile>({
    storage: storage.createScope('profile'),
    sendRecord: ({ displayName, level, examDate, dailyGoal, updatedAt }) =>
      // A failed first save leaves the profile queued without an edit to upload.
      level === null
        ? api.account.getProfile()
        : api.account.putProfile({ displayName, level, examDate, dailyGoal, updatedAt }),
    onAfterWrite: (profile) => state.setState({ profile }),
  });
  const storedProfile = await records.getRecord(userId);
  if (storedProfile && isLastWrite(signInProfile, storedProfile)) {
    state.setState({ profile: storedProfile });
  }

  return {
    state,
    async saveProfile(edit) {
      await records.editRecord(userId, () => ({
        ...signInProfile,
        ...edit,
        displayName: sanitizeText(edit.displayName),
        updatedAt: getEditTimestamp(clock.getNow(), state.getState().profile.updatedAt),
      }));
      scheduleUpload();
    },
    uploader: records.uploader,
    pullProfile: async () =>
      records.mergeRecord(userId, await api.account.getProfile(), isLastWrite),
  };
}
