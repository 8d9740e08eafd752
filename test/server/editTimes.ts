import type { Clock } from '../../src/lib/services/dataServices';

export function createEditTimes(clock: Clock) {
  const editTimesByKey = new Map<string, number>();
  let latestEditTime = 0;

  /** Returns `updatedAt`, or the edit's first arrival time if `updatedAt` was then in the future. */
  function clampEditTime(userId: string, edit: { updatedAt?: string }): string {
    // Later than every earlier edit, even when a test clock does not advance.
    const arrivalTime = Math.max(clock.getNow().getTime(), latestEditTime + 1);
    const requestedTime = edit.updatedAt ? Date.parse(edit.updatedAt) : arrivalTime;
    const editKey = JSON.stringify([userId, edit, requestedTime]);
    const editTime = editTimesByKey.get(editKey) ?? Math.min(requestedTime, arrivalTime);
    editTimesByKey.set(editKey, editTime);
    latestEditTime = Math.max(latestEditTime, editTime);
    return new Date(editTime).toISOString();
  }

  return { clampEditTime };
}
