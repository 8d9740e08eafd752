import { SingleBar } from 'cli-progress';

import type { ProgressListener } from '../content/publishing/publication';

/** Draws the progress of `operation` on standard error, when that is a terminal. */
export async function runWithProgressBar<Result>(
  operation: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const progressBar = new SingleBar({
    format: '{stage} [{bar}] {percentage}% {duration_formatted}',
    clearOnComplete: true,
    // Keeps the terminal's line wrapping enabled, so that Ctrl+C has nothing to restore.
    linewrap: true,
  });
  progressBar.start(1, 0, { stage: 'Waiting for the database' });
  try {
    return await operation((stage, fraction) => progressBar.update(fraction, { stage }));
  } finally {
    progressBar.stop();
  }
}
