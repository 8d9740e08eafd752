import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '@certame/contract';

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}
