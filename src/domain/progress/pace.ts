import type { ProgressSummary } from './progressSummary';

const SECONDS_PER_MINUTE = 60;

export type PaceProjection = {
  /** Over the last 50 attempts. */
  averageSeconds: number;
  /** Rounded up. */
  projectedMinutes: number;
  /** Zero means on pace. Null when the exam has no time limit. */
  overrunMinutes: number | null;
};

/** Returns null when `recentAttempts` is empty. */
export function projectPace(
  { recentAttempts }: ProgressSummary,
  questionCount: number,
  timeLimitMinutes: number | null,
): PaceProjection | null {
  if (recentAttempts.length === 0) return null;
  const totalSeconds = recentAttempts.reduce((sum, { seconds }) => sum + seconds, 0);
  // A single division keeps floating-point error from rounding an exact minute up.
  const projectedMinutes = Math.ceil(
    (totalSeconds * questionCount) / (recentAttempts.length * SECONDS_PER_MINUTE),
  );
  return {
    averageSeconds: totalSeconds / recentAttempts.length,
    projectedMinutes,
    overrunMinutes:
      timeLimitMinutes === null ? null : Math.max(projectedMinutes - timeLimitMinutes, 0),
  };
}
