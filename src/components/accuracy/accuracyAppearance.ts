import type { TFunction } from 'i18next';

import type { Tone } from '../../theme/palettes';

const MIN_SUCCESS_PERCENTAGE = 70;
const MIN_WARNING_PERCENTAGE = 50;

function getPercentage(fraction: number): number {
  return Math.round(fraction * 100);
}

/** `fraction` is from 0 to 1, or null when there are too few attempts. */
export function formatPercentage(fraction: number | null): string {
  return fraction === null ? '—' : `${getPercentage(fraction)}%`;
}

export function getAccuracyTone(accuracy: number | null): Tone {
  if (accuracy === null) return 'neutral';
  if (getPercentage(accuracy) >= MIN_SUCCESS_PERCENTAGE) return 'success';
  return getPercentage(accuracy) >= MIN_WARNING_PERCENTAGE ? 'warning' : 'danger';
}

export function describeAccuracy(t: TFunction, accuracy: number | null): string {
  if (accuracy === null) return t('common.accuracyUnknown');
  return t('common.accuracy', { percentage: formatPercentage(accuracy) });
}
