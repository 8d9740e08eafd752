import { expect, it } from 'vitest';

import { clampAttemptSeconds } from './answer';

it.each([
  { elapsedSeconds: -5, expected: 0 },
  { elapsedSeconds: 30.9, expected: 30 },
  { elapsedSeconds: 1_801, expected: 1_800 },
])('clamps $elapsedSeconds seconds to $expected', ({ elapsedSeconds, expected }) => {
  expect(clampAttemptSeconds(elapsedSeconds)).toBe(expected);
});
