import type { PracticeSession } from './practiceSession';

/** Times cover the answered questions only. `averageSeconds` is null when there are none. */
export function getPracticeResults({ questions, answers, secondsByQuestionId }: PracticeSession) {
  const answeredQuestions = questions.filter(({ id }) => answers[id]);
  const wrongQuestions = answeredQuestions.filter(({ id }) => !answers[id]?.correct);
  const answeredCount = answeredQuestions.length;
  const totalSeconds = answeredQuestions.reduce(
    (total, { id }) => total + (secondsByQuestionId[id] ?? 0),
    0,
  );
  return {
    answeredCount,
    correctCount: answeredCount - wrongQuestions.length,
    wrongQuestions,
    unansweredQuestions: questions.filter(({ id }) => !answers[id]),
    totalSeconds,
    averageSeconds: answeredCount === 0 ? null : totalSeconds / answeredCount,
  };
}
