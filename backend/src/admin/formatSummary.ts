import type { UpdatedSubject } from '../content/publishing/publication';

type ImportCounts = { addedCount: number; changedCount: number; unchangedCount: number };

export function formatCounts({ addedCount, changedCount, unchangedCount }: ImportCounts): string {
  return `${addedCount} added, ${changedCount} changed, ${unchangedCount} unchanged`;
}

export function formatOutcome(subjects: UpdatedSubject[], { dryRun = false } = {}): string {
  if (dryRun) return 'Dry run: nothing was published.';
  if (subjects.length === 0) return 'No subject version changed.';
  return subjects.map(({ name, version }) => `Published ${name}, version ${version}.`).join('\n');
}
