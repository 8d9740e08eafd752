import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  ANSWER,
  buildExamQuestions,
  buildExamUpload,
  getSyncPage,
  postAttempts,
  postReport,
  putMockExam,
  putNote,
  putProfile,
} from '../progress/progressRequests';
import { insertQuestions } from '../progress/questionFixtures';
import { startTestServer, type TestServer, type TestUser } from '../support/testServer';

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

function buildInvalidRequestMatcher(messagePart: string) {
  return { code: 'invalid_request', message: expect.stringContaining(messagePart) };
}

describe('a malformed request', () => {
  function putRawBody(body: string | Buffer, contentType = 'application/json') {
    const headers = { ...user.headers, 'content-type': contentType };
    return api.server.inject({ method: 'PUT', url: '/profile', body, headers });
  }

  it.each([
    ['{"level":', 'not valid JSON'],
    ['{"__proto__":{}}', 'not valid JSON'],
    ['', 'cannot be empty'],
    ['null', 'body must be object'],
    ['[]', 'body must be object'],
    ['{}', 'required properties displayName'],
  ])('is refused with the body %j', async (body, messagePart) => {
    const response = await putRawBody(body);

    expect(response.json()).toEqual(buildInvalidRequestMatcher(messagePart));
  });

  it.each(['text/plain', 'application/xml', ';'])(
    'is refused with the content type %j',
    async (contentType) => {
      const response = await putRawBody('{}', contentType);

      expect(response.json()).toEqual(buildInvalidRequestMatcher('must be application/json'));
    },
  );

  it('is refused with a body in Latin-1', async () => {
    const response = await putRawBody(Buffer.from('{"displayName":"João"}', 'latin1'));

    expect(response.json()).toEqual(buildInvalidRequestMatcher('must be encoded in UTF-8'));
  });

  it('is refused with a body over 1 MB', async () => {
    const response = await putNote(user, { text: 'a'.repeat(1_000_000) });

    expect(response.json()).toEqual({
      code: 'payload_too_large',
      message: 'body exceeds 1000000 bytes',
    });
  });

  it.each([
    'abc',
    '1',
    '-1_0',
    '1_1e3',
    '9999999999999999999999_0',
    '0_0_%00',
    '',
    '0_0&since=0_0',
  ])('is refused with the cursor %j', async (cursor) => {
    const response = await user.sendRequest('GET', `/sync?since=${cursor}`);

    expect(response.json()).toEqual(buildInvalidRequestMatcher('querystring/since'));
  });

  it.each([
    ['invalid percent-encoding', '%E0%A4%A'],
    ['an id of 200 characters', 'a'.repeat(200)],
    ['a URL over the header limit', 'a'.repeat(20_000)],
  ])('is refused with %s', async (_description, noteId) => {
    const response = await fetch(`${api.baseUrl}/notes/${noteId}`, {
      method: 'PUT',
      headers: user.headers,
    });

    expect(await response.json()).toEqual({ code: 'invalid_request', message: expect.any(String) });
  });

  it('is refused with an unknown path', async () => {
    const response = await user.sendRequest('GET', '/unknown');

    expect(response.json()).toEqual({
      code: 'route_not_found',
      message: 'No route matches GET /unknown',
    });
  });
});

describe.each([
  { field: 'text', sendText: (text: string) => putNote(user, { text }) },
  { field: 'reason', sendText: (reason: string) => postReport(user, { reason }) },
  { field: 'displayName', sendText: (displayName: string) => putProfile(user, { displayName }) },
])('the text field $field', ({ field, sendText }) => {
  it.each([
    ['a NUL character', 'a\0', 'must not contain the NUL character'],
    ['a lone surrogate', 'a\ud83d', 'must not contain a lone UTF-16 surrogate'],
    ['one grapheme of 5,001 code points', `a${'\u0301'.repeat(5_000)}`, 'must have at most'],
  ])('refuses %s', async (_description, text, problem) => {
    const response = await sendText(text);

    expect(response.json()).toEqual(buildInvalidRequestMatcher(`body/${field} ${problem}`));
  });
});

describe('a note', () => {
  it.each([
    ['2,000 emoji', '📚'.repeat(2_000)],
    ['quotes, escapes and markup', `'; -- "\\u0000" <b>$1</b>\n\u0001`],
  ])('syncs %s unchanged', async (_description, text) => {
    await putNote(user, { text });

    expect((await getSyncPage(user)).notes).toMatchObject([{ text }]);
  });
});

describe('an attempt batch', () => {
  it.each([
    ['localDate', '2027-02-29'],
    ['localDate', '0000-01-01'],
    ['answeredAt', '2027-04-31T12:00:00Z'],
    ['answeredAt', '2027-01-01T24:00:00Z'],
    ['answeredAt', '2016-12-31T23:59:60Z'],
    ['answeredAt', '2027-01-01T12:00:00+14:99'],
    ['seconds', 1_801],
    ['id', 'a\0'],
  ])('is refused when %s is %j', async (field, value) => {
    const response = await postAttempts(user, [{ [field]: value }]);

    expect(response.json()).toEqual(buildInvalidRequestMatcher(`body/attempts/0/${field}`));
  });

  it('is refused with 501 attempts', async () => {
    const response = await postAttempts(
      user,
      Array.from({ length: 501 }, () => ({})),
    );

    expect(response.json()).toEqual(buildInvalidRequestMatcher('more than 500 items'));
  });

  it('treats "constructor" as an ordinary id', async () => {
    const response = await postAttempts(user, [
      { id: 'constructor' },
      { id: 'a2', questionId: 'constructor' },
    ]);

    expect(response.json().rejectedAttempts).toEqual([
      { id: 'a2', code: 'question_not_found', message: 'Question constructor does not exist' },
    ]);
  });
});

describe('a mock exam', () => {
  it.each([
    ['constructor', 'Question constructor does not exist'],
    ['q1', 'body/questions lists question q1 twice'],
  ])('is refused when its last question is %j', async (lastId, message) => {
    const questions = buildExamQuestions(['q1', 'q2', 'q3', 'q4', lastId]);

    const response = await putMockExam(user, { questions });

    expect(response.json().message).toBe(message);
  });

  it('is refused when it would not fit in a sync page', async () => {
    const response = await putMockExam(user, { boardIds: Array(50_000).fill('aurora') });

    expect(response.json().code).toBe('payload_too_large');
  });

  it('is accepted with an unknown field nested 100,000 levels deep', async () => {
    const nestedArrays = '['.repeat(100_000) + ']'.repeat(100_000);

    const response = await api.server.inject({
      method: 'PUT',
      url: '/mock-exams/e1',
      headers: { ...user.headers, 'content-type': 'application/json' },
      body: JSON.stringify(buildExamUpload({ id: 'e1' })).replace('{', `{"extra":${nestedArrays},`),
    });

    expect(response.statusCode).toBe(200);
  });

  it('is stored without unknown fields', async () => {
    const answerWithUnknownField = { ...ANSWER, comment: '\0\ud83d' };

    await putMockExam(user, { answers: { q1: answerWithUnknownField } });

    const { exam } = await api.database
      .selectFrom('mock_exams')
      .select('exam')
      .where('user_id', '=', user.userId)
      .executeTakeFirstOrThrow();
    expect(exam.answers).toEqual({ q1: ANSWER });
  });
});
