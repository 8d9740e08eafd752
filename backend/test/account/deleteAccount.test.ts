import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import type { Tables } from '../../src/database/createDatabase';
import {
  FUTURE_TIME,
  postAttempts,
  postReport,
  putMockExam,
  putNote,
} from '../progress/progressRequests';
import { insertQuestions } from '../progress/questionFixtures';
import { startTestServer, type TestServer, type TestUser } from '../support/testServer';

// Every other table counts as user data, so a new table fails these tests until it is listed here
// or `createUserWithRecords` fills it and the deletion empties it.
const TABLES_WITHOUT_USER_DATA: (keyof Tables | `kysely_${string}`)[] = [
  'boards',
  'catalog',
  'chunks',
  'content_state',
  'deleted_account_tokens',
  'guides',
  'kysely_migration',
  'kysely_migration_lock',
  'pack_chunks',
  'packs',
  'published_exams',
  'questions',
  'search_entries',
  'subjects',
  'topic_chunks',
  'topics',
];

let api: TestServer;
let userTableNames: string[];

beforeAll(async () => {
  api = await startTestServer();
  await insertQuestions(api.database, 5);
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables
    where schemaname = 'public' and tablename <> all(${TABLES_WITHOUT_USER_DATA})
  `.execute(api.database);
  userTableNames = rows.map((row) => row.tablename);
});
afterAll(() => api.stopServer());

async function createUserWithRecords(): Promise<TestUser> {
  const user = await api.signInUser();
  await putMockExam(user);
  await putNote(user, { updatedAt: FUTURE_TIME });
  await postReport(user);
  const now = new Date();
  await api.database
    .insertInto('premium_grants')
    .values({ user_id: user.userId, expires_at: now })
    .execute();
  await api.database
    .insertInto('subscriptions')
    .values({
      store: 'appStore',
      purchase_id: user.userId,
      user_id: user.userId,
      is_active: true,
      expires_at: now,
      verified_at: now,
      checked_at: now,
    })
    .execute();
  return user;
}

/** Searches every column for the user's id or address. */
async function listTablesWithUser({ userId, email }: TestUser): Promise<string[]> {
  const tableNames = [];
  for (const tableName of userTableNames) {
    const { rows } = await sql`select * from ${sql.table(tableName)}`.execute(api.database);
    const content = JSON.stringify(rows);
    if (content.includes(userId) || content.includes(email)) tableNames.push(tableName);
  }
  return tableNames;
}

it('has a fixture with a record in every user table', async () => {
  const user = await createUserWithRecords();

  expect(await listTablesWithUser(user)).toEqual(userTableNames);
});

it("removes the user's id and address from every table", async () => {
  const user = await createUserWithRecords();

  await user.sendRequest('DELETE', '/account');

  expect(await listTablesWithUser(user)).toEqual([]);
});

it("keeps another user's records", async () => {
  const user = await createUserWithRecords();
  const otherUser = await createUserWithRecords();

  await user.sendRequest('DELETE', '/account');

  expect(await listTablesWithUser(otherUser)).toEqual(userTableNames);
});

it('removes nothing when a part of the deletion fails', async () => {
  const user = await createUserWithRecords();
  await sql`create table restricting_rows (owner_id uuid references profiles)`.execute(
    api.database,
  );
  onTestFinished(() => api.database.schema.dropTable('restricting_rows').execute());
  await sql`insert into restricting_rows values (${user.userId})`.execute(api.database);

  await user.sendRequest('DELETE', '/account');

  expect(await listTablesWithUser(user)).toEqual(userTableNames);
});

it('answers requests that run during the deletion with 200 or 401', async () => {
  const user = await api.signInUser();

  const responses = await Promise.all([
    user.sendRequest('DELETE', '/account'),
    ...Array.from({ length: 5 }).flatMap(() => [
      postAttempts(user, [{}]),
      putNote(user),
      putMockExam(user),
      postReport(user),
      user.sendRequest('GET', '/sync'),
    ]),
  ]);

  const failedResponses = responses.filter(({ statusCode }) => ![200, 401].includes(statusCode));
  expect(failedResponses.map((response) => response.body)).toEqual([]);
});
