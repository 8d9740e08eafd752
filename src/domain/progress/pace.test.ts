import { expect, it } from 'vitest';

import {
  buildAttempt,
  buildAttempts,
  replayAttempts,
} from '../../../test/builders/progressBuilders';
import { projectPace } from './pace';
import { EMPTY_SUMMARY } from './progressSummary';

it('averages only the last 50 attempts', () => {
  const { summary } = replayAttempts([
    ...buildAttempts(49, { seconds: 60, localDate: '2027-01-12' }),
    buildAttempt({ seconds: 110, localDate: '2027-01-11' }),
    buildAttempt({ seconds: 1_800, localDate: '2027-01-10' }),
  ]);

  expect(projectPace(summary, 10, null)?.averageSeconds).toBe(61);
});

it.each([
  { timeLimitMinutes: 90, expectedOverrun: 0 },
  { timeLimitMinutes: 60, expectedOverrun: 0 },
  { timeLimitMinutes: 45, expectedOverrun: 15 },
])(
  'gives a 60-minute projection an overrun of $expectedOverrun with a limit of $timeLimitMinutes',
  ({ timeLimitMinutes, expectedOverrun }) => {
    const { summary } = replayAttempts([buildAttempt({ seconds: 90 })]);

    expect(projectPace(summary, 40, timeLimitMinutes)?.overrunMinutes).toBe(expectedOverrun);
  },
);

it('rounds an overrun of 10 seconds up to a minute', () => {
  const { summary } = replayAttempts([buildAttempt({ seconds: 61 })]);

  expect(projectPace(summary, 10, 10)?.overrunMinutes).toBe(1);
});

it('projects only the duration without a time limit', () => {
  const { summary } = replayAttempts([buildAttempt({ seconds: 81 })]);

  expect(projectPace(summary, 40, null)).toEqual({
    averageSeconds: 81,
    projectedMinutes: 54,
    overrunMinutes: null,
  });
});

it('has no projection without attempts', () => {
  expect(projectPace(EMPTY_SUMMARY, 40, 60)).toBeNull();
});
