import type { Answer, Question, QuestionUpdate } from '@certame/contract';

export function isUpdateNewer(update: QuestionUpdate, current: { updatedAt: string }): boolean {
  return Date.parse(update.updatedAt) > Date.parse(current.updatedAt);
}

/** Overlays the key, status and location of `update` on a `question` that predates it. */
export function applyQuestionUpdate(
  question: Question,
  update: QuestionUpdate | undefined,
): Question {
  return update && isUpdateNewer(update, question) ? { ...question, ...update } : question;
}

/** Grades by the current key. Without an `update`, the key has not changed since `answer`. */
export function isAnswerCorrect(answer: Answer, update: QuestionUpdate | undefined): boolean {
  return update?.answerKey ? answer.chosen === update.answerKey : answer.correct;
}
