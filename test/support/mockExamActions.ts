import type { OptionKey } from '@certame/contract';

import { buildQuestion } from '../builders/contentBuilders';
import type { TestDevice } from './testDevice';

/** Selects one option per letter of `optionKeys`, in the questions from `crase-1` on. */
export async function selectOptions(
  device: TestDevice,
  examId: string,
  optionKeys: string,
): Promise<void> {
  for (const [index, optionKey] of [...optionKeys].entries()) {
    const question = buildQuestion({ id: `crase-${index + 1}` });
    await device.getUserData().mockExams.selectAnswer(examId, question, optionKey as OptionKey);
  }
}

export function getRunningExam(device: TestDevice) {
  return device.getUserData().mockExams.state.getState().runningExams[0];
}

export function loadResults(device: TestDevice, examId: string) {
  return device.getUserData().mockExams.loadResults(examId);
}
