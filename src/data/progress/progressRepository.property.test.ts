import * as fastCheck from 'fast-check';
import { expect, it } from 'vitest';

import { QUESTION_STATUSES, type Attempt, type QuestionUpdate } from '@certame/contract';

import {
  buildAttempt,
  buildQuestionUpdate,
  buildSyncedChanges,
  openTestProgress,
  replayAttempts,
} from '../../../test/builders/progressBuilders';
import { createMemoryStorage, type MemoryStorage } from '../../../test/fakes/memoryStorage';
import type { QuestionProgress } from '../../domain/progress/questionProgress';
import type { ProgressRepository } from './progressRepository';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 40 };

// The value ranges are small so that attempts often share a question and a timestamp.
const questionIdArbitrary = fastCheck.nat(20).map((number) => `q${number}`);
const dateArbitrary = fastCheck.integer({ min: 10, max: 20 }).map((day) => `2027-01-${day}`);
const idArbitrary = fastCheck.noShrink(fastCheck.noBias(fastCheck.uuid()));

const attemptArbitrary = fastCheck
  .record({
    id: idArbitrary,
    questionId: questionIdArbitrary,
    topicId: fastCheck.constantFrom('crase', 'verbos'),
    localDate: dateArbitrary,
    correct: fastCheck.boolean(),
    isPremium: fastCheck.boolean(),
    seconds: fastCheck.nat(1_800),
  })
  .map(buildAttempt);

/** The revision determines the content, as it does on the server. */
const updateArbitrary = fastCheck
  .tuple(questionIdArbitrary, fastCheck.nat(5))
  .map(([id, revision]) =>
    buildQuestionUpdate({
      id,
      status: QUESTION_STATUSES[revision % 3],
      answerKey: revision % 2 === 0 ? 'B' : 'A',
      ...(revision > 2 && { subjectId: 'math', topicId: 'juros', boardId: 'ipe' }),
      updatedAt: `2027-02-0${revision + 1}T00:00:00.000Z`,
    }),
  );

const syncPageArbitrary = fastCheck.record({
  attempts: fastCheck.array(attemptArbitrary, { maxLength: 60, size: 'max' }),
  questionUpdates: fastCheck.array(updateArbitrary, { maxLength: 3 }),
  hasMore: fastCheck.boolean(),
});

/** What the repository has confirmed. */
type Model = {
  attempts: Attempt[];
  unsentAttempts: Attempt[];
  updates: QuestionUpdate[];
  attemptsByExamId: Map<string, Attempt[]>;
};

/** Changes `model` only after the repository resolves. */
type Command = (progress: ProgressRepository, model: Model) => Promise<void>;

const recordArbitrary = attemptArbitrary.map((attempt): Command => async (progress, model) => {
  await progress.recordAttempt(attempt);
  model.attempts.push(attempt);
  model.unsentAttempts.push(attempt);
});

const mergeArbitrary = syncPageArbitrary.map((page): Command => async (progress, model) => {
  const echoedAttempts = model.attempts.slice(-5);
  await progress.mergeSyncedChanges({ ...page, attempts: [...page.attempts, ...echoedAttempts] });
  model.attempts.push(...page.attempts);
  model.updates.push(...page.questionUpdates);
});

const uploadArbitrary = fastCheck.nat(2).map((startIndex): Command => async (progress, model) => {
  await progress.markAttemptsUploaded(model.unsentAttempts.slice(startIndex).map(({ id }) => id));
  model.unsentAttempts.splice(startIndex);
});

const submitArbitrary = fastCheck
  .tuple(
    fastCheck.constantFrom('exam1', 'exam2', 'exam3'),
    fastCheck.uniqueArray(attemptArbitrary, { selector: ({ questionId }) => questionId }),
  )
  .map(([examId, answers]): Command => async (progress, model) => {
    const attempts = answers.map((answer) =>
      buildAttempt({
        ...answer,
        id: `${examId}_${answer.questionId}`,
        context: 'mock',
        sessionId: examId,
      }),
    );
    await progress.replaceMockAttempts(examId, attempts);
    model.attemptsByExamId.set(examId, attempts);
  });

