import { findResumableSession, type PracticeSession } from '../../domain/practiceSession';
import { useUserData } from '../../store/appContext';
import { useFocusedStore } from '../useFocusedStore';

export function useResumableSession(): PracticeSession | undefined {
  const { practiceSessions } = useUserData();
  return useFocusedStore(practiceSessions.state, ({ sessions }) => findResumableSession(sessions));
}
