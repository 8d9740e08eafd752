import { describe, expect, it } from 'vitest';

import {
  buildAttempt,
  buildAttempts,
  buildQuestionUpdate,
  buildSyncedChanges,
  openTestProgress,
} from '../../../test/builders/progressBuilders';
import { createMemoryStorage, type MemoryStorage } from '../../../test/fakes/memoryStorage';
import { getOverallStatistics } from '../../domain/progress/accuracy';
import { EMPTY_SUMMARY } from '../../domain/progress/progressSummary';
import type { ProgressRepository } from './progressRepository';

const LOG_HEAD_KEY = 'progress/log/head';
const LOG_PAGE_KEY_PATTERN = /^progress\/log\/\d+$/;
const QUESTION_COUNT = 5_000;

/** Attempt `a<n>` is at log index `n`, and is of question `q<n % QUESTION_COUNT>`. */
async function createStorageWithHistory(attemptCount: number): Promise<MemoryStorage> {
  const storage = createMemoryStorage();
  const progress = await openTestProgress({ storage });
  const attempts = Array.from({ length: attemptCount }, (_, index) =>
    buildAttempt({ id: `a${index}`, questionId: `q${index % QUESTION_COUNT}` }),
  );
  await progress.mergeSyncedChanges(buildSyncedChanges(attempts));
  return storage;
}

function recordLogPageReads(storage: MemoryStorage): string[] {
  const pageKeys: string[] = [];
  storage.onRead = (key) => {
    if (LOG_PAGE_KEY_PATTERN.test(key)) pageKeys.push(key);
  };
  return pageKeys;
}

function throwDiskError(): never {
  throw new Error('disk I/O error');
}

function countAttempts(progress: ProgressRepository): number {
  return getOverallStatistics(progress.state.getState().summary).attemptCount;
}

describe('10,000 attempts of 5,000 questions after a restart', () => {
  it('counts every attempt', async () => {
    const progress = await openTestProgress({ storage: await createStorageWithHistory(10_000) });

    expect(countAttempts(progress)).toBe(10_000);
  });

  it('loads every answered question', async () => {
    const progress = await openTestProgress({ storage: await createStorageWithHistory(10_000) });

    expect(await progress.loadAnsweredQuestions()).toHaveLength(5_000);
  });

  it('rebuilds the summary from the log when the checkpoint has another format', async () => {
    const storage = await createStorageWithHistory(10_000);
    await storage.setItem('progress/projection/checkpoint', '{"formatVersion":0}');

    expect(countAttempts(await openTestProgress({ storage }))).toBe(10_000);
  });
});

describe('log pages read by a launch and a sync', () => {
  it.each([
    { event: 'no changes', changes: buildSyncedChanges([]), expectedKeys: [] },
    {
      event: 'an echo',
      changes: buildSyncedChanges([buildAttempt({ id: 'a250', questionId: 'q250' })]),
      expectedKeys: [],
    },
    {
      event: 'a newer attempt',
      changes: buildSyncedChanges([buildAttempt({ questionId: 'q250', localDate: '2027-06-01' })]),
      expectedKeys: [],
    },
    {
      event: 'an older attempt',
      changes: buildSyncedChanges([buildAttempt({ questionId: 'q250', localDate: '2026-06-01' })]),
      expectedKeys: ['progress/log/2'],
    },
    {
      event: 'a key correction',
      changes: buildSyncedChanges([], [buildQuestionUpdate({ id: 'q250', answerKey: 'C' })]),
      expectedKeys: ['progress/log/2'],
    },
  ])('reads $expectedKeys for $event', async ({ changes, expectedKeys }) => {
    const storage = await createStorageWithHistory(1_000);
    const pageKeys = recordLogPageReads(storage);

    const progress = await openTestProgress({ storage });
    await progress.mergeSyncedChanges(changes);

    expect(pageKeys).toEqual(expectedKeys);
  });
});

describe('failed writes', () => {
  it('rejects an attempt with storage_full when the device has no space', async () => {
    const progress = await openTestProgress({ storage: createMemoryStorage(0) });

    await expect(progress.recordAttempt(buildAttempt())).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  it('does not publish an attempt that was not stored', async () => {
    const progress = await openTestProgress({ storage: createMemoryStorage(0) });

    await expect(progress.recordAttempt(buildAttempt())).rejects.toThrow();

    expect(progress.state.getState()).toEqual({
      summary: EMPTY_SUMMARY,
      revision: 0,
      unsentAttemptCount: 0,
    });
  });

  it('keeps 25 unsent attempts when storage fills', async () => {
    const storage = createMemoryStorage();
    const progress = await openTestProgress({ storage });
    const attempts = buildAttempts(25);
    for (const attempt of attempts) await progress.recordAttempt(attempt);
    storage.capacityBytes = storage.getUsedBytes();

    await expect(progress.recordAttempt(buildAttempt())).rejects.toThrow();

    const reopenedProgress = await openTestProgress({ storage });
    expect(await reopenedProgress.listUnsentAttempts()).toEqual(attempts);
  });

  it('confirms attempts while no checkpoint can be written', async () => {
    const storage = await createStorageWithHistory(100);
    const progress = await openTestProgress({ storage });
    storage.onWrite = (key) => {
      if (key.includes('questionIndex')) throwDiskError();
    };

    for (const attempt of buildAttempts(30)) await progress.recordAttempt(attempt);

    expect(countAttempts(await openTestProgress({ storage }))).toBe(130);
  });
});

describe('failed reads', () => {
  it('rejects instead of opening an empty log', async () => {
    const storage = await createStorageWithHistory(10);
    storage.onRead = throwDiskError;

    await expect(openTestProgress({ storage })).rejects.toMatchObject({ code: 'storage_failed' });
  });

  it('rejects a log in an unknown format', async () => {
    const storage = createMemoryStorage();
    await storage.setItem(LOG_HEAD_KEY, '{"formatVersion":2}');

    await expect(openTestProgress({ storage })).rejects.toMatchObject({
      code: 'storage_format_unsupported',
    });
  });

  it('rejects a rebuild when a log page is missing', async () => {
    const storage = await createStorageWithHistory(300);
    await storage.multiRemove(['progress/projection/checkpoint', 'progress/log/1']);

    await expect(openTestProgress({ storage })).rejects.toMatchObject({ code: 'storage_failed' });
  });

  it('applies a stored correction once its log page is readable again', async () => {
    const storage = await createStorageWithHistory(300);
    const progress = await openTestProgress({ storage });
    const changes = buildSyncedChanges([], [buildQuestionUpdate({ id: 'q7', status: 'annulled' })]);
    storage.onRead = (key) => {
      if (LOG_PAGE_KEY_PATTERN.test(key)) throwDiskError();
    };
    await expect(progress.mergeSyncedChanges(changes)).rejects.toThrow();
    storage.onRead = () => {};

    await progress.mergeSyncedChanges(changes);

    expect(countAttempts(progress)).toBe(299);
  });
});
