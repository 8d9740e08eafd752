import type { LocalDate } from '@certame/contract';

import { getLocalDate } from '../domain/localDate';
import { useClockValue } from './useClockValue';

const DATE_CHECK_INTERVAL_MS = 5_000;

/** The device's calendar date. It rolls over at midnight without a restart. */
export function useToday(): LocalDate {
  return useClockValue(getLocalDate, DATE_CHECK_INTERVAL_MS);
}
