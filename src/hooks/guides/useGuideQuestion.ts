import type { QuestionReference } from '@certame/contract';

import { useDisplayedQuestion } from '../content/useQuestion';
import type { SectionQuestions } from './useSectionQuestions';

/** Shared by a question's view and its footer. Give each the question's id as its key. */
export function useGuideQuestion(questions: SectionQuestions, reference: QuestionReference) {
  const query = useDisplayedQuestion(reference);
  const answer = questions.answers[reference.id];
  return {
    query,
    isAnswerable: query.data?.status === 'active' && answer === undefined,
    selectedKey: answer?.chosen ?? questions.drafts[reference.id]?.selectedKey,
  };
}
