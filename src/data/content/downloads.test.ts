import { expect, it, vi } from 'vitest';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import {
  buildReference,
  createContentFixture,
  getDownload,
  publishLargeFigures,
} from '../../../test/support/contentFixture';

it('reports the installed pack', async () => {
  const { content } = await createContentFixture();

  await content.startDownload('portugues');

  expect(getDownload(content)).toEqual({
    pack: {
      version: 1,
      sizeBytes: content.state.getState().catalog?.subjects[0]?.sizeBytes,
      questionCount: 60,
      syncedAt: '2027-01-11T12:00:00.000Z',
      hasPremiumChunks: false,
    },
    progress: null,
    errorCode: null,
  });
});

it('reports progress in bytes after each batch', async () => {
  const { server, content } = await createContentFixture();
  publishLargeFigures(server, 4);
  const percentages = new Set<number>();
  content.state.subscribe(() => {
    const progress = getDownload(content)?.progress;
    if (progress) percentages.add(Math.round((100 * progress.storedBytes) / progress.totalBytes));
  });

  await content.startDownload('portugues');

  expect([...percentages]).toEqual([0, 25, 50, 75, 100]);
});

it('loads all of 5,000 questions after a restart offline', async () => {
  const questions = buildQuestions(5_000, { passage: 'Texto de apoio. '.repeat(100) });
  const { content, reopenRepository, disconnectNetwork } = await createContentFixture(questions);
  await content.startDownload('portugues');
  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  const loadedQuestions = [];
  for (const question of questions)
    loadedQuestions.push(await reopenedContent.loadQuestion(question));

  expect(loadedQuestions).toEqual(questions);
});

it('downloads 300 topics of one question each in 6 batches', async () => {
  const questions = buildQuestions(300).map((question) => ({ ...question, topicId: question.id }));
  const { server, content, listStoredHashes } = await createContentFixture(questions);

  await content.startDownload('portugues');

  expect(listStoredHashes()).toHaveLength(600);
  expect(server.listRequests('GET /chunks')).toHaveLength(6);
});

it('installs a manifest larger than the per-value limit', async () => {
  const { server, content, reopenRepository, disconnectNetwork } = await createContentFixture();
  server.content.publishSubject({
    id: 'portugues',
    name: 'Português',
    topicNames: { crase: 'ã'.repeat(1_500_000) },
  });
  await content.startDownload('portugues');

  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  expect(await reopenedContent.loadQuestion(buildReference('crase-1'))).toMatchObject({
    id: 'crase-1',
  });
});

it('reports a connection failure as the error code', async () => {
  const { content, disconnectNetwork } = await createContentFixture();
  disconnectNetwork();

  await content.startDownload('portugues');

  expect(getDownload(content)).toEqual({
    pack: null,
    progress: null,
    errorCode: 'network_unavailable',
  });
});

it('discards a cancelled first download', async () => {
  const { server, content, listStoredHashes } = await createContentFixture();
  publishLargeFigures(server, 3);
  const fault = server.injectFault({
    type: 'hang',
    route: 'GET /chunks',
    skipCount: 1,
    requestCount: 1,
  });
  void content.startDownload('portugues');
  await fault.waitForRequest();

  await content.cancelDownload('portugues');

  expect(getDownload(content)).toBeUndefined();
  expect(listStoredHashes()).toEqual([]);
});

it('completes a download that is started again during its cancellation', async () => {
  const { server, content, listStoredHashes } = await createContentFixture();
  publishLargeFigures(server, 3);
  const fault = server.injectFault({
    type: 'hang',
    route: 'GET /chunks',
    skipCount: 1,
    requestCount: 1,
  });
  void content.startDownload('portugues');
  await fault.waitForRequest();

  void content.cancelDownload('portugues');
  await content.startDownload('portugues');

  expect(listStoredHashes()).toHaveLength(7);
});

it('deletes the chunks and manifests of a removed download', async () => {
  const { storage, content } = await createContentFixture();
  await content.startDownload('portugues');

  await content.removeDownload('portugues');

  expect([...storage.values.keys()].filter((key) => /chunks|Manifests/.test(key))).toEqual([]);
});

it('keeps the chunks that a removed download shares with an installed one', async () => {
  const { server, content, listStoredHashes } = await createContentFixture([
    ...buildQuestions(1),
    ...buildQuestions(1, { subjectId: 'direito', topicId: 'atos' }),
  ]);
  const figureHashes = publishLargeFigures(server, 2);
  server.content.updateQuestion('atos-1', { figureHashes });
  await content.startDownload('direito');
  await content.startDownload('portugues');

  await content.removeDownload('direito');

  expect(listStoredHashes()).toEqual(expect.arrayContaining(figureHashes));
});

it('keeps the chunks that a removed download shares with a running one', async () => {
  const { server, content, listStoredHashes } = await createContentFixture([
    ...buildQuestions(1),
    ...buildQuestions(1, { subjectId: 'direito', topicId: 'atos' }),
  ]);
  const figureHashes = publishLargeFigures(server, 2);
  server.content.updateQuestion('atos-1', { figureHashes });
  await content.startDownload('direito');
  const fault = server.injectFault({ type: 'holdResponse', route: 'GET /chunks' });
  const download = content.startDownload('portugues');
  await fault.waitForRequest();

  await content.removeDownload('direito');
  fault.removeFault();
  await download;

  expect(listStoredHashes()).toEqual(expect.arrayContaining(figureHashes));
});

it('writes nothing after the repository is closed', async () => {
  const { server, storage, content } = await createContentFixture();
  publishLargeFigures(server, 3);
  const fault = server.injectFault({ type: 'holdResponse', route: 'GET /chunks' });
  const download = content.startDownload('portugues');
  await fault.waitForRequest();

  await content.closeRepository();
  storage.onWrite = vi.fn();
  fault.removeFault();
  await download;

  expect(storage.onWrite).not.toHaveBeenCalled();
});
