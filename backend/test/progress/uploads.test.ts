import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { buildNoteId } from '@certame/contract';

import { startTestServer, type TestServer, type TestUser } from '../support/testServer';
import {
  ANSWER,
  FUTURE_TIME,
  LATER_PAST_TIME,
  PAST_TIME,
  getSyncPage,
  postAttempts,
  postReport,
  putMockExam,
  putNote,
} from './progressRequests';
import { insertQuestions } from './questionFixtures';

let api: TestServer;
let user: TestUser;

beforeAll(async () => {
  api = await startTestServer();
  await insertQuestions(api.database, 5);
});
beforeEach(async () => {
  user = await api.signInUser();
});
afterAll(() => api.stopServer());

function listReportReasons({ userId }: TestUser) {
  return api.database
    .selectFrom('content_reports')
    .select('reason')
    .where('user_id', '=', userId)
    .execute();
}

describe('a retried upload', () => {
  it('stores an attempt once when the retries are concurrent', async () => {
    await Promise.all([1, 2, 3, 4].map(() => postAttempts(user, [{ id: 'a1' }, { id: 'a2' }])));

    expect((await getSyncPage(user)).attempts).toMatchObject([{ id: 'a1' }, { id: 'a2' }]);
  });

  it('stores an attempt once when a batch repeats its id', async () => {
    await postAttempts(user, [{ id: 'a1' }, { id: 'a1' }]);

    expect((await getSyncPage(user)).attempts).toHaveLength(1);
  });

  it('keeps the first clamped time of a note with a future time', async () => {
    const firstResponse = await putNote(user, { updatedAt: FUTURE_TIME });

    const retryResponse = await putNote(user, { updatedAt: FUTURE_TIME });

    expect(retryResponse.json()).toEqual({ ...firstResponse.json(), text: 'Rever' });
  });

  it('does not let a note with a future time overwrite the edit made since', async () => {
    await putNote(user, { text: 'Primeira', updatedAt: FUTURE_TIME });
    await putNote(user, { text: 'Segunda', updatedAt: '2998-01-01T00:00:00.000Z' });

    const response = await putNote(user, { text: 'Primeira', updatedAt: FUTURE_TIME });

    expect(response.json().text).toBe('Segunda');
  });

  it('does not send an unchanged running exam to other devices again', async () => {
    await putMockExam(user, { state: 'running' });
    const { cursor } = await getSyncPage(user);

    await putMockExam(user, { state: 'running' });

    expect((await getSyncPage(user, cursor)).mockExams).toEqual([]);
  });

  it('stores a report once', async () => {
    await postReport(user, { id: 'r1' });

    await postReport(user, { id: 'r1' });

    expect(await listReportReasons(user)).toHaveLength(1);
  });
});

describe('a mock exam submission', () => {
  it('gives both devices the same copy when they submit concurrently', async () => {
    const responses = await Promise.all([
      putMockExam(user, { score: 1 }),
      putMockExam(user, { score: 2 }),
    ]);

    expect(responses.map((response) => response.json().score)).toBeOneOf([
      [1, 1],
      [2, 2],
    ]);
  });

  it('replaces the attempts of the automatic submission that it supersedes', async () => {
    await putMockExam(user, { isAutoSubmitted: true, answers: { q1: ANSWER, q2: ANSWER } });

    await putMockExam(user, {
      editedAt: LATER_PAST_TIME,
      answers: { q2: { ...ANSWER, chosen: 'B' } },
    });

    expect((await getSyncPage(user)).attempts).toMatchObject([{ id: 'exam1_q2', chosen: 'B' }]);
  });

  it('is not stored when its attempts cannot be', async () => {
    await sql`alter table attempts add check (session_id <> 'failingExam')`.execute(api.database);

    await putMockExam(user, { id: 'failingExam' });

    expect((await getSyncPage(user)).mockExams).toEqual([]);
  });
});

describe('two users', () => {
  let otherUser: TestUser;

  beforeEach(async () => {
    otherUser = await api.signInUser();
  });

  it("never receive each other's records, even with the other's cursor", async () => {
    const { cursor } = await getSyncPage(user);
    await Promise.all([postAttempts(user, [{}]), putNote(user), putMockExam(user)]);

    const page = await getSyncPage(otherUser, cursor);

    expect(page).toMatchObject({ attempts: [], notes: [], mockExams: [] });
  });

  it('keep separate attempts under one id', async () => {
    await postAttempts(user, [{ id: 'a1', chosen: 'A' }]);

    await postAttempts(otherUser, [{ id: 'a1', chosen: 'B' }]);

    expect((await getSyncPage(user)).attempts).toMatchObject([{ chosen: 'A' }]);
    expect((await getSyncPage(otherUser)).attempts).toMatchObject([{ chosen: 'B' }]);
  });

  it('keep separate mock exams under one id', async () => {
    await putMockExam(user, { id: 'e1', score: 1, isAutoSubmitted: true });

    await putMockExam(otherUser, { id: 'e1', score: 2, isAutoSubmitted: true });
    await putMockExam(otherUser, { id: 'e1', score: 3, editedAt: LATER_PAST_TIME });

    expect(await getSyncPage(user)).toMatchObject({
      mockExams: [{ score: 1 }],
      attempts: [{ id: 'e1_q1' }],
    });
    expect((await getSyncPage(otherUser)).mockExams).toMatchObject([{ score: 3 }]);
  });

  it('keep separate reports under one id', async () => {
    await postReport(user, { id: 'r1', reason: 'Primeiro' });

    await postReport(otherUser, { id: 'r1', reason: 'Segundo' });

    expect(await listReportReasons(user)).toEqual([{ reason: 'Primeiro' }]);
    expect(await listReportReasons(otherUser)).toEqual([{ reason: 'Segundo' }]);
  });

  it("cannot write to each other's note ids", async () => {
    const edit = { questionId: 'q1', text: 'Alheia', isDeleted: false, updatedAt: PAST_TIME };

    const response = await otherUser.sendRequest(
      'PUT',
      `/notes/${buildNoteId(user.userId, 'q1')}`,
      edit,
    );

    expect(response.json().code).toBe('invalid_request');
  });
});
