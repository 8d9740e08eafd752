import { monthsInYear } from 'date-fns/constants';

/** Rounds down, so that the saving is never overstated. Returns null under 1%. */
export function getAnnualSavingPercentage(
  annualPriceCents: number,
  monthlyPriceCents: number,
): number | null {
  const fullPriceCents = monthlyPriceCents * monthsInYear;
  const percentage = Math.floor((100 * (fullPriceCents - annualPriceCents)) / fullPriceCents);
  return percentage >= 1 ? percentage : null;
}
