import * as fastCheck from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { listMockAttempts, type Question, type SyncPage } from '@certame/contract';

import { publishTestQuestions } from '../../backend/test/support/publishTestContent';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../backend/test/support/testServer';
import { buildQuestion } from '../builders/contentBuilders';
import { replayAttempts } from '../builders/progressBuilders';
import { applyOperation, type ConfirmedWrites } from './applyOperation';
import { startFaultyDevice, type FaultyDevice } from './faultyDevice';
import {
  DEVICE_COUNT,
  QUESTION_COUNT,
  buildOperationsArbitrary,
  type Operation,
} from './operations';

const OPERATION_COUNT = Number(process.env.SYNC_OPERATION_COUNT ?? 400);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const OPERATIONS_PER_RUN = 200;
const TIMEOUT_PER_OPERATION_MS = 500;

type ServerRecords = Pick<SyncPage, 'attempts' | 'notes' | 'mockExams'>;

const eventCounts: Record<string, number> = {};
let backend: TestServer;
let questions: Question[];

beforeAll(async () => {
  backend = await startTestServer();
  const rows = Array.from({ length: QUESTION_COUNT }, (_, index) => ({ stem: `Questão ${index}` }));
  questions = (await publishTestQuestions(backend.database, rows)).map(buildQuestion);
});

afterAll(() => backend.stopServer());

function countEvent(eventName: string, count = 1): void {
  eventCounts[eventName] = (eventCounts[eventName] ?? 0) + count;
}

function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...items].sort((left, right) => left.id.localeCompare(right.id));
}

async function fetchServerRecords(user: TestUser, url = '/sync'): Promise<ServerRecords> {
  const page = (await user.sendRequest('GET', url)).json<SyncPage>();
  if (!page.hasMore) return page;
  const remaining = await fetchServerRecords(user, `/sync?since=${page.cursor}`);
  return {
    attempts: [...page.attempts, ...remaining.attempts],
    notes: [...page.notes, ...remaining.notes],
    mockExams: [...page.mockExams, ...remaining.mockExams],
  };
}

/** Without faults, each device submits its running exams and syncs; then each syncs once more. */
async function finishAndSync(devices: FaultyDevice[]): Promise<void> {
  for (const device of devices) {
    await device.removeFaults();
    const { mockExams, sync } = await device.prepareUserData();
    await sync.syncNow();
    for (const { exam } of mockExams.state.getState().runningExams)
      await mockExams.submitExam(exam.id);
    await sync.syncNow();
  }
  for (const device of devices) await (await device.prepareUserData()).sync.syncNow();
}

function expectConfirmedWrites(
  { attempts, notes, mockExams }: ServerRecords,
  confirmed: ConfirmedWrites,
): void {
  for (const [attemptId, chosen] of confirmed.chosenByAttemptId) {
    expect(attempts.filter(({ id }) => id === attemptId)).toMatchObject([{ chosen }]);
  }
  for (const [questionId, text] of confirmed.ownNoteTextByQuestionId) {
    expect(notes.find((note) => note.questionId === questionId)?.text ?? '').toBe(text);
  }
  for (const examId of confirmed.examIds) {
    expect(mockExams.filter(({ id }) => id === examId)).toMatchObject([{ state: 'submitted' }]);
  }
  const mockAttempts = attempts.filter(({ context }) => context === 'mock');
  expect(sortById(mockAttempts)).toEqual(sortById(mockExams.flatMap(listMockAttempts)));
}

async function expectServerRecords(device: FaultyDevice, records: ServerRecords): Promise<void> {
  const { sync, progress, notes, mockExams } = await device.prepareUserData();
  const expectedProgress = replayAttempts(records.attempts);
  const expectedNotes = records.notes.filter(({ isDeleted }) => !isDeleted);
  const exams = (await mockExams.listResults()).map(({ exam }) => exam);

  expect(sync.state.getState()).toMatchObject({
    errorCode: null,
    unsentItemCount: 0,
    rejections: [],
  });
  expect(sortById(exams)).toEqual(sortById(records.mockExams));
  expect(sortById(await notes.listNotes())).toEqual(sortById(expectedNotes));
  expect(progress.state.getState().summary).toEqual(expectedProgress.summary);
  expect(sortById(await progress.loadAnsweredQuestions())).toEqual(
    sortById(expectedProgress.questions),
  );
}

async function checkConvergence(operations: Operation[]): Promise<void> {
  const user = await backend.signInUser();
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () =>
      startFaultyDevice(backend, user.profile, countEvent),
    ),
  );
  const confirmed: ConfirmedWrites = {
    chosenByAttemptId: new Map(),
    ownNoteTextByQuestionId: new Map(),
    examIds: new Set(),
  };

  try {
    for (const operation of operations)
      await applyOperation({ devices, questions, confirmed }, operation);
    await finishAndSync(devices);

    const records = await fetchServerRecords(user);
    expectConfirmedWrites(records, confirmed);
    for (const device of devices) await expectServerRecords(device, records);
    countEvent('answerConfirmed', confirmed.chosenByAttemptId.size);
    countEvent('examSubmitted', records.mockExams.length);
  } finally {
    await Promise.all(devices.map((device) => device.stopDevice()));
  }
}

it(
  'converges three devices under faults, with every confirmed write stored exactly once',
  { timeout: OPERATION_COUNT * TIMEOUT_PER_OPERATION_MS },
  async ({ annotate }) => {
    const property = fastCheck.asyncProperty(
      buildOperationsArbitrary(OPERATIONS_PER_RUN),
      checkConvergence,
    );
    const runCount = Math.ceil(OPERATION_COUNT / OPERATIONS_PER_RUN);

    // No shrinking: the seed fixes the operations, but not the timing of background syncs.
    await fastCheck.assert(property, { seed: SEED, numRuns: runCount, endOnFailure: true });

    await annotate(JSON.stringify(eventCounts));
    expect(eventCounts.answerConfirmed).toBeGreaterThan(OPERATION_COUNT / 10);
  },
);
