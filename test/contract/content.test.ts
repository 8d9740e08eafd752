import { expect } from 'vitest';

import { nodeCrypto } from '../fakes/nodeCrypto';
import { describeContract } from './describeContract';
import { fetchContents, fetchFirstTopic, fetchQuestions, fetchSubject } from './packReaders';

describeContract('catalog', (it) => {
  it('lists a new subject with its topics', async ({ api, question }) => {
    expect(await fetchSubject(api, question.subjectId)).toMatchObject({
      version: 1,
      questionCount: 1,
      topics: [{ id: question.topicId, name: 'crase', questionCount: 1, hasGuide: false }],
    });
  });

  it("lists a question's board", async ({ api, question }) => {
    const catalog = await api.content.getCatalog();

    expect(catalog?.body.boards).toEqual([{ id: question.boardId, name: expect.any(String) }]);
  });

  it('responds 304 to the current ETag', async ({ api }) => {
    const catalog = await api.content.getCatalog();

    expect(await api.content.getCatalog(catalog?.etag)).toBeNull();
  });

  it('changes its ETag after a publication', async ({ server, api, source }) => {
    const catalog = await api.content.getCatalog();

    await server.publishQuestions([source]);

    expect(await api.content.getCatalog(catalog?.etag)).not.toBeNull();
  });

  it('raises the version of an edited subject', async ({ server, api, source, question }) => {
    await server.editQuestion(question.id, { ...source, stem: 'Enunciado corrigido.' });

    expect((await fetchSubject(api, question.subjectId))?.version).toBe(2);
  });

  it('keeps the version of an unchanged subject', async ({ server, api, source, question }) => {
    await server.publishQuestions([{ ...source, subject: 'other-subject' }]);

    expect((await fetchSubject(api, question.subjectId))?.version).toBe(1);
  });

  it('omits a subject whose only question was removed', async ({ server, api, question }) => {
    await server.setQuestionStatus(question.id, 'removed');

    expect(await fetchSubject(api, question.subjectId)).toBeUndefined();
  });
});

describeContract('pack', (it) => {
  it('responds 304 to the current ETag', async ({ api, question }) => {
    const manifest = await api.content.getManifest(question.subjectId);

    expect(await api.content.getManifest(question.subjectId, manifest?.etag)).toBeNull();
  });

  it('serves the new manifest to an outdated ETag', async ({ server, api, question }) => {
    const oldManifest = await api.content.getManifest(question.subjectId);
    await server.setQuestionStatus(question.id, 'annulled');

    const manifest = await api.content.getManifest(question.subjectId, oldManifest?.etag);

    expect(manifest?.body.version).toBe(2);
  });

  it('refuses an unknown subject', async ({ api }) => {
    const request = api.content.getManifest('unknown');

    await expect(request).rejects.toMatchObject({ status: 404, code: 'subject_not_found' });
  });

  it('serves a question in its chunk', async ({ api, question }) => {
    expect(await fetchQuestions(api, question.subjectId)).toMatchObject([
      { ...question, stem: 'Enunciado.', answerKey: 'A', status: 'active' },
    ]);
  });

  it("lists a question's chunk number in the index", async ({ api, question }) => {
    const { indexChunks, questionChunks } = await fetchFirstTopic(api, question.subjectId);

    const [content = ''] = await fetchContents(api, indexChunks);

    expect(JSON.parse(content)).toMatchObject({
      ids: question.id,
      chunkNumbers: { values: [questionChunks[0]?.number], codes: '0' },
    });
  });

  it('references a chunk by its hash and size', async ({ api, question }) => {
    const { questionChunks } = await fetchFirstTopic(api, question.subjectId);

    const [content = ''] = await fetchContents(api, questionChunks);

    const hash = (await nodeCrypto.computeSha256(content)).slice(0, 20);
    expect(questionChunks).toMatchObject([{ hash, size: content.length }]);
  });

  it('changes one question chunk for one edit', async ({ server, api, source, question }) => {
    await server.publishQuestions(Array.from({ length: 60 }, () => source));
    const oldTopic = await fetchFirstTopic(api, question.subjectId);
    const oldHashes = oldTopic.questionChunks.map((chunk) => chunk.hash);

    await server.editQuestion(question.id, { ...source, stem: 'Enunciado corrigido.' });

    const { questionChunks } = await fetchFirstTopic(api, question.subjectId);
    expect(questionChunks.map(({ hash }) => oldHashes.includes(hash))).toEqual([false, true, true]);
  });

  it('keeps serving a replaced chunk', async ({ server, api, source, question }) => {
    const { questionChunks } = await fetchFirstTopic(api, question.subjectId);

    await server.editQuestion(question.id, { ...source, stem: 'Enunciado corrigido.' });

    expect(await fetchContents(api, questionChunks)).toHaveLength(1);
  });

  it('keeps an annulled question', async ({ server, api, question }) => {
    await server.setQuestionStatus(question.id, 'annulled');

    expect(await fetchQuestions(api, question.subjectId)).toMatchObject([{ status: 'annulled' }]);
  });

  it('omits a removed question', async ({ server, api, source, question }) => {
    await server.publishQuestions([{ ...source, stem: 'Outra.' }]);

    await server.setQuestionStatus(question.id, 'removed');

    expect(await fetchQuestions(api, question.subjectId)).toMatchObject([{ stem: 'Outra.' }]);
  });

  it('lists the id of a removed question', async ({ server, api, source, question }) => {
    await server.publishQuestions([{ ...source, stem: 'Outra.' }]);

    await server.setQuestionStatus(question.id, 'removed');

    const manifest = await api.content.getManifest(question.subjectId);
    expect(manifest?.body.removedQuestionIds).toEqual([question.id]);
  });

  it('omits figureChunks from a chunk without figures', async ({ api, question }) => {
    const { questionChunks } = await fetchFirstTopic(api, question.subjectId);

    expect(questionChunks[0]).not.toHaveProperty('figureChunks');
  });

  it('refuses an unknown chunk hash', async ({ api }) => {
    const request = api.content.getChunks(['0'.repeat(20)]);

    await expect(request).rejects.toMatchObject({ status: 404, code: 'chunk_not_found' });
  });
});
