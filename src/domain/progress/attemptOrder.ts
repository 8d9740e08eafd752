import type { Attempt } from '@certame/contract';

/** Compares by code unit: `localeCompare` would make the order depend on the device. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** The total order in which every device reduces attempts, oldest first. */
export function compareAttempts(left: Attempt, right: Attempt): number {
  const timeDifference = Date.parse(left.answeredAt) - Date.parse(right.answeredAt);
  return timeDifference || compareStrings(left.id, right.id);
}
