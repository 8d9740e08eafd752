import type { Attempt, LocalDate, QuestionReference, QuestionUpdate } from '@certame/contract';

import { addCalendarDays } from '../localDate';
import type { PracticeAnswer } from '../practiceSession';
import { compareAttempts } from './attemptOrder';
import { isAnswerCorrect } from './questionUpdate';

/** After this period, a guide's question can be answered again. */
const ANSWER_RETENTION_DAYS = 7;

/** By question id. */
export type GuideAnswers = Record<string, PracticeAnswer>;

/** Returns each question's latest recent answer given in a guide, graded by the current key. */
export function selectRecentGuideAnswers(
  attempts: Attempt[],
  updatesByQuestionId: Map<string, QuestionUpdate>,
  today: LocalDate,
): GuideAnswers {
  const startDate = addCalendarDays(today, -ANSWER_RETENTION_DAYS);
  const recentAttempts = attempts
    .filter(({ context, localDate }) => context === 'guide' && localDate >= startDate)
    .sort(compareAttempts);
  const answers: GuideAnswers = {};
  for (const attempt of recentAttempts) {
    const correct = isAnswerCorrect(attempt, updatesByQuestionId.get(attempt.questionId));
    answers[attempt.questionId] = { chosen: attempt.chosen, correct };
  }
  return answers;
}

/** Returns the index after the last answered question, which may be `questions.length`. */
export function getResumeIndex(questions: QuestionReference[], answers: GuideAnswers): number {
  return questions.findLastIndex(({ id }) => id in answers) + 1;
}
