import { MAX_ATTEMPT_SECONDS, type Answer, type OptionKey } from '@certame/contract';

import { getLocalDate } from '../localDate';
import type { QuestionProgress } from './questionProgress';

type AnswerInput = {
  chosen: OptionKey;
  answerKey: OptionKey | null;
  isPremium: boolean;
  now: Date;
  progress: QuestionProgress | undefined;
};

export function createAnswer({ chosen, answerKey, isPremium, now, progress }: AnswerInput): Answer {
  // An attempt dated in the future by a wrong clock would otherwise remain the latest one.
  const minAnsweredAtMs = progress ? progress.lastAnsweredAtMs + 1 : 0;
  return {
    chosen,
    correct: chosen === answerKey,
    answeredAt: new Date(Math.max(now.getTime(), minAnsweredAtMs)).toISOString(),
    localDate: getLocalDate(now),
    isPremium,
  };
}

/** Returns the `seconds` of an attempt: an integer from 0 to `MAX_ATTEMPT_SECONDS`. */
export function clampAttemptSeconds(elapsedSeconds: number): number {
  return Math.min(Math.max(Math.floor(elapsedSeconds), 0), MAX_ATTEMPT_SECONDS);
}
