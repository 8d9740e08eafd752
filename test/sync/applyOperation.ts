import type { OptionKey, Question } from '@certame/contract';

import type { UserData } from '../../src/data/openAppData';
import { getErrorCode, type AppErrorCode } from '../../src/lib/appError';
import { buildMockExamDefinition } from '../builders/mockExamBuilders';
import type { FaultyDevice } from './faultyDevice';
import { DEVICE_COUNT, type Operation } from './operations';

const INJECTED_ERROR_CODES: AppErrorCode[] = [
  'storage_failed',
  'network_unavailable',
  'unauthorized',
  'request_cancelled',
];

/** The writes that the data layer reported as saved. */
export type ConfirmedWrites = {
  chosenByAttemptId: Map<string, OptionKey>;
  ownNoteTextByQuestionId: Map<string, string>;
  examIds: Set<string>;
};

export type Simulation = {
  devices: FaultyDevice[];
  questions: Question[];
  confirmed: ConfirmedWrites;
};

function getElement<Element>(elements: Element[], index: number): Element {
  const element = elements[index];
  if (!element) throw new Error(`index ${index} is outside of ${elements.length} elements`);
  return element;
}

async function resumeOrStartExam({ mockExams }: UserData, questions: Question[]): Promise<string> {
  const [runningExam] = mockExams.state.getState().runningExams;
  return runningExam?.exam.id ?? mockExams.startExam(buildMockExamDefinition({ questions }));
}

async function runAction(
  { devices, questions, confirmed }: Simulation,
  { deviceIndex, action }: Operation,
): Promise<unknown> {
  const device = getElement(devices, deviceIndex);
  const userData = await device.prepareUserData();
  const { practiceSessions, mockExams, notes, sync } = userData;

  switch (action.type) {
    case 'answerQuestion': {
      const { chosen, questionIndex } = action;
      const question = getElement(questions, questionIndex);
      const sessionId = await practiceSessions.startSession({ kind: 'singleQuestion' }, [question]);
      await practiceSessions.confirmAnswer(sessionId, { question, chosen, seconds: 30 });
      return confirmed.chosenByAttemptId.set(`${sessionId}_${question.id}`, chosen);
    }
    case 'selectExamOption': {
      const examId = await resumeOrStartExam(userData, questions);
      confirmed.examIds.add(examId);
      const question = getElement(questions, action.questionIndex);
      return mockExams.selectAnswer(examId, question, action.chosen);
    }
    case 'submitExam':
      return mockExams.submitExam(await resumeOrStartExam(userData, questions));
    case 'saveOwnNote': {
      const question = getElement(questions, deviceIndex);
      await notes.saveNote(question, action.text);
      return confirmed.ownNoteTextByQuestionId.set(question.id, action.text);
    }
    case 'saveSharedNote':
      return notes.saveNote(getElement(questions, DEVICE_COUNT), action.text);
    case 'awaitSync':
      return sync.syncNow();
    case 'startSync':
      return void sync.syncNow();
    case 'restartApp':
      return device.restartApp();
    case 'revokeToken':
      return device.revokeToken();
    case 'failRequests':
      return device.faults.requestOutcomes.push(...action.outcomes);
    case 'failWrites':
      return device.faults.writeFailures.push(...action.failures);
    case 'skewClock':
      device.faults.skewMinutes = action.skewMinutes;
  }
}

/** An operation may fail because of an injected fault; any other error fails the test. */
export async function applyOperation(simulation: Simulation, operation: Operation): Promise<void> {
  await runAction(simulation, operation).catch((error: unknown) => {
    if (!INJECTED_ERROR_CODES.includes(getErrorCode(error))) throw error;
  });
}
