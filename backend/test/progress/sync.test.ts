import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import type { SyncPage } from '@certame/contract';

import { saveAttempts } from '../../src/progress/saveAttempts';
import { startTestServer, type TestServer, type TestUser } from '../support/testServer';
import {
  ANSWER,
  buildAttemptUpload,
  buildExamQuestions,
  getSyncPage,
  listSyncPages,
  postAttempts,
  putMockExam,
  putNote,
} from './progressRequests';
import { correctKeys, insertQuestions, listQuestionIds } from './questionFixtures';

/** 9 s at 0.5 Mbit/s. */
const MAX_RESPONSE_BYTES = 562_500;

let api: TestServer;
let user: TestUser;

beforeAll(async () => {
  api = await startTestServer();
  await insertQuestions(api.database, 5_000);
});
beforeEach(async () => {
  user = await api.signInUser();
  await api.database
    .updateTable('questions')
    .set({ answer_key: 'A', change_revision: null })
    .where('change_revision', 'is not', null)
    .execute();
});
afterAll(() => api.stopServer());

function getLargestPageBytes(pages: SyncPage[]): number {
  return Math.max(...pages.map((page) => Buffer.byteLength(JSON.stringify(page))));
}

async function answerQuestions(count: number): Promise<void> {
  const attempts = listQuestionIds(count).map((questionId) => buildAttemptUpload({ questionId }));
  await saveAttempts(api.database, user.userId, attempts);
}

async function getLatestCursor(): Promise<string | undefined> {
  return (await listSyncPages(user)).at(-1)?.cursor;
}

describe('pagination', () => {
  it.each([
    { attemptCount: 500, pageSizes: [500] },
    { attemptCount: 1_001, pageSizes: [500, 500, 1] },
  ])('splits $attemptCount attempts into $pageSizes', async ({ attemptCount, pageSizes }) => {
    await answerQuestions(attemptCount);

    const pages = await listSyncPages(user);

    expect(pages.map((page) => page.attempts.length)).toEqual(pageSizes);
  });

  it('delivers 5,000 notes of maximum length in bounded pages', async () => {
    await sql`
      with counter as (update profiles set sync_counter = 5000 where id = ${user.userId})
      insert into notes (
        user_id, id, sync_number, question_id, subject_id, topic_id, text, is_deleted, updated_at
      )
      select ${user.userId}, id, number, id, subject_id, topic_id, repeat('ç', 2000), false, now()
      from questions
    `.execute(api.database);

    const pages = await listSyncPages(user);

    expect(pages.flatMap((page) => page.notes)).toHaveLength(5_000);
    expect(getLargestPageBytes(pages)).toBeLessThan(MAX_RESPONSE_BYTES);
  });

  it('delivers 40 full mock exams of corrected questions in bounded pages', async () => {
    const questionIds = listQuestionIds(4_800);
    for (let index = 0; index < 40; index += 1) {
      const examQuestionIds = questionIds.slice(index * 120, (index + 1) * 120);
      await putMockExam(user, {
        id: `exam${index}`,
        state: 'running',
        questions: buildExamQuestions(examQuestionIds),
        answers: Object.fromEntries(examQuestionIds.map((id) => [id, ANSWER])),
      });
    }
    await correctKeys(api.database, questionIds, 'B');

    const pages = await listSyncPages(user);

    expect(pages.flatMap((page) => page.mockExams)).toHaveLength(40);
    expect(getLargestPageBytes(pages)).toBeLessThan(MAX_RESPONSE_BYTES);
  });

  it('restarts from the first record when the cursor is ahead of the database', async () => {
    await postAttempts(user, [{ id: 'a1' }]);

    const page = await getSyncPage(user, '900_0');

    expect(page.attempts).toMatchObject([{ id: 'a1' }]);
  });
});

describe('questionUpdates', () => {
  it("covers the questions of the user's attempts, notes and mock exams only", async () => {
    await putMockExam(user, {
      state: 'running',
      questions: buildExamQuestions(listQuestionIds(5)),
    });
    await postAttempts(user, [{ questionId: 'q6' }]);
    await putNote(user, { questionId: 'q7' });
    await postAttempts(await api.signInUser(), [{ questionId: 'q8' }]);
    const cursor = await getLatestCursor();
    await correctKeys(api.database, ['q5', 'q6', 'q7', 'q8', 'q9'], 'C');

    const page = await getSyncPage(user, cursor);

    expect(page.questionUpdates.map((update) => update.id)).toEqual(['q5', 'q6', 'q7']);
  });

  it('covers an attempt that arrives after the cursor has passed the correction', async () => {
    await correctKeys(api.database, ['q1'], 'C');
    const cursor = await getLatestCursor();
    await postAttempts(user, [{ questionId: 'q1' }]);

    const page = await getSyncPage(user, cursor);

    expect(page.questionUpdates).toMatchObject([{ id: 'q1', answerKey: 'C' }]);
  });

  it('lists a question once when both its attempt and its correction are new', async () => {
    const cursor = await getLatestCursor();
    await postAttempts(user, [{ questionId: 'q1' }]);
    await correctKeys(api.database, ['q1'], 'C');

    const page = await getSyncPage(user, cursor);

    expect(page.questionUpdates).toHaveLength(1);
  });

  it('delivers a correction of 5,000 questions in bounded pages', async () => {
    await answerQuestions(5_000);
    const cursor = await getLatestCursor();
    await correctKeys(api.database, listQuestionIds(5_000), 'C');

    const pages = await listSyncPages(user, cursor);

    const updatedIds = pages.flatMap((page) => page.questionUpdates).map((update) => update.id);
    expect(updatedIds.sort()).toEqual(listQuestionIds(5_000).sort());
    expect(getLargestPageBytes(pages)).toBeLessThan(MAX_RESPONSE_BYTES);
  });

  it('delivers a question again when it changes between two pages', async () => {
    await answerQuestions(600);
    const cursor = await getLatestCursor();
    await correctKeys(api.database, listQuestionIds(600), 'B');
    const firstPage = await getSyncPage(user, cursor);
    await correctKeys(api.database, ['q1'], 'C');

    const secondPage = await getSyncPage(user, firstPage.cursor);

    expect(secondPage.questionUpdates.at(-1)).toMatchObject({ id: 'q1', answerKey: 'C' });
  });
});
