import { expect } from 'vitest';

import { buildAttempt, buildAttempts } from '../builders/progressBuilders';
import { describeContract, signInUser } from './describeContract';

describeContract('attempts', (it) => {
  it("returns an attempt with its question's subject, topic and board", async ({
    api,
    question,
  }) => {
    const attempt = buildAttempt({ questionId: question.id });

    await api.sync.postAttempts([attempt]);

    const { subjectId, topicId, boardId } = question;
    expect((await api.sync.getSyncPage()).attempts).toEqual([
      { ...attempt, subjectId, topicId, boardId },
    ]);
  });

  it('keeps the first upload of an id', async ({ api, question }) => {
    const attempt = buildAttempt({ questionId: question.id, seconds: 30 });
    await api.sync.postAttempts([attempt]);

    await api.sync.postAttempts([{ ...attempt, seconds: 99 }]);

    expect((await api.sync.getSyncPage()).attempts).toMatchObject([{ seconds: 30 }]);
  });

  it('rejects only the attempt of an unknown question', async ({ api, question }) => {
    const { rejectedAttempts } = await api.sync.postAttempts([
      buildAttempt({ id: 'attempt-1', questionId: 'unknown' }),
      buildAttempt({ id: 'attempt-2', questionId: question.id }),
    ]);

    expect(rejectedAttempts).toMatchObject([{ id: 'attempt-1', code: 'question_not_found' }]);
    expect((await api.sync.getSyncPage()).attempts).toMatchObject([{ id: 'attempt-2' }]);
  });

  it('accepts an attempt of a removed question', async ({ server, api, question }) => {
    await server.setQuestionStatus(question.id, 'removed');

    const result = await api.sync.postAttempts([buildAttempt({ questionId: question.id })]);

    expect(result).toEqual({ rejectedAttempts: [] });
  });

  it('refuses a batch of 501', async ({ api }) => {
    const request = api.sync.postAttempts(buildAttempts(501));

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it("does not return another user's attempts", async ({ server, api, question }) => {
    const otherUser = await signInUser(server);

    await otherUser.api.sync.postAttempts([buildAttempt({ questionId: question.id })]);

    expect((await api.sync.getSyncPage()).attempts).toEqual([]);
  });
});

describeContract('sync cursor', (it) => {
  it('returns only what was stored after it', async ({ api, question }) => {
    await api.sync.postAttempts([buildAttempt({ id: 'attempt-1', questionId: question.id })]);
    const { cursor } = await api.sync.getSyncPage();

    await api.sync.postAttempts([buildAttempt({ id: 'attempt-2', questionId: question.id })]);

    expect((await api.sync.getSyncPage(cursor)).attempts).toMatchObject([{ id: 'attempt-2' }]);
  });

  it('splits 501 attempts into two pages', async ({ api, question }) => {
    await api.sync.postAttempts(buildAttempts(500, { questionId: question.id }));
    await api.sync.postAttempts(buildAttempts(1, { questionId: question.id }));

    const firstPage = await api.sync.getSyncPage();
    const secondPage = await api.sync.getSyncPage(firstPage.cursor);

    expect([firstPage.attempts.length, firstPage.hasMore]).toEqual([500, true]);
    expect([secondPage.attempts.length, secondPage.hasMore]).toEqual([1, false]);
  });

  it('is refused when malformed', async ({ api }) => {
    await expect(api.sync.getSyncPage('abc')).rejects.toMatchObject({ code: 'invalid_request' });
  });
});
