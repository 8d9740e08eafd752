import type { Attempt } from '@certame/contract';

export type AttemptSortKey = Pick<Attempt, 'answeredAt' | 'id'>;

/** Compares by code unit: `localeCompare` would make the order depend on the device. */
export function compareIds(leftId: string, rightId: string): number {
  if (leftId === rightId) return 0;
  return leftId < rightId ? -1 : 1;
}

/** The total order in which every device reduces attempts, oldest first. */
export function compareAttempts(left: AttemptSortKey, right: AttemptSortKey): number {
  const timeDifference = Date.parse(left.answeredAt) - Date.parse(right.answeredAt);
  return timeDifference || compareIds(left.id, right.id);
}
