import type { LocalDate } from '@certame/contract';

import { addCalendarDays } from '../localDate';

const EMPTY_MONTH_COUNTS: readonly number[] = Array.from({ length: 31 }, () => 0);

/**
 * A count per date, as one array of days per `YYYY-MM`. Each answer copies the summary, and with
 * one map entry per date that copy would dominate its cost after a year of use.
 */
export type DateCounts = Map<string, readonly number[]>;

export type DailyCount = { date: LocalDate; count: number };

function splitDate(date: LocalDate) {
  return { month: date.slice(0, 7), dayIndex: Number(date.slice(8)) - 1 };
}

export function getDateCount(counts: DateCounts, date: LocalDate): number {
  const { month, dayIndex } = splitDate(date);
  return counts.get(month)?.[dayIndex] ?? 0;
}

/** Modifies `counts`, but not the arrays that it shares with earlier copies. */
export function addToDateCount(counts: DateCounts, date: LocalDate, delta: number): void {
  const { month, dayIndex } = splitDate(date);
  const monthCounts = [...(counts.get(month) ?? EMPTY_MONTH_COUNTS)];
  const count = (monthCounts[dayIndex] ?? 0) + delta;
  monthCounts[dayIndex] = count;
  if (count === 0 && monthCounts.every((dayCount) => dayCount === 0)) counts.delete(month);
  else counts.set(month, monthCounts);
}

/** Sums the counts of `endDate` and of every earlier date. */
export function sumDateCounts(counts: DateCounts, endDate: LocalDate): number {
  const { month: endMonth, dayIndex } = splitDate(endDate);
  return [...counts]
    .filter(([month]) => month <= endMonth)
    .flatMap(([month, monthCounts]) =>
      month === endMonth ? monthCounts.slice(0, dayIndex + 1) : monthCounts,
    )
    .reduce((sum, count) => sum + count, 0);
}

export function listDailyCounts(
  counts: DateCounts,
  startDate: LocalDate,
  dayCount: number,
): DailyCount[] {
  return Array.from({ length: dayCount }, (_, dayOffset) => {
    const date = addCalendarDays(startDate, dayOffset);
    return { date, count: getDateCount(counts, date) };
  });
}
