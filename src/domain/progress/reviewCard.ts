import type { Answer, LocalDate } from '@certame/contract';

import { addCalendarDays } from '../localDate';

export const REVIEW_INTERVAL_DAYS = [1, 3, 7, 15, 30, 60] as const;
const MAX_REVIEW_STAGE = 5;

/** An index into `REVIEW_INTERVAL_DAYS`. */
type ReviewStage = 0 | 1 | 2 | 3 | 4 | 5;

export type ReviewCard = { stage: ReviewStage; dueDate: LocalDate };

function incrementStage(stage: ReviewStage): ReviewStage {
  return Math.min(stage + 1, MAX_REVIEW_STAGE) as ReviewStage;
}

/** A free user's correct answer updates an existing `card` but does not create one. */
export function updateReviewCard(
  card: ReviewCard | null,
  { correct, localDate, isPremium }: Pick<Answer, 'correct' | 'localDate' | 'isPremium'>,
): ReviewCard | null {
  if (!card && correct && !isPremium) return null;
  const stage = correct ? incrementStage(card?.stage ?? 0) : 0;
  return { stage, dueDate: addCalendarDays(localDate, REVIEW_INTERVAL_DAYS[stage]) };
}
