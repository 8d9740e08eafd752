import type { Question, QuestionReference } from '@certame/contract';

import { applyQuestionUpdate } from '../domain/progress/questionUpdate';
import type { StudyDependencies } from './repositoryDependencies';

/**
 * Loads a question with its latest known key, status and location, which a sync can deliver before
 * the pack is updated. Resolves to null for a removed question.
 */
export async function loadCurrentQuestion(
  { content, progress }: Pick<StudyDependencies, 'content' | 'progress'>,
  reference: QuestionReference,
): Promise<Question | null> {
  const update = (await progress.loadQuestionUpdates([reference.id])).get(reference.id);
  const storedQuestion = await content.loadQuestion(update ?? reference);
  if (!storedQuestion) return null;
  const question = applyQuestionUpdate(storedQuestion, update);
  return question.status === 'removed' ? null : question;
}
