import type { ImportCounts, UpdatedSubject } from '../content/publishing/publication';

export function formatCounts({ addedCount, changedCount, unchangedCount }: ImportCounts): string {
  return `${addedCount} added, ${changedCount} changed, ${unchangedCount} unchanged`;
}

/** Labels a new subject, which can be a misspelling of an existing one. */
function formatSubject({ name, version }: UpdatedSubject): string {
  return version === 1 ? `New subject: ${name}.` : `Updated subject: ${name}, version ${version}.`;
}

export function formatOutcome(subjects: UpdatedSubject[], { dryRun = false } = {}): string {
  const outcome = subjects.map(formatSubject).join('\n') || 'No subject version changed.';
  return dryRun ? `${outcome}\nDry run: nothing was published.` : outcome;
}
