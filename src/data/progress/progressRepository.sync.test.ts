import { describe, expect, it, vi } from 'vitest';

import type { Attempt } from '@certame/contract';

import {
  buildAttempt,
  buildAttempts,
  buildQuestionUpdate,
  buildSyncedChanges,
  openTestProgress,
} from '../../../test/builders/progressBuilders';
import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { getOverallStatistics } from '../../domain/progress/accuracy';
import type { ProgressRepository } from './progressRepository';

function getStatistics(progress: ProgressRepository) {
  return getOverallStatistics(progress.state.getState().summary);
}

async function listUnsentIds(progress: ProgressRepository): Promise<string[]> {
  const attempts = await progress.listUnsentAttempts();
  return attempts.map(({ id }) => id);
}

function buildMockAttempts(count: number, overrides: Partial<Attempt> = {}): Attempt[] {
  return Array.from({ length: count }, (_, index) =>
    buildAttempt({
      id: `exam_q${index}`,
      questionId: `q${index}`,
      context: 'mock',
      sessionId: 'exam',
      ...overrides,
    }),
  );
}

describe('upload queue', () => {
  it('queues one attempt for two concurrent calls with the same id', async () => {
    const progress = await openTestProgress();

    await Promise.all([
      progress.recordAttempt(buildAttempt({ id: 'a1', answeredAt: '2027-01-11T15:00:00.000Z' })),
      progress.recordAttempt(buildAttempt({ id: 'a1', answeredAt: '2027-01-11T15:00:00.150Z' })),
    ]);

    expect(await listUnsentIds(progress)).toEqual(['a1']);
  });

  it('queues an attempt of over 30 minutes as 1,800 seconds', async () => {
    const progress = await openTestProgress();

    await progress.recordAttempt(buildAttempt({ seconds: 2_400 }));

    expect(await progress.listUnsentAttempts()).toMatchObject([{ seconds: 1_800 }]);
  });

  it('splits 501 attempts into batches of 500 and 1', async () => {
    const progress = await openTestProgress();
    for (const attempt of buildAttempts(501)) await progress.recordAttempt(attempt);

    const firstBatchIds = await listUnsentIds(progress);
    await progress.markAttemptsUploaded(firstBatchIds);
    const secondBatchIds = await listUnsentIds(progress);

    expect([firstBatchIds.length, secondBatchIds.length]).toEqual([500, 1]);
  });

  it('keeps only the unmarked attempts queued after a restart', async () => {
    const storage = createMemoryStorage();
    const progress = await openTestProgress({ storage });
    for (const id of ['a1', 'a2', 'a3']) await progress.recordAttempt(buildAttempt({ id }));

    await progress.markAttemptsUploaded(['a2']);

    expect(await listUnsentIds(await openTestProgress({ storage }))).toEqual(['a1', 'a3']);
  });

  it('publishes the unsent count after an upload', async () => {
    const progress = await openTestProgress();
    for (const id of ['a1', 'a2', 'a3']) await progress.recordAttempt(buildAttempt({ id }));

    await progress.markAttemptsUploaded(['a1', 'a2']);

    expect(progress.state.getState().unsentAttemptCount).toBe(1);
  });
});

describe('mergeSyncedChanges', () => {
  it('does not queue synced attempts', async () => {
    const progress = await openTestProgress();

    await progress.recordAttempt(buildAttempt({ id: 'local1' }));
    await progress.mergeSyncedChanges(buildSyncedChanges([buildAttempt({ id: 'remote' })]));
    await progress.recordAttempt(buildAttempt({ id: 'local2' }));

    expect(await listUnsentIds(progress)).toEqual(['local1', 'local2']);
  });

  it('notifies no subscriber of the echo of a local attempt', async () => {
    const progress = await openTestProgress();
    const attempt = buildAttempt();
    await progress.recordAttempt(attempt);
    const listener = vi.fn();
    progress.state.subscribe(listener);

    await progress.mergeSyncedChanges(buildSyncedChanges([attempt]));

    expect(listener).not.toHaveBeenCalled();
  });

  it('leaves the previous summary unmodified', async () => {
    const progress = await openTestProgress();
    await progress.recordAttempt(buildAttempt({ correct: false }));
    const { summary } = progress.state.getState();
    const summaryCopy = structuredClone(summary);

    await progress.mergeSyncedChanges(buildSyncedChanges(buildAttempts(2, { correct: false })));

    expect(summary).toEqual(summaryCopy);
  });

  it('ignores mock attempts', async () => {
    const progress = await openTestProgress();

    await progress.mergeSyncedChanges(buildSyncedChanges(buildMockAttempts(10)));

    expect(getStatistics(progress).attemptCount).toBe(0);
  });

  it('keeps the newer update when an older one arrives later', async () => {
    const progress = await openTestProgress();
    const newer = buildQuestionUpdate({ answerKey: 'D', updatedAt: '2027-02-02T00:00:00Z' });
    const older = buildQuestionUpdate({ answerKey: 'C', updatedAt: '2027-02-01T00:00:00Z' });

    await progress.mergeSyncedChanges(buildSyncedChanges([], [newer]));
    await progress.mergeSyncedChanges(buildSyncedChanges([], [older]));

    const updates = await progress.loadQuestionUpdates(['q1']);
    expect(updates.get('q1')?.answerKey).toBe('D');
  });
});

describe('replaceMockAttempts', () => {
  it('counts a repeated submission once', async () => {
    const progress = await openTestProgress();

    await progress.replaceMockAttempts('exam', buildMockAttempts(10));
    await progress.replaceMockAttempts('exam', buildMockAttempts(10));

    expect(getStatistics(progress).attemptCount).toBe(10);
  });

  it('writes nothing for an unchanged submission', async () => {
    const storage = createMemoryStorage();
    const progress = await openTestProgress({ storage });
    await progress.replaceMockAttempts('exam', buildMockAttempts(10));
    storage.onWrite = vi.fn();

    await progress.replaceMockAttempts('exam', buildMockAttempts(10));

    expect(storage.onWrite).not.toHaveBeenCalled();
  });

  it('queues nothing', async () => {
    const progress = await openTestProgress();

    await progress.replaceMockAttempts('exam', buildMockAttempts(10));

    expect(await listUnsentIds(progress)).toEqual([]);
  });

  it.each([0, 3, 10, 100])('replaces 10 wrong answers with %i correct ones', async (count) => {
    const progress = await openTestProgress();
    await progress.replaceMockAttempts('exam', buildMockAttempts(10, { correct: false }));

    await progress.replaceMockAttempts('exam', buildMockAttempts(count, { correct: true }));

    expect(getStatistics(progress)).toMatchObject({ attemptCount: count, correctCount: count });
  });
});
