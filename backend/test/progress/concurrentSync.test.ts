import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer, type TestServer, type TestUser } from '../support/testServer';
import { getSyncPage, listSyncPages, postAttempts, putMockExam, putNote } from './progressRequests';
import { insertQuestions, listQuestionIds } from './questionFixtures';

let api: TestServer;

beforeAll(async () => {
  api = await startTestServer();
  await insertQuestions(api.database, 100);
});
afterAll(() => api.stopServer());

function connectToNewInstance(user: TestUser): TestUser {
  const instance = api.addInstance();
  return {
    ...user,
    sendRequest: (method, url, body) =>
      instance.inject({ method, url, body, headers: user.headers }),
  };
}

/** Writes five records per question: two attempts, a note, a mock exam and its attempt. */
async function writeRecords(device: TestUser, questionIds: string[]): Promise<void> {
  for (const questionId of questionIds) {
    await Promise.all([
      postAttempts(device, [{ questionId }, { questionId }]),
      putNote(device, { questionId }),
      putMockExam(device, { id: `exam-${questionId}` }),
    ]);
  }
}

/** Follows the cursor while `writes` is pending, and then to the end. */
async function syncDuringWrites(device: TestUser, writes: Promise<unknown>) {
  let isWriting = true;
  void writes.finally(() => (isWriting = false));
  const pages = [await getSyncPage(device)];
  while (isWriting) pages.push(await getSyncPage(device, pages.at(-1)?.cursor));
  return [...pages, ...(await listSyncPages(device, pages.at(-1)?.cursor))];
}

it('delivers every record exactly once while two instances write concurrently', async () => {
  const phone = await api.signInUser();
  const tablet = connectToNewInstance(phone);
  const questionIds = listQuestionIds(100);
  const writes = Promise.all([
    writeRecords(phone, questionIds.slice(0, 50)),
    writeRecords(tablet, questionIds.slice(50)),
  ]);

  const pages = await syncDuringWrites(tablet, writes);

  const records = pages.flatMap((page) => [...page.attempts, ...page.notes, ...page.mockExams]);
  expect(records).toHaveLength(500);
  expect(new Set(records.map((record) => record.id)).size).toBe(500);
});
