import { screen, waitFor } from '@testing-library/react-native';

import type { Attempt, Question } from '@certame/contract';

import { buildQuestions } from '../../builders/contentBuilders';
import { createAppFixture, type AppFixture } from './appFixture';
import { pressButton } from './interactions';

/** Launches or restarts the app, and opens the stored session from Home. */
export async function launchPlayer(fixture: AppFixture): Promise<void> {
  await fixture.launchApp();
  await pressButton(/^Continuar/);
  await screen.findByTestId(/^stem-/);
}

/** Downloads the subject and stores a session of `questions`, in that order. */
export async function storeSession({ device }: AppFixture, questions: Question[]): Promise<void> {
  const { content, practiceSessions } = device.getUserData();
  await content.startDownload('portugues');
  await practiceSessions.startSession(
    { kind: 'subject', subjectId: 'portugues', topicIds: [] },
    questions,
  );
}

export async function startPlayer(questions = buildQuestions(3)): Promise<AppFixture> {
  const fixture = await createAppFixture({ questions });
  await storeSession(fixture, questions);
  await launchPlayer(fixture);
  return fixture;
}

/** Resolves to the server's attempts once it has received any. */
export async function waitForAttempts({ server, userId }: AppFixture): Promise<Attempt[]> {
  await waitFor(() => expect(server.progress.listAttempts(userId)).not.toEqual([]));
  return server.progress.listAttempts(userId);
}
