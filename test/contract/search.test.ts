import { expect } from 'vitest';

import { describeContract } from './describeContract';

describeContract('search', (it) => {
  it('ignores case and accents', async ({ server, api, source }) => {
    const [question] = await server.publishQuestions([{ ...source, stem: 'Defina o pregão.' }]);

    expect(await api.content.searchQuestions({ q: 'PREGAO' })).toEqual({
      questions: [{ ...question, year: 2024, excerpt: 'Defina o pregão.' }],
      nextCursor: null,
    });
  });

  it('lists 20 results a page, newest first', async ({ server, api, source }) => {
    const sources = Array.from({ length: 21 }, () => ({ ...source, stem: 'Defina autarquia.' }));
    const [oldestQuestion] = await server.publishQuestions(sources);
    const { nextCursor } = await api.content.searchQuestions({ q: 'autarquia' });

    const page = await api.content.searchQuestions({ q: 'autarquia', cursor: nextCursor ?? '' });

    expect(page).toMatchObject({ questions: [oldestQuestion], nextCursor: null });
  });

  it('omits a removed question', async ({ server, api, source, question }) => {
    await server.editQuestion(question.id, { ...source, stem: 'Defina tombamento.' });

    await server.setQuestionStatus(question.id, 'removed');

    expect((await api.content.searchQuestions({ q: 'tombamento' })).questions).toEqual([]);
  });

  it('refuses a query under three characters', async ({ api }) => {
    const request = api.content.searchQuestions({ q: 'ab' });

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });
});
