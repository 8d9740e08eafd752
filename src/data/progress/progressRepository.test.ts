import { afterEach, describe, expect, it, vi } from 'vitest';

import type { OptionKey } from '@certame/contract';

import { buildQuestion } from '../../../test/builders/contentBuilders';
import {
  buildAttempt,
  buildQuestionUpdate,
  buildSyncedChanges,
  openTestProgress,
} from '../../../test/builders/progressBuilders';
import { countAttemptsOnDate } from '../../domain/progress/dailyAttempts';
import { listNotebookEntries } from '../../domain/progress/errorNotebook';
import { listDueQuestions } from '../../domain/progress/reviewQueue';
import type { ProgressRepository } from './progressRepository';

const QUESTION_WITH_KEY_B = buildQuestion({ id: 'q1', answerKey: 'B' });

async function answerQuestion(progress: ProgressRepository, chosen: OptionKey): Promise<void> {
  const answer = await progress.buildAnswer(QUESTION_WITH_KEY_B, chosen, true);
  await progress.recordAttempt(buildAttempt({ questionId: 'q1', ...answer }));
}

async function listNotebookIds(progress: ProgressRepository): Promise<string[]> {
  return listNotebookEntries(await progress.loadAnsweredQuestions()).map(({ id }) => id);
}

describe('buildAnswer', () => {
  it('dates and grades the answer', async () => {
    const progress = await openTestProgress({ now: '2027-01-11T21:30:00-03:00' });

    expect(await progress.buildAnswer(QUESTION_WITH_KEY_B, 'B', true)).toEqual({
      chosen: 'B',
      correct: true,
      answeredAt: '2027-01-12T00:30:00.000Z',
      localDate: '2027-01-11',
      isPremium: true,
    });
  });

  it('dates the answer after an attempt with a future timestamp', async () => {
    const progress = await openTestProgress({ now: '2027-01-11T15:00:00Z' });
    await progress.recordAttempt(buildAttempt({ answeredAt: '2030-01-01T00:00:00.000Z' }));

    const answer = await progress.buildAnswer(QUESTION_WITH_KEY_B, 'B', false);

    expect(answer.answeredAt).toBe('2030-01-01T00:00:00.001Z');
  });

  it('grades a stale question by its corrected key', async () => {
    const progress = await openTestProgress();
    await progress.mergeSyncedChanges(
      buildSyncedChanges([], [buildQuestionUpdate({ answerKey: 'C' })]),
    );

    const answer = await progress.buildAnswer(QUESTION_WITH_KEY_B, 'C', false);

    expect(answer.correct).toBe(true);
  });
});

describe('error notebook', () => {
  it('lists a question after a wrong answer', async () => {
    const progress = await openTestProgress();

    await answerQuestion(progress, 'A');

    expect(await listNotebookIds(progress)).toEqual(['q1']);
  });

  it('omits a listed question after a correct answer', async () => {
    const progress = await openTestProgress();
    await answerQuestion(progress, 'A');
    await listNotebookIds(progress);

    await answerQuestion(progress, 'B');

    expect(await listNotebookIds(progress)).toEqual([]);
  });

  it.each([
    { chosen: 'C', expectedIds: [] },
    { chosen: 'B', expectedIds: ['q1'] },
  ] as const)(
    'regrades option $chosen when the key changes from B to C',
    async ({ chosen, expectedIds }) => {
      const progress = await openTestProgress();
      await answerQuestion(progress, chosen);

      await progress.mergeSyncedChanges(
        buildSyncedChanges([], [buildQuestionUpdate({ answerKey: 'C' })]),
      );

      expect(await listNotebookIds(progress)).toEqual(expectedIds);
    },
  );
});

describe('review queue', () => {
  it('includes a question on the day after a wrong answer', async () => {
    const progress = await openTestProgress({ now: '2027-01-11T15:00:00Z' });

    await answerQuestion(progress, 'A');

    const questions = await progress.loadAnsweredQuestions();
    expect(listDueQuestions(questions, '2027-01-12')).toMatchObject([
      { id: 'q1', subjectId: 'portugues', topicId: 'crase' },
    ]);
  });

  it('schedules the question 3 days after a correct review', async () => {
    const progress = await openTestProgress({ now: '2027-01-12T15:00:00Z' });
    await progress.recordAttempt(buildAttempt({ correct: false, localDate: '2027-01-11' }));

    await answerQuestion(progress, 'B');

    const [question] = await progress.loadAnsweredQuestions();
    expect(question?.card?.dueDate).toBe('2027-01-15');
  });
});

describe('a wrong answer on 11 January at 21:30 in São Paulo, synced in Manaus', () => {
  afterEach(() => vi.unstubAllEnvs());

  async function syncAnswerInManaus(): Promise<ProgressRepository> {
    const firstDevice = await openTestProgress({ now: '2027-01-11T21:30:00-03:00' });
    await answerQuestion(firstDevice, 'A');
    vi.stubEnv('TZ', 'America/Manaus');
    const secondDevice = await openTestProgress();
    await secondDevice.mergeSyncedChanges(
      buildSyncedChanges(await firstDevice.listUnsentAttempts()),
    );
    return secondDevice;
  }

  it('counts on the 11th', async () => {
    const progress = await syncAnswerInManaus();

    expect(countAttemptsOnDate(progress.state.getState().summary, '2027-01-11')).toBe(1);
  });

  it('is due on the 12th', async () => {
    const progress = await syncAnswerInManaus();

    const [question] = await progress.loadAnsweredQuestions();
    expect(question?.card?.dueDate).toBe('2027-01-12');
  });
});

describe('close', () => {
  it('waits for a write in progress', async () => {
    const progress = await openTestProgress();
    void progress.recordAttempt(buildAttempt());

    await progress.close();

    expect(progress.state.getState().unsentAttemptCount).toBe(1);
  });

  it('rejects later writes', async () => {
    const progress = await openTestProgress();

    await progress.close();

    await expect(progress.recordAttempt(buildAttempt())).rejects.toMatchObject({
      code: 'request_cancelled',
    });
  });
});
