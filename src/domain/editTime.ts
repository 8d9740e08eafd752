/**
 * Returns the timestamp of an edit: `now`, or 1 ms after `previousTimestamp` if that is later. A
 * slow device clock would otherwise make an edit lose to the copy that it replaces.
 */
export function getEditTimestamp(now: Date, previousTimestamp: string | undefined): string {
  const minimumTime = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(now.getTime(), minimumTime)).toISOString();
}

type Timestamped = { updatedAt: string };

export function isLastWrite(stored: Timestamped, incoming: Timestamped): boolean {
  return Date.parse(incoming.updatedAt) >= Date.parse(stored.updatedAt);
}
