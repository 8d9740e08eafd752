import { useState } from 'react';
import type { QuestionReference } from '@certame/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { useTranslation } from 'react-i18next';

import type { PracticeSource } from '../../domain/practiceSession';
import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';

type SessionRequest = { source: PracticeSource; questions: QuestionReference[] };

/** Returns a function that stores a session and opens the player over, or instead of, the screen. */
export function useOpenSession(navigationAction: 'navigate' | 'replace') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { practiceSessions } = useUserData();
  const [mutex] = useState(() => new Mutex());

  async function openSession({ source, questions }: SessionRequest): Promise<void> {
    // False after leaving during a slow request, and on the second press of a double tap.
    if (!navigation.isFocused()) return;
    if (questions.length === 0) return showToast(t('common.questionCount', { count: 0 }));
    const sessionId = await practiceSessions.startSession(source, questions);
    if (navigationAction === 'navigate') navigation.navigate('Player', { sessionId });
    else navigation.dispatch(StackActions.replace('Player', { sessionId }));
  }

  return (request: SessionRequest) => mutex.runExclusive(() => openSession(request));
}
