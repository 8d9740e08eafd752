import { randomUUID } from 'node:crypto';

import {
  buildNoteId,
  type Answer,
  type AttemptUpload,
  type ContentReport,
  type MockExam,
  type NoteEdit,
  type ProfileEdit,
  type SyncPage,
} from '@certame/contract';

import type { TestUser } from '../support/testServer';
import { listQuestionIds } from './questionFixtures';

export const PAST_TIME = '2024-03-01T12:00:00.000Z';
export const LATER_PAST_TIME = '2024-03-01T13:00:00.000Z';
export const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

export const ANSWER: Answer = {
  chosen: 'A',
  correct: true,
  answeredAt: PAST_TIME,
  localDate: '2024-03-01',
  isPremium: false,
};

export function buildAttemptUpload(overrides: Partial<AttemptUpload> = {}): AttemptUpload {
  return {
    ...ANSWER,
    id: randomUUID(),
    questionId: 'q1',
    seconds: 30,
    context: 'practice',
    ...overrides,
  };
}

export function buildExamQuestions(questionIds: string[]): MockExam['questions'] {
  return questionIds.map((id) => ({
    id,
    subjectId: 'portugues',
    topicId: 'crase',
    boardId: 'aurora',
  }));
}

export function postAttempts(user: TestUser, attempts: Partial<AttemptUpload>[]) {
  return user.sendRequest('POST', '/attempts/batch', {
    attempts: attempts.map(buildAttemptUpload),
  });
}

export function putNote(user: TestUser, overrides: Partial<NoteEdit> = {}) {
  const edit = {
    questionId: 'q1',
    text: 'Rever',
    isDeleted: false,
    updatedAt: PAST_TIME,
    ...overrides,
  };
  return user.sendRequest('PUT', `/notes/${buildNoteId(user.userId, edit.questionId)}`, edit);
}

/** By default, a manual submission of five questions with one answer, to q1. */
export function buildExamUpload(overrides: Partial<MockExam>): MockExam {
  return {
    id: 'exam1',
    subjectIds: ['portugues'],
    boardIds: [],
    timeLimitMin: null,
    questions: buildExamQuestions(listQuestionIds(5)),
    answers: { q1: ANSWER },
    secondsByQuestionId: { q1: 30 },
    marked: [],
    answerEditTimes: { q1: PAST_TIME },
    markEditTimes: {},
    state: 'submitted',
    startedAt: PAST_TIME,
    editedAt: PAST_TIME,
    submittedAt: PAST_TIME,
    isAutoSubmitted: false,
    score: 1,
    ...overrides,
  };
}

export function putMockExam(user: TestUser, overrides: Partial<MockExam> = {}) {
  const exam = buildExamUpload(overrides);
  return user.sendRequest('PUT', `/mock-exams/${exam.id}`, exam);
}

export function postReport(user: TestUser, overrides: Partial<ContentReport> = {}) {
  const report = {
    id: 'report1',
    questionId: 'q1',
    reason: 'Gabarito errado',
    createdAt: PAST_TIME,
  };
  return user.sendRequest('POST', '/reports', { ...report, ...overrides });
}

export function putProfile(user: TestUser, overrides: Partial<ProfileEdit> = {}) {
  const edit = { displayName: 'Ana', level: 'higher', examDate: null, dailyGoal: 20 };
  return user.sendRequest('PUT', '/profile', { ...edit, ...overrides });
}

export async function getSyncPage(user: TestUser, since?: string): Promise<SyncPage> {
  const response = await user.sendRequest('GET', since ? `/sync?since=${since}` : '/sync');
  if (response.statusCode !== 200) throw new Error(`GET /sync failed: ${response.body}`);
  return response.json<SyncPage>();
}

export async function listSyncPages(user: TestUser, since?: string): Promise<SyncPage[]> {
  const page = await getSyncPage(user, since);
  return page.hasMore ? [page, ...(await listSyncPages(user, page.cursor))] : [page];
}
