import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { PracticeSession } from '../../domain/practiceSession';
import { useUserData } from '../../store/appContext';
import { useAction } from '../useAction';

/** Undefined once the session has been deleted or replaced. */
export function usePracticeSession(sessionId: string): PracticeSession | undefined {
  return useStore(useUserData().practiceSessions.state, ({ sessions }) =>
    sessions.find(({ id }) => id === sessionId),
  );
}

/** Deletes the session when the player is closed, by a button, hardware back or the back gesture. */
export function useDeleteSessionOnClose(sessionId: string): void {
  const navigation = useNavigation();
  const { mutate: deleteSession } = useAction(useUserData().practiceSessions.deleteSession);
  useEffect(
    () => navigation.addListener('beforeRemove', () => deleteSession(sessionId)),
    [deleteSession, navigation, sessionId],
  );
}
