import type { LocalDate } from '@certame/contract';

import { addCalendarDays } from '../localDate';
import { compareStrings } from './attemptOrder';
import { listDailyCounts, sumDateCounts, type DailyCount } from './dateCounts';
import type { ProgressSummary } from './progressSummary';
import type { QuestionProgress } from './questionProgress';
import type { ReviewCard } from './reviewCard';

const UPCOMING_DAY_COUNT = 7;

type DueQuestion = QuestionProgress & { card: ReviewCard };

function isQuestionDue(question: QuestionProgress, today: LocalDate): question is DueQuestion {
  return question.status === 'active' && question.card !== null && question.card.dueDate <= today;
}

function compareDueQuestions(left: DueQuestion, right: DueQuestion): number {
  return (
    Number(left.isLastCorrect) - Number(right.isLastCorrect) ||
    compareStrings(left.card.dueDate, right.card.dueDate) ||
    compareStrings(left.id, right.id)
  );
}

/** Questions whose latest attempt is wrong come first; within each group, the most overdue. */
export function listDueQuestions(questions: QuestionProgress[], today: LocalDate): DueQuestion[] {
  return questions.filter((question) => isQuestionDue(question, today)).sort(compareDueQuestions);
}

/** Equals the length of `listDueQuestions`, without loading the questions. */
export function countDueCards(summary: ProgressSummary, today: LocalDate): number {
  return sumDateCounts(summary.cardCountByDueDate, today);
}

/** Returns the number of cards that become due on each of the 7 days after `today`. */
export function listUpcomingCardCounts(summary: ProgressSummary, today: LocalDate): DailyCount[] {
  return listDailyCounts(summary.cardCountByDueDate, addCalendarDays(today, 1), UPCOMING_DAY_COUNT);
}
