import { expect, it } from 'vitest';

import { formatDuration } from './formatDuration';

it.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [72, '1:12'],
  [3_725, '1:02:05'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});
