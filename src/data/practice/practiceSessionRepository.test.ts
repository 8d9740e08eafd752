import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';

import type { OptionKey } from '@certame/contract';

import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import {
  SUBJECT_SOURCE,
  getStatistics,
  startDataFixture,
  syncDevices,
} from '../../../test/support/dataFixture';
import type { TestDevice } from '../../../test/support/testDevice';
import { findResumableSession } from '../../domain/practiceSession';

const QUESTION = buildQuestion({ id: 'crase-1' });

function getResumableSession(device: TestDevice) {
  return findResumableSession(device.getUserData().practiceSessions.state.getState().sessions);
}

async function startWithSession() {
  const fixture = await startDataFixture();
  const device = await fixture.launchDevice();
  const { practiceSessions } = device.getUserData();
  const sessionId = await practiceSessions.startSession(SUBJECT_SOURCE, buildQuestions(3));
  const confirmOption = (chosen: OptionKey, seconds = 30) =>
    practiceSessions.confirmAnswer(sessionId, { question: QUESTION, chosen, seconds });
  return { ...fixture, device, practiceSessions, sessionId, confirmOption };
}

describe('a practice session', () => {
  it('resumes with its index, answers and seconds after a restart', async () => {
    const { device, practiceSessions, sessionId, confirmOption } = await startWithSession();
    await confirmOption('B', 30);
    await practiceSessions.setCurrentIndex(sessionId, 1);
    await practiceSessions.saveSeconds(sessionId, 'crase-2', 12);

    await device.launchApp();

    expect(getResumableSession(device)).toMatchObject({
      currentIndex: 1,
      answers: { 'crase-1': { chosen: 'B', correct: false } },
      secondsByQuestionId: { 'crase-1': 30, 'crase-2': 12 },
    });
  });

  it('is kept when a single question is opened', async () => {
    const { device, practiceSessions, sessionId } = await startWithSession();

    await practiceSessions.startSession({ kind: 'singleQuestion' }, [buildQuestion()]);

    expect(getResumableSession(device)?.id).toBe(sessionId);
  });

  it('is replaced by the next session', async () => {
    const { practiceSessions } = await startWithSession();

    await practiceSessions.startSession({ kind: 'errorNotebook' }, [buildQuestion()]);

    expect(practiceSessions.state.getState().sessions).toMatchObject([{ context: 'review' }]);
  });
});

describe('a session with no answerable question left', () => {
  it('is not resumable after its last active question is answered', async () => {
    const { server, launchDevice } = await startDataFixture();
    server.content.annulQuestion('crase-2');
    const device = await launchDevice();
    const { practiceSessions } = device.getUserData();
    const questions = [...buildQuestions(2), buildQuestion({ id: 'removed' })];
    const sessionId = await practiceSessions.startSession(SUBJECT_SOURCE, questions);

    await practiceSessions.confirmAnswer(sessionId, {
      question: QUESTION,
      chosen: 'A',
      seconds: 9,
    });

    await expect.poll(() => getResumableSession(device)).toBeUndefined();
  });

  it('is not resumable after a sync annuls its unanswered questions', async () => {
    const { server, device, confirmOption } = await startWithSession();
    await confirmOption('A');
    await syncDevices(device);
    server.content.annulQuestion('crase-2');
    server.content.annulQuestion('crase-3');

    await syncDevices(device);

    await expect.poll(() => getResumableSession(device)).toBeUndefined();
  });
});

describe('confirmAnswer', () => {
  it('stores one attempt for a double tap during a slow write', async () => {
    const { device, confirmOption } = await startWithSession();
    device.services.storage.onWrite = () => waitForTimeout(100);

    await Promise.all([confirmOption('A'), confirmOption('A')]);

    expect(getStatistics(device).attemptCount).toBe(1);
  });

  it('stores an attempt of over 30 minutes as 1,800 seconds', async () => {
    const { server, userId, device, confirmOption } = await startWithSession();

    await confirmOption('A', 2_500.4);
    await syncDevices(device);

    expect(server.progress.listAttempts(userId)).toMatchObject([{ seconds: 1_800 }]);
  });

  it('makes the seconds of the question final', async () => {
    const { device, practiceSessions, sessionId, confirmOption } = await startWithSession();
    await confirmOption('A', 30);

    await practiceSessions.saveSeconds(sessionId, 'crase-1', 95);

    expect(getResumableSession(device)?.secondsByQuestionId).toEqual({ 'crase-1': 30 });
  });

  it('does not show an answer whose attempt could not be stored', async () => {
    const { device, confirmOption } = await startWithSession();
    device.failWrites(/\/progress\//);

    await expect(confirmOption('A')).rejects.toMatchObject({ code: 'storage_full' });

    expect(getResumableSession(device)?.answers).toEqual({});
  });

  it.each([/\/progress\//, /\/practice$/])(
    'stores only the retry after a failed write to %s',
    async (keyPattern) => {
      const { device, confirmOption } = await startWithSession();
      const restoreWrites = device.failWrites(keyPattern);
      await expect(confirmOption('B')).rejects.toThrow();
      restoreWrites();

      await confirmOption('A');
      await device.launchApp();

      expect(getStatistics(device)).toMatchObject({ attemptCount: 1, correctCount: 1 });
    },
  );

  it('records the attempt at launch after a crash between the two writes', async () => {
    const { device, confirmOption } = await startWithSession();
    const restoreWrites = device.failWrites(/\/progress\//);
    await expect(confirmOption('A')).rejects.toThrow();
    restoreWrites();

    await device.launchApp();

    expect(getResumableSession(device)?.answers).toEqual({
      'crase-1': { chosen: 'A', correct: true },
    });
    expect(getStatistics(device).attemptCount).toBe(1);
  });

  it('does not show the answer at launch while its attempt still cannot be stored', async () => {
    const { device, confirmOption } = await startWithSession();
    device.failWrites(/\/progress\//);
    await expect(confirmOption('A')).rejects.toThrow();

    await device.launchApp();

    expect(getResumableSession(device)?.answers).toEqual({});
  });
});
