import { expect, it } from 'vitest';

import { addCalendarDays, countDaysBetween, getLocalDate, parseLocalDate } from './localDate';

// The Vitest configuration sets the time zone to America/Sao_Paulo.

it('returns the local date when the UTC date is already the next one', () => {
  expect(getLocalDate(new Date('2027-01-12T00:30:00Z'))).toBe('2027-01-11');
});

it('parses a date as local midnight', () => {
  expect(parseLocalDate('2027-01-11').toISOString()).toBe('2027-01-11T03:00:00.000Z');
});

it.each([
  { boundary: 'a year boundary', date: '2026-12-30', expected: '2027-01-02' },
  { boundary: 'a leap day', date: '2028-02-27', expected: '2028-03-01' },
  { boundary: 'the end of daylight saving time', date: '2019-02-15', expected: '2019-02-18' },
])('adds days across $boundary', ({ date, expected }) => {
  expect(addCalendarDays(date, 3)).toBe(expected);
});

it('counts the days from a start date to an end date', () => {
  expect(countDaysBetween('2027-01-08', '2027-03-07')).toBe(58);
});
