import type { QuestionReference } from '@certame/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';

type SubjectSession = { subjectId: string; topicIds: string[]; questions: QuestionReference[] };

/** Returns a function that stores a session and opens the player over, or instead of, the screen. */
export function useOpenSubjectSession(stackAction: 'push' | 'replace') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { content, practiceSessions } = useUserData();

  return async ({ subjectId, topicIds, questions }: SubjectSession): Promise<void> => {
    const [firstQuestion] = questions;
    if (!firstQuestion) return showToast(t('common.questionCount', { count: 0 }));
    // Offline, a cached index can list questions that are not stored. Failing here keeps the
    // unfinished session, whose questions are.
    await content.loadQuestion(firstQuestion);
    // The user may have left the screen during a slow request.
    if (!navigation.isFocused()) return;
    const source = { kind: 'subject', subjectId, topicIds } as const;
    const sessionId = await practiceSessions.startSession(source, questions);
    navigation.dispatch(StackActions[stackAction]('Player', { sessionId }));
  };
}
