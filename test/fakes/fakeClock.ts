import { add } from 'date-fns/add';
import type { Duration } from 'date-fns';

import type { Clock } from '../../src/lib/services/dataServices';

export type FakeClock = Clock & {
  setTime: (timestamp: string) => void;
  /** A negative `duration` sets the clock back. */
  advanceTime: (duration: Duration) => void;
};

/** A manually advanced clock. It defaults to noon of 11 January 2027 in São Paulo. */
export function createFakeClock(startTimestamp = '2027-01-11T15:00:00.000Z'): FakeClock {
  let now = new Date(startTimestamp);
  return {
    getNow: () => now,
    setTime(timestamp) {
      now = new Date(timestamp);
    },
    advanceTime(duration) {
      now = add(now, duration);
    },
  };
}
