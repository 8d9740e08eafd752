import type { Language, LocalDate } from '@certame/contract';

import { parseLocalDate } from '../domain/localDate';

const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(language: Language) {
  // Number formats are reused, since list rows need many. Date formats are not: an instance keeps
  // the time zone in which it was created.
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  function formatDateParts(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
    return parseLocalDate(date).toLocaleDateString(language, options);
  }

  return {
    formatNumber: (value: number) => numberFormat.format(value),
    formatBytes: (byteCount: number) =>
      byteCount < BYTES_PER_MEGABYTE
        ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} kB`
        : `${numberFormat.format(byteCount / BYTES_PER_MEGABYTE)} MB`,
    formatDate: (date: LocalDate) =>
      formatDateParts(date, {
        day: '2-digit',
        month: language === 'en' ? 'short' : '2-digit',
        year: 'numeric',
      }),
    formatDayAndMonth: (date: LocalDate) =>
      formatDateParts(date, { day: 'numeric', month: 'short' }),
    formatWeekday: (date: LocalDate) => formatDateParts(date, { weekday: 'short' }),
    formatTime: (instant: Date) =>
      instant.toLocaleTimeString(language, {
        hour: language === 'en' ? 'numeric' : '2-digit',
        minute: '2-digit',
      }),
  };
}
