import { expect, it } from 'vitest';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import { buildReference, createContentFixture } from '../../../test/support/contentFixture';

it('fetches one index chunk and one question chunk for a question', async () => {
  const { content, listRequestedHashes } = await createContentFixture([
    ...buildQuestions(60),
    ...buildQuestions(60, { topicId: 'verbos' }),
  ]);

  await content.loadQuestion(buildReference('verbos-30'));

  expect(listRequestedHashes()).toHaveLength(2);
});

it('shares requests between concurrent loads', async () => {
  const { server, content } = await createContentFixture();

  await Promise.all(buildQuestions(10).map(content.loadQuestion));

  expect(server.requestLog.map(({ route }) => route)).toEqual([
    'GET /subjects',
    'GET /subjects/:id/pack',
    'GET /chunks',
    'GET /chunks',
  ]);
});

it('loads the index of the given topics only', async () => {
  const { content } = await createContentFixture([
    ...buildQuestions(60),
    ...buildQuestions(60, { topicId: 'verbos' }),
  ]);

  const index = await content.loadIndex('portugues', ['verbos']);

  expect(index.map(({ topicId }) => topicId)).toEqual(['verbos']);
});

it('finds a question that moved to another topic', async () => {
  const { server, content } = await createContentFixture();
  server.content.updateQuestion('crase-1', { topicId: 'verbos' });

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({
    topicId: 'verbos',
  });
});

it('resolves to null offline for a question removed from a downloaded subject', async () => {
  const { server, content, disconnectNetwork } = await createContentFixture();
  server.content.removeQuestion('crase-1');
  await content.startDownload('portugues');
  disconnectNetwork();

  expect(await content.loadQuestion(buildReference('crase-1'))).toBeNull();
});

it('sends no request for a question removed from a downloaded subject', async () => {
  const { server, content, clearRequestLog } = await createContentFixture();
  server.content.removeQuestion('crase-1');
  await content.startDownload('portugues');
  clearRequestLog();

  await content.loadQuestion(buildReference('crase-1'));

  expect(server.requestLog).toEqual([]);
});

it('fetches no index chunk for a removed question', async () => {
  const { server, content, listRequestedHashes } = await createContentFixture();
  server.content.removeQuestion('crase-1');

  await content.loadQuestion(buildReference('crase-1'));

  expect(listRequestedHashes()).toEqual([]);
});

it('resolves to null for a subject that the server does not have', async () => {
  const { content } = await createContentFixture();

  expect(await content.loadQuestion(buildReference('atos-1', 'direito'))).toBeNull();
});

it('loads a question that is newer than the installed version', async () => {
  const { server, content } = await createContentFixture();
  await content.startDownload('portugues');
  server.content.publishQuestions(buildQuestions(1, { firstNumber: 61 }));

  expect(await content.loadQuestion(buildReference('crase-61'))).toMatchObject({ id: 'crase-61' });
});

it('rejects offline for an unknown question when the installed version is outdated', async () => {
  const { server, content, disconnectNetwork } = await createContentFixture();
  await content.startDownload('portugues');
  server.content.publishQuestions(buildQuestions(1, { firstNumber: 61 }));
  await content.refreshCatalog();
  disconnectNetwork();

  await expect(content.loadQuestion(buildReference('crase-61'))).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});

it('rejects offline for a question that is not stored', async () => {
  const { content, disconnectNetwork } = await createContentFixture();
  disconnectNetwork();

  await expect(content.loadQuestion(buildReference('crase-1'))).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});

it('retries a chunk whose previous load failed', async () => {
  const { server, content } = await createContentFixture();
  server.injectFault({ type: 'unreachable', route: 'GET /chunks', requestCount: 1 });
  await expect(content.loadQuestion(buildReference('crase-1'))).rejects.toThrow();

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({ id: 'crase-1' });
});

it('refetches the manifest when the server has deleted a chunk', async () => {
  const { server, content } = await createContentFixture();
  await content.loadIndex('portugues');
  server.content.updateQuestion('crase-1', { answerKey: 'C' });
  server.content.expireReplacedChunks();

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({ answerKey: 'C' });
});

it('serves a correction without a download once the catalog is refreshed', async () => {
  const { server, content } = await createContentFixture();
  await content.loadQuestion(buildReference('crase-1'));
  server.content.updateQuestion('crase-1', { answerKey: 'C' });

  await content.refreshCatalog();

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({ answerKey: 'C' });
});
