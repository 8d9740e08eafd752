import { RefreshControl } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import type { OptionKey, Question } from '@certame/contract';

import type { TestDevice } from '../../support/testDevice';

/** Answers without screens and leaves no unfinished session. The builders' default key is A. */
export async function recordAnswers(
  device: TestDevice,
  questions: Question[],
  chosen: OptionKey,
  seconds = 30,
): Promise<void> {
  const { practiceSessions } = device.getUserData();
  const sessionId = await practiceSessions.startSession({ kind: 'singleQuestion' }, questions);
  for (const question of questions) {
    await practiceSessions.confirmAnswer(sessionId, { question, chosen, seconds });
  }
  await practiceSessions.deleteSession(sessionId);
}

/** Pulls to refresh on the most recently mounted screen. */
export function refreshScreen(): void {
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());
}
