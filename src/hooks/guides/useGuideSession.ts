import { useState } from 'react';

import type { GuideSession } from '../../data/practice/guideSession';
import { useServices, useUserData } from '../../store/appContext';

export type TimedGuideSession = GuideSession & {
  /** The key of this session's struck-out options. */
  strikeOutId: string;
  getTimerSeconds: (questionId: string) => number;
  setTimerSeconds: (questionId: string, seconds: number) => void;
};

/** Keeps answers and timer readings while the reader moves between the sections of a guide. */
export function useGuideSession(): TimedGuideSession {
  const { crypto } = useServices();
  const { practiceSessions } = useUserData();
  const [session] = useState<TimedGuideSession>(() => {
    const secondsByQuestionId = new Map<string, number>();
    return {
      ...practiceSessions.createGuideSession(),
      strikeOutId: crypto.createUuid(),
      getTimerSeconds: (questionId) => secondsByQuestionId.get(questionId) ?? 0,
      setTimerSeconds: (questionId, seconds) => secondsByQuestionId.set(questionId, seconds),
    };
  });
  return session;
}
