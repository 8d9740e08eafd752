import { expect, it } from 'vitest';

import {
  buildAttempt,
  buildQuestionUpdate,
  replayAttempts,
} from '../../../test/builders/progressBuilders';
import { getAnsweredQuestionIds, reduceAttempts } from './questionProgress';

it('orders attempts with equal timestamps by id', () => {
  const attempts = [
    buildAttempt({ id: 'a2', correct: true }),
    buildAttempt({ id: 'a1', correct: false }),
  ];

  expect(reduceAttempts(attempts)?.isLastCorrect).toBe(true);
});

it('orders timestamps with different UTC offsets by instant', () => {
  const attempts = [
    buildAttempt({ answeredAt: '2027-01-11T22:00:00-03:00', correct: true }),
    buildAttempt({ answeredAt: '2027-01-11T23:00:00Z', correct: false }),
  ];

  expect(reduceAttempts(attempts)?.isLastCorrect).toBe(true);
});

it('grades every attempt against the current key', () => {
  const attempts = [
    buildAttempt({ chosen: 'B', correct: true }),
    buildAttempt({ chosen: 'B', correct: true }),
    buildAttempt({ chosen: 'C', correct: false }),
  ];

  const progress = reduceAttempts(attempts, buildQuestionUpdate({ answerKey: 'C' }));

  expect(progress?.wrongCount).toBe(2);
});

it('reports a question as answered whatever the result', () => {
  const { questions } = replayAttempts([
    buildAttempt({ questionId: 'q1', correct: true }),
    buildAttempt({ questionId: 'q2', correct: false }),
  ]);

  expect(getAnsweredQuestionIds(questions)).toEqual(new Set(['q1', 'q2']));
});
