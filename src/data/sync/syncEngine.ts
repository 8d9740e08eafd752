import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor } from '../../lib/services/dataServices';
import type { RepositoryDependencies } from '../repositoryDependencies';
import type { UserRepositories } from '../userRepositories';
import { openAttemptUploader } from './attemptUploader';
import { openChangePuller } from './changePuller';
import type { Uploader } from './syncedRecords';
import { buildSyncState, type SyncResource, type SyncState } from './syncState';
import { createTaskRunner } from './taskRunner';
import type { UploadScheduler } from './uploadScheduler';

/** Syncs by itself at launch, on reconnection and after a write. Failures go to `state`. */
export type SyncEngine = {
  state: StoreApi<SyncState>;
  /** Uploads and pulls everything. Call it on foreground and on "sync now". Never rejects. */
  syncNow: () => Promise<void>;
  /** Call it on entering the background, where Android suspends timers. Never rejects. */
  uploadNow: () => Promise<void>;
  /** Removes the rejections from `state`. Their items stay on the device. */
  dismissRejections: () => Promise<void>;
};

type SyncEventSources = {
  network: NetworkMonitor;
  scheduler: UploadScheduler;
  apiReachability: StoreApi<boolean>;
};

function listUploaders(
  attemptUploader: Uploader,
  repositories: UserRepositories,
): (Uploader & { resource: SyncResource })[] {
  return [
    { resource: 'attempt', ...attemptUploader },
    { resource: 'note', ...repositories.notes.uploader },
    { resource: 'report', ...repositories.reports.uploader },
    { resource: 'mockExam', ...repositories.mockExams.uploader },
    { resource: 'profile', ...repositories.profile.uploader },
    { resource: 'receipt', ...repositories.entitlement.uploader },
  ];
}

export async function startSyncEngine(
  dependencies: RepositoryDependencies,
  repositories: UserRepositories,
  { network, scheduler, apiReachability }: SyncEventSources,
): Promise<SyncEngine & { stopSync: () => void }> {
  const { progress, profile, entitlement, content, mockExams, practiceSessions } = repositories;
  const [attemptUploader, changePuller] = await Promise.all([
    openAttemptUploader(dependencies, progress),
    openChangePuller(dependencies, repositories),
  ]);
  const uploaders = listUploaders(attemptUploader, repositories);
  const { runTask, ...runner } = createTaskRunner();
  const connection = createStore<{ isConnected: boolean | null }>(() => ({ isConnected: null }));

  async function uploadNow(): Promise<void> {
    await runTask(mockExams.submitExpiredExams);
    await Promise.all(uploaders.map(({ uploadRecords }) => runTask(uploadRecords)));
  }

  async function syncRecords(): Promise<void> {
    await uploadNow();
    // The pull follows the uploads, so that it includes corrections to the questions just sent.
    await runTask(changePuller.pullChanges);
    await runTask(mockExams.pinSyncedExams);
  }

  async function syncNow(): Promise<void> {
    await Promise.all([
      syncRecords(),
      runTask(profile.pullProfile),
      runTask(entitlement.recheckEntitlement),
      runTask(content.syncContent),
      runTask(practiceSessions.updatePins),
    ]);
    practiceSessions.checkRemainingQuestions();
  }

  const readState = () =>
    buildSyncState({
      isConnected: connection.getState().isConnected !== false,
      isApiReachable: apiReachability.getState(),
      runner: runner.state.getState(),
      unsentAnswerCount: progress.state.getState().unsentAttemptCount,
      queues: uploaders.map(({ resource, queueState }) => ({ resource, ...queueState.getState() })),
      lastSyncedAt: changePuller.state.getState().lastSyncedAt,
    });
  const state = createStore(readState);
  const stateSources = [
    connection,
    apiReachability,
    runner.state,
    progress.state,
    changePuller.state,
    ...uploaders.map((uploader) => uploader.queueState),
  ];

  const unsubscribeFunctions = [
    ...stateSources.map((source) => source.subscribe(() => state.setState(readState()))),
    entitlement.state.subscribe(({ access }, previous) => {
      // Downloaded subjects now lack their premium guide sections.
      if (previous.access !== 'premium' && access === 'premium') void runTask(content.syncContent);
    }),
    practiceSessions.addSessionListener(() => void runTask(practiceSessions.updatePins)),
    scheduler.startScheduler(() => {
      if (connection.getState().isConnected) void uploadNow();
    }),
    // The monitor's first report starts the launch sync.
    network.addListener((isConnected) => {
      if (isConnected === connection.getState().isConnected) return;
      runner.setRetriesPaused(!isConnected);
      if (isConnected) void syncNow();
      connection.setState({ isConnected });
    }),
  ];

  return {
    state,
    syncNow,
    uploadNow,
    async dismissRejections() {
      await Promise.all(uploaders.map((uploader) => uploader.dismissRejections()));
    },
    stopSync() {
      runner.stopRunner();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
