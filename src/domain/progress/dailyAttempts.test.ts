import { expect, it } from 'vitest';

import {
  buildAttempt,
  buildAttempts,
  buildQuestionUpdate,
  replayAttempts,
} from '../../../test/builders/progressBuilders';
import { countAttemptsOnDate, listDailyAttemptCounts } from './dailyAttempts';
import { EMPTY_SUMMARY } from './progressSummary';

it('counts every attempt of a repeated question', () => {
  const { summary } = replayAttempts(
    buildAttempts(3, { questionId: 'q1', localDate: '2027-01-11' }),
  );

  expect(countAttemptsOnDate(summary, '2027-01-11')).toBe(3);
});

it('counts zero on the next date', () => {
  const { summary } = replayAttempts([buildAttempt({ localDate: '2027-01-11' })]);

  expect(countAttemptsOnDate(summary, '2027-01-12')).toBe(0);
});

it('still counts an attempt after its question is annulled', () => {
  const update = buildQuestionUpdate({ status: 'annulled' });

  const { summary } = replayAttempts([buildAttempt({ localDate: '2027-01-11' })], [update]);

  expect(countAttemptsOnDate(summary, '2027-01-11')).toBe(1);
});

it('includes the days without attempts in the series', () => {
  expect(listDailyAttemptCounts(EMPTY_SUMMARY, '2027-01-11')).toHaveLength(30);
});

it('limits the series to the 30 days that end today', () => {
  const { summary } = replayAttempts([
    ...buildAttempts(1, { localDate: '2026-12-12' }),
    ...buildAttempts(2, { localDate: '2026-12-13' }),
    ...buildAttempts(3, { localDate: '2027-01-11' }),
  ]);

  expect(listDailyAttemptCounts(summary, '2027-01-11').filter(({ count }) => count > 0)).toEqual([
    { date: '2026-12-13', count: 2 },
    { date: '2027-01-11', count: 3 },
  ]);
});
