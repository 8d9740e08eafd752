import { describe, expect, it } from 'vitest';

import {
  buildAttempt,
  buildAttempts,
  buildQuestionUpdate,
  replayAttempts,
} from '../../../test/builders/progressBuilders';
import { countDueCards, listDueQuestions, listUpcomingCardCounts } from './reviewQueue';

describe('a question answered wrongly on 11 January', () => {
  const wrongAttempt = buildAttempt({ correct: false, isPremium: true, localDate: '2027-01-11' });

  describe.each([
    { today: '2027-01-11', status: 'active', expectedCount: 0 },
    { today: '2027-01-12', status: 'active', expectedCount: 1 },
    { today: '2027-03-01', status: 'active', expectedCount: 1 },
    { today: '2027-01-12', status: 'annulled', expectedCount: 0 },
    { today: '2027-01-12', status: 'removed', expectedCount: 0 },
  ] as const)('on $today with status $status', ({ today, status, expectedCount }) => {
    const { summary, questions } = replayAttempts(
      [wrongAttempt],
      [buildQuestionUpdate({ status })],
    );

    it(`gives a due count of ${expectedCount}`, () => {
      expect(countDueCards(summary, today)).toBe(expectedCount);
    });

    it(`gives a queue of length ${expectedCount}`, () => {
      expect(listDueQuestions(questions, today)).toHaveLength(expectedCount);
    });
  });
});

it('lists last-wrong questions first, then the most overdue', () => {
  const { questions } = replayAttempts([
    buildAttempt({ questionId: 'correct-new', isPremium: true, localDate: '2027-01-05' }),
    buildAttempt({ questionId: 'correct-old', isPremium: true, localDate: '2027-01-01' }),
    buildAttempt({ questionId: 'wrong', correct: false, localDate: '2027-01-10' }),
  ]);

  const dueIds = listDueQuestions(questions, '2027-01-11').map(({ id }) => id);

  expect(dueIds).toEqual(['wrong', 'correct-old', 'correct-new']);
});

it('counts the cards due on each of the 7 days after today', () => {
  const { summary } = replayAttempts([
    ...buildAttempts(4, { correct: false, localDate: '2027-01-10' }),
    ...buildAttempts(2, { correct: false, localDate: '2027-01-11' }),
    ...buildAttempts(1, { correct: true, isPremium: true, localDate: '2027-01-11' }),
  ]);

  const counts = listUpcomingCardCounts(summary, '2027-01-11').map(({ count }) => count);

  expect(counts).toEqual([2, 0, 1, 0, 0, 0, 0]);
});
