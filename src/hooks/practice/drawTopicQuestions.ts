import type { QuestionReference } from '@certame/contract';

import type { UserData } from '../../data/userData';
import { createAnsweredPredicate } from '../../domain/content/practiceFilters';
import { selectPracticeQuestions } from '../../domain/content/practiceSelection';
import { countQuestions } from '../../domain/content/questionFilter';

type TopicRequest = { subjectId: string; topicIds: string[]; questionCount: number };

/**
 * Draws a session with no filters chosen. It filters by the profile's level while that level has
 * enough unanswered questions.
 */
export async function drawTopicQuestions(
  { content, progress, profile }: UserData,
  { subjectId, topicIds, questionCount }: TopicRequest,
): Promise<QuestionReference[]> {
  const index = await content.loadIndex(subjectId, topicIds);
  const isAnswered = createAnsweredPredicate(await progress.loadAnsweredQuestions());
  const levelFilter = { level: profile.state.getState().profile.level, isUnansweredOnly: true };
  const filter = countQuestions(index, levelFilter, isAnswered) >= questionCount ? levelFilter : {};
  return selectPracticeQuestions({
    index,
    filter,
    questionCount,
    isAnswered,
    getRandom: Math.random,
  });
}
