import type { QuestionReference } from '@certame/contract';

import { useUserData } from '../../store/appContext';
import { useOpenSession } from './useOpenSession';

type SubjectSession = { subjectId: string; topicIds: string[]; questions: QuestionReference[] };

export function useOpenSubjectSession(navigationAction: 'navigate' | 'replace') {
  const { content } = useUserData();
  const openSession = useOpenSession(navigationAction);

  return async ({ subjectId, topicIds, questions }: SubjectSession): Promise<void> => {
    // Offline, a cached index can list questions that are not stored. Failing here keeps the
    // unfinished session, whose questions are.
    if (questions[0]) await content.loadQuestion(questions[0]);
    await openSession({ source: { kind: 'subject', subjectId, topicIds }, questions });
  };
}
