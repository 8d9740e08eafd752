import type { StoreApi } from 'zustand/vanilla';

import { getSessionSlot } from '../../domain/practiceSession';
import type { StudyDependencies } from '../repositoryDependencies';
import { openStoredValue } from '../storage/storedValue';
import type { StoredSessions } from './practiceSessionStore';

/** Keeps the questions of the resumable session available offline. */
export type SessionPins = {
  /** Does nothing when the pins are current. The sync engine runs it, and retries a failure. */
  updatePins: () => Promise<void>;
  /** Calls `listener` when the session is replaced or deleted. Returns the unsubscribe function. */
  addSessionListener: (listener: () => void) => () => void;
  releasePins: () => Promise<void>;
};

function findSessionToPin({ sessions }: StoredSessions) {
  return sessions.find((session) => getSessionSlot(session) === 'resumable');
}

export async function openSessionPins(
  { userId, storage, content }: StudyDependencies,
  sessionState: StoreApi<StoredSessions>,
): Promise<SessionPins> {
  const { updateValue } = await openStoredValue<string | null>(storage, 'pinnedSessionId', null);
  const ownerId = `${userId}_practice`;
  const releasePins = () => content.unpinQuestions(ownerId);

  return {
    updatePins: () =>
      updateValue(async (pinnedSessionId) => {
        const session = findSessionToPin(sessionState.getState());
        if (!session) await releasePins();
        else if (session.id !== pinnedSessionId)
          await content.pinQuestions(ownerId, session.questions);
        return session?.id ?? null;
      }),
    addSessionListener: (listener) =>
      sessionState.subscribe((current, previous) => {
        if (findSessionToPin(current)?.id !== findSessionToPin(previous)?.id) listener();
      }),
    releasePins,
  };
}
