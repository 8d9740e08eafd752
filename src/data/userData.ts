import { createStore } from 'zustand/vanilla';

import type { Profile, ServerErrorCode } from '@certame/contract';

import { createApi } from '../lib/api/createApi';
import type { DataServices } from '../lib/services/dataServices';
import type { ProfileRepository } from './account/profileRepository';
import { openContentRepository } from './content/contentRepository';
import type { ContentRepository } from './content/contentTypes';
import type { EntitlementRepository } from './entitlement/entitlementRepository';
import type { MockExamRepository } from './mockExams/mockExamRepository';
import type { NoteRepository } from './notes/noteRepository';
import type { PracticeSessionRepository } from './practice/practiceSessionRepository';
import type { PreferenceRepository } from './preferences/preferenceRepository';
import type { ProgressRepository } from './progress/progressRepository';
import type { ReportRepository } from './reports/reportRepository';
import type { RepositoryDependencies } from './repositoryDependencies';
import { createClosableStorage } from './storage/closableStorage';
import { createDeviceScope, createUserScope } from './storage/storageScopes';
import { startSyncEngine, type SyncEngine } from './sync/syncEngine';
import { createUploadScheduler } from './sync/uploadScheduler';
import { openUserRepositories } from './userRepositories';

/** Everything that belongs to the signed-in user. After sign-out, its writes reject. */
export type UserData = {
  userId: string;
  profile: ProfileRepository;
  content: ContentRepository;
  progress: ProgressRepository;
  notes: NoteRepository;
  reports: ReportRepository;
  mockExams: MockExamRepository;
  practiceSessions: PracticeSessionRepository;
  entitlement: EntitlementRepository;
  preferences: PreferenceRepository;
  sync: SyncEngine;
};

export type Credentials = { token: string; profile: Profile };

export type UserSession = {
  token: string;
  userData: UserData;
  /** Lets the device evict the questions of the user's unfinished session and exams. */
  releasePins: () => Promise<void>;
  closeSession: () => Promise<void>;
};

export async function openUserSession(
  services: DataServices,
  { token, profile }: Credentials,
  onUnauthorized: (errorCode: ServerErrorCode) => void,
): Promise<UserSession> {
  const { apiUrl, clock, crypto, billing, network } = services;
  const abortController = new AbortController();
  const apiReachability = createStore(() => true);
  const api = createApi({
    baseUrl: apiUrl,
    token,
    signal: abortController.signal,
    onUnauthorized,
    onRequestSettled: (isApiReachable) => apiReachability.setState(isApiReachable),
  });
  const storage = createClosableStorage(services.storage);
  const scheduler = createUploadScheduler();
  const dependencies: RepositoryDependencies = {
    userId: profile.id,
    storage: createUserScope(storage, profile.id),
    deviceStorage: createDeviceScope(storage),
    api,
    clock,
    crypto,
    scheduleUpload: scheduler.scheduleUpload,
  };

  const content = await openContentRepository({ storage, api, crypto, clock });
  const repositories = await openUserRepositories(dependencies, content, billing, profile);
  const sync = await startSyncEngine(dependencies, repositories, {
    network,
    scheduler,
    apiReachability,
  });

  return {
    token,
    userData: { userId: profile.id, ...repositories, sync },
    async releasePins() {
      await repositories.practiceSessions.releasePins();
      await repositories.mockExams.releasePins();
    },
    async closeSession() {
      sync.stopSync();
      abortController.abort();
      await Promise.all([content.closeRepository(), repositories.progress.close()]);
      await storage.closeStorage();
    },
  };
}
