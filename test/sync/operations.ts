import * as fastCheck from 'fast-check';

import { OPTION_KEYS, type OptionKey } from '@certame/contract';

import type { RequestOutcome } from './faultProxy';

export const DEVICE_COUNT = 3;
export const QUESTION_COUNT = 6;

export type Action =
  | { type: 'answerQuestion' | 'selectExamOption'; questionIndex: number; chosen: OptionKey }
  /** Each device has one note that only it edits; the shared note is edited by all. */
  | { type: 'saveOwnNote' | 'saveSharedNote'; text: string }
  | { type: 'submitExam' | 'awaitSync' | 'startSync' | 'restartApp' | 'revokeToken' }
  | { type: 'failRequests'; outcomes: RequestOutcome[] }
  | { type: 'failWrites'; failures: boolean[] }
  | { type: 'skewClock'; skewMinutes: number };

export type Operation = { deviceIndex: number; action: Action };

const { array, boolean, constant, constantFrom, nat, oneof, record } = fastCheck;

const answerFields = {
  questionIndex: nat(QUESTION_COUNT - 1),
  chosen: constantFrom(...OPTION_KEYS),
};
const noteText = oneof(
  { weight: 1, arbitrary: constant('') },
  { weight: 4, arbitrary: nat().map((number) => `Nota ${number}`) },
);
const outcomes = array(constantFrom('delivered', 'requestDropped', 'responseDropped'));
const skewMinutes = constantFrom(-14_400, -90, -1, 0, 1, 90, 14_400);

const action: fastCheck.Arbitrary<Action> = oneof(
  { weight: 8, arbitrary: record({ type: constant('answerQuestion'), ...answerFields }) },
  { weight: 6, arbitrary: record({ type: constant('selectExamOption'), ...answerFields }) },
  {
    weight: 6,
    arbitrary: record({ type: constantFrom('saveOwnNote', 'saveSharedNote'), text: noteText }),
  },
  { weight: 8, arbitrary: record({ type: constantFrom('awaitSync', 'startSync') }) },
  {
    weight: 4,
    arbitrary: record({ type: constantFrom('submitExam', 'restartApp', 'revokeToken') }),
  },
  { weight: 2, arbitrary: record({ type: constant('failRequests'), outcomes }) },
  { weight: 2, arbitrary: record({ type: constant('failWrites'), failures: array(boolean()) }) },
  { weight: 2, arbitrary: record({ type: constant('skewClock'), skewMinutes }) },
);

export function buildOperationsArbitrary(length: number): fastCheck.Arbitrary<Operation[]> {
  const operation = record({ deviceIndex: nat(DEVICE_COUNT - 1), action });
  return fastCheck.noBias(array(operation, { minLength: length, maxLength: length }));
}
