import type { BrowserDevice } from './browserDevice';
import type { Backend } from './startBackend';

const STEM_TEST_ID_PATTERN = /^stem-/;

function getStem({ page }: BrowserDevice) {
  return page.getByTestId(STEM_TEST_ID_PATTERN).filter({ visible: true });
}

export async function getCurrentQuestionId(device: BrowserDevice): Promise<string> {
  const testId = await getStem(device).getAttribute('data-testid');
  return String(testId).replace(STEM_TEST_ID_PATTERN, '');
}

async function answerQuestion(device: BrowserDevice, backend: Backend, isCorrect: boolean) {
  const questionId = await getCurrentQuestionId(device);
  const question = await backend.database
    .selectFrom('questions')
    .select(['type', 'answer_key'])
    .where('id', '=', questionId)
    .executeTakeFirstOrThrow();
  const optionKeys = question.type === 'trueFalse' ? ['C', 'E'] : ['A', 'B', 'C', 'D', 'E'];
  const optionIndex = optionKeys.findIndex((key) => (key === question.answer_key) === isCorrect);

  await device.page.getByRole('radio').nth(optionIndex).click();
  await device.pressButton(/^Confirm(ar)?$/);
  await device.page.getByTestId(`verdict-${questionId}`).waitFor();
  return questionId;
}

/** Confirms the key of the question on screen. Resolves to its id once the verdict is shown. */
export function answerCorrectly(device: BrowserDevice, backend: Backend): Promise<string> {
  return answerQuestion(device, backend, true);
}

/** Confirms a wrong option of the question on screen. Resolves to its id once the verdict is shown. */
export function answerWrongly(device: BrowserDevice, backend: Backend): Promise<string> {
  return answerQuestion(device, backend, false);
}

/** Leaves an answered or annulled question, and waits until it has been replaced. */
export async function openNextQuestion(device: BrowserDevice): Promise<void> {
  const questionId = await getCurrentQuestionId(device);
  await device.pressButton(/^(Próxima|Next)$/);
  await device.page.getByTestId(`stem-${questionId}`).waitFor({ state: 'hidden' });
}