const commandArbitrary = fastCheck.oneof(
  recordArbitrary,
  mergeArbitrary,
  uploadArbitrary,
  submitArbitrary,
);

type Step = { runCommand: Command; maxWriteCount: number; shouldRestart: boolean };

function failWritesAfter(storage: MemoryStorage, maxWriteCount: number): void {
  let writeCount = 0;
  storage.onWrite = () => {
    writeCount++;
    if (writeCount > maxWriteCount) throw new Error('disk I/O error');
  };
}

function indexQuestionsById(questions: QuestionProgress[]) {
  return Object.fromEntries(questions.map((question) => [question.id, question]));
}

async function readSnapshot(progress: ProgressRepository) {
  return {
    summary: progress.state.getState().summary,
    questions: indexQuestionsById(await progress.loadAnsweredQuestions()),
    unsentAttempts: await progress.listUnsentAttempts(),
  };
}

function replayModel({ attempts, attemptsByExamId, updates, unsentAttempts }: Model) {
  const { summary, questions } = replayAttempts(
    [attempts, ...attemptsByExamId.values()].flat(),
    updates.toSorted((left, right) => left.updatedAt.localeCompare(right.updatedAt)),
  );
  return { summary, questions: indexQuestionsById(questions), unsentAttempts };
}

async function expectFullReplayAfterEachStep(steps: Step[]): Promise<void> {
  const storage = createMemoryStorage();
  const model: Model = {
    attempts: [],
    unsentAttempts: [],
    updates: [],
    attemptsByExamId: new Map(),
  };
  let progress = await openTestProgress({ storage });
  for (const { runCommand, maxWriteCount, shouldRestart } of steps) {
    failWritesAfter(storage, maxWriteCount);
    await runCommand(progress, model).catch((error: unknown) => {
      expect(error).toMatchObject({ code: 'storage_failed', cause: { message: 'disk I/O error' } });
    });
    if (shouldRestart) progress = await openTestProgress({ storage });
    expect(await readSnapshot(progress)).toEqual(replayModel(model));
  }
}

async function mergePages(pages: ReturnType<typeof buildSyncedChanges>[]) {
  const progress = await openTestProgress();
  for (const page of pages) await progress.mergeSyncedChanges(page);
  return readSnapshot(progress);
}

it('derives the same summary and question progress from any upload order', async () => {
  const property = fastCheck.asyncProperty(
    syncPageArbitrary,
    fastCheck.gen(),
    async (page, generateValue) => {
      const singleEntryPages = [
        ...page.attempts.map((attempt) => buildSyncedChanges([attempt])),
        ...page.questionUpdates.map((update) => buildSyncedChanges([], [update])),
      ];
      const shuffledPages = generateValue(() =>
        fastCheck.shuffledSubarray(singleEntryPages, { minLength: singleEntryPages.length }),
      );

      expect(await mergePages(shuffledPages)).toEqual(await mergePages([page]));
    },
  );

  await fastCheck.assert(property, PROPERTY_OPTIONS);
});

it.each([
  { faults: 'restarts', maxWriteCount: fastCheck.constant(Infinity) },
  {
    faults: 'failed writes and restarts',
    maxWriteCount: fastCheck.oneof(
      fastCheck.nat(3),
      fastCheck.nat(50),
      fastCheck.constant(Infinity),
    ),
  },
])('equals a full replay of the confirmed writes across $faults', async ({ maxWriteCount }) => {
  const stepArbitrary = fastCheck.record({
    runCommand: commandArbitrary,
    maxWriteCount,
    shouldRestart: fastCheck.boolean(),
  });
  const stepsArbitrary = fastCheck.array(stepArbitrary, { maxLength: 40, size: 'max' });

  await fastCheck.assert(
    fastCheck.asyncProperty(stepsArbitrary, expectFullReplayAfterEachStep),
    PROPERTY_OPTIONS,
  );
});
