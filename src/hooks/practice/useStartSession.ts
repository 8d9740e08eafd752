import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import type { PracticeSource } from '../../domain/practiceSession';
import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';
import { useAction } from '../useAction';

type SessionRequest = { source: PracticeSource; questions: QuestionReference[] };

/** Stores a practice session and opens it in the player. */
export function useStartSession() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { practiceSessions } = useUserData();
  return useAction(async ({ source, questions }: SessionRequest) => {
    if (questions.length === 0) return showToast(t('common.questionCount', { count: 0 }));
    const sessionId = await practiceSessions.startSession(source, questions);
    navigation.navigate('Player', { sessionId });
  });
}
