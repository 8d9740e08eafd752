import { screen } from '@testing-library/react-native';

import { buildQuestions } from '../../builders/contentBuilders';
import { buildMockExamDefinition } from '../../builders/mockExamBuilders';
import { selectOptions } from '../../support/mockExamActions';
import { createAppFixture, type AppFixture } from '../support/appFixture';
import { openTab, pressButton } from '../support/interactions';

type ExamOptions = {
  questionCount?: number;
  timeLimitMin?: number | null;
  /** One letter per answered question, from the first on. Every key is A. */
  optionKeys?: string;
};

export type ExamFixture = Awaited<ReturnType<typeof createExamFixture>>;

/** Stores a running exam for a premium user, without a download. The app is not yet running. */
export async function createExamFixture({
  questionCount = 10,
  timeLimitMin = 60,
  optionKeys = '',
}: ExamOptions = {}) {
  const questions = buildQuestions(questionCount);
  const fixture = await createAppFixture({ questions, isPremium: true });
  const { mockExams, sync } = fixture.device.getUserData();
  const examId = await mockExams.startExam(buildMockExamDefinition({ questions, timeLimitMin }));
  await selectOptions(fixture.device, examId, optionKeys);
  await sync.syncNow();
  return { ...fixture, examId };
}

export async function resumeExam(): Promise<void> {
  await openTab('Simulados');
  await pressButton(/Continuar simulado/);
  await screen.findByTestId(/^stem-/);
}

/** Launches or restarts the app, and opens the running exam. */
export async function launchRunner(fixture: AppFixture): Promise<void> {
  await fixture.launchApp();
  await resumeExam();
}

export async function startRunner(options?: ExamOptions): Promise<ExamFixture> {
  const fixture = await createExamFixture(options);
  await launchRunner(fixture);
  return fixture;
}

export async function openSubmissionDialog(): Promise<void> {
  await pressButton('Cartão-resposta');
  await pressButton('Entregar prova');
}

/** Ends on the results. */
export async function submitExam(): Promise<void> {
  await openSubmissionDialog();
  await pressButton('Entregar agora');
  await screen.findByText('Resultado');
}
