import type { Attempt, AttemptContext, OptionKey, Question } from '@certame/contract';

import { clampAttemptSeconds } from '../../domain/progress/answer';
import type { StudyDependencies } from '../repositoryDependencies';

/** `seconds` is the question's whole timer reading. */
export type AnswerInput = { question: Question; chosen: OptionKey; seconds: number };

/** The id derives from the session and the question, so a repeated confirmation adds no attempt. */
export async function createAttempt(
  { progress, isPremiumUser }: StudyDependencies,
  session: { id: string; context: AttemptContext },
  { question, chosen, seconds }: AnswerInput,
): Promise<Attempt> {
  return {
    ...(await progress.buildAnswer(question, chosen, isPremiumUser())),
    id: `${session.id}_${question.id}`,
    questionId: question.id,
    subjectId: question.subjectId,
    topicId: question.topicId,
    boardId: question.boardId,
    seconds: clampAttemptSeconds(seconds),
    context: session.context,
    sessionId: session.id,
  };
}
