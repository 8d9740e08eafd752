import { expect } from 'vitest';

import type { Api } from '../../src/lib/api/createApi';
import { buildAttempt } from '../builders/progressBuilders';
import { describeContract } from './describeContract';
import { fetchFirstTopic } from './packReaders';

/** Uploads an attempt and resolves to the cursor after it. */
async function syncAttempt(api: Api, questionId: string): Promise<string> {
  await api.sync.postAttempts([buildAttempt({ questionId })]);
  return (await api.sync.getSyncPage()).cursor;
}

async function fetchUpdates(api: Api, cursor: string) {
  return (await api.sync.getSyncPage(cursor)).questionUpdates;
}

describeContract('questionUpdates', (it) => {
  it('reports a corrected key', async ({ server, api, source, question }) => {
    const cursor = await syncAttempt(api, question.id);

    await server.editQuestion(question.id, { ...source, answerKey: 'C' });

    expect(await fetchUpdates(api, cursor)).toEqual([
      { ...question, status: 'active', answerKey: 'C', updatedAt: expect.any(String) },
    ]);
  });

  it.for(['annulled', 'removed'] as const)(
    'reports the status %s',
    async (status, { server, api, question }) => {
      const cursor = await syncAttempt(api, question.id);

      await server.setQuestionStatus(question.id, status);

      expect(await fetchUpdates(api, cursor)).toMatchObject([{ id: question.id, status }]);
    },
  );

  it('reports a move to another topic', async ({ server, api, source, question }) => {
    const cursor = await syncAttempt(api, question.id);

    await server.editQuestion(question.id, { ...source, topic: 'regencia' });

    const newTopic = await fetchFirstTopic(api, question.subjectId);
    expect(await fetchUpdates(api, cursor)).toMatchObject([{ topicId: newTopic.id }]);
  });

  it('omits an edit of the text alone', async ({ server, api, source, question }) => {
    const cursor = await syncAttempt(api, question.id);

    await server.editQuestion(question.id, { ...source, stem: 'Enunciado corrigido.' });

    expect(await fetchUpdates(api, cursor)).toEqual([]);
  });

  it('omits a question that the user has no record of', async ({ server, api, question }) => {
    const { cursor } = await api.sync.getSyncPage();

    await server.setQuestionStatus(question.id, 'annulled');

    expect(await fetchUpdates(api, cursor)).toEqual([]);
  });

  it('does not repeat an update', async ({ server, api, question }) => {
    const cursor = await syncAttempt(api, question.id);
    await server.setQuestionStatus(question.id, 'annulled');

    const page = await api.sync.getSyncPage(cursor);

    expect(await fetchUpdates(api, page.cursor)).toEqual([]);
  });

  it('covers an attempt uploaded after the change', async ({ server, api, question }) => {
    await server.setQuestionStatus(question.id, 'annulled');
    const { cursor } = await api.sync.getSyncPage();

    await api.sync.postAttempts([buildAttempt({ questionId: question.id })]);

    expect(await fetchUpdates(api, cursor)).toMatchObject([{ status: 'annulled' }]);
  });
});
