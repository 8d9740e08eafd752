import { expect, it, vi } from 'vitest';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import {
  buildFigure,
  buildReference,
  createContentFixture,
  publishLargeFigures,
} from '../../../test/support/contentFixture';

it('serves a pinned question offline without a download', async () => {
  const { content, reopenRepository, disconnectNetwork } = await createContentFixture();
  await content.pinQuestions('session', [buildReference('crase-1')]);
  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  expect(await reopenedContent.loadQuestion(buildReference('crase-1'))).toMatchObject({
    id: 'crase-1',
  });
});

it('serves the figure of a pinned question offline', async () => {
  const { server, content, disconnectNetwork } = await createContentFixture();
  const figureHash = server.content.publishFigure(buildFigure('chart'));
  server.content.updateQuestion('crase-1', { figureHashes: [figureHash] });

  await content.pinQuestions('session', [buildReference('crase-1')]);
  disconnectNetwork();

  expect(await content.loadFigure(figureHash)).toEqual(buildFigure('chart'));
});

it('fetches no figure of another question chunk of the topic', async () => {
  const { server, content, listRequestedHashes } = await createContentFixture();
  const figureHash = server.content.publishFigure(buildFigure('chart'));
  server.content.updateQuestion('crase-60', { figureHashes: [figureHash] });

  await content.pinQuestions('session', [buildReference('crase-1')]);

  expect(listRequestedHashes()).not.toContain(figureHash);
});

it('keeps a pinned question through cache eviction', async () => {
  const { server, content, reopenRepository, disconnectNetwork } = await createContentFixture();
  await content.pinQuestions('session', [buildReference('crase-1')]);

  for (const hash of publishLargeFigures(server, 65)) await content.loadFigure(hash);
  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  expect(await reopenedContent.loadQuestion(buildReference('crase-1'))).toMatchObject({
    id: 'crase-1',
  });
});

it('keeps a pinned question through removal of the download', async () => {
  const { content, reopenRepository, disconnectNetwork } = await createContentFixture();
  await content.startDownload('portugues');
  await content.pinQuestions('session', [buildReference('crase-1')]);

  await content.removeDownload('portugues');
  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  expect(await reopenedContent.loadQuestion(buildReference('crase-1'))).toMatchObject({
    id: 'crase-1',
  });
});

it('keeps a question that is pinned during removal of the download', async () => {
  const { content, reopenRepository, disconnectNetwork } = await createContentFixture();
  await content.startDownload('portugues');

  await Promise.all([
    content.pinQuestions('session', [buildReference('crase-1')]),
    content.removeDownload('portugues'),
  ]);
  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  expect(await reopenedContent.loadQuestion(buildReference('crase-1'))).toMatchObject({
    id: 'crase-1',
  });
});

it('keeps a pinned question through an update that removes it', async () => {
  const { server, content, reopenRepository, disconnectNetwork } = await createContentFixture();
  await content.startDownload('portugues');
  await content.pinQuestions('session', [buildReference('crase-1')]);

  server.content.removeQuestion('crase-1');
  await content.syncContent();
  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  expect(await reopenedContent.loadQuestion(buildReference('crase-1'))).toMatchObject({
    id: 'crase-1',
  });
});

it('serves a stored correction of a pinned question', async () => {
  const { server, content } = await createContentFixture();
  await content.startDownload('portugues');
  await content.pinQuestions('session', [buildReference('crase-1')]);

  server.content.updateQuestion('crase-1', { answerKey: 'C' });
  await content.syncContent();

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({ answerKey: 'C' });
});

it('serves the pinned version offline when its correction is not stored', async () => {
  const { server, content, disconnectNetwork } = await createContentFixture();
  await content.pinQuestions('session', [buildReference('crase-1')]);

  server.content.updateQuestion('crase-1', { answerKey: 'C' });
  await content.refreshCatalog();
  disconnectNetwork();

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({ answerKey: 'A' });
});

it('fetches the correction of a pinned question at a content sync', async () => {
  const { server, content, disconnectNetwork } = await createContentFixture();
  await content.pinQuestions('session', [buildReference('crase-1')]);

  server.content.updateQuestion('crase-1', { answerKey: 'C' });
  await content.syncContent();
  disconnectNetwork();

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({ answerKey: 'C' });
});

it('fetches a figure that a correction adds to a pinned question', async () => {
  const { server, content, disconnectNetwork } = await createContentFixture();
  await content.pinQuestions('session', [buildReference('crase-1')]);
  const figureHash = server.content.publishFigure(buildFigure('chart'));

  server.content.updateQuestion('crase-1', { figureHashes: [figureHash] });
  await content.syncContent();
  disconnectNetwork();

  expect(await content.loadFigure(figureHash)).toEqual(buildFigure('chart'));
});

it('pins the questions of a downloaded subject offline with one write', async () => {
  const { storage, content, disconnectNetwork } = await createContentFixture();
  await content.startDownload('portugues');
  disconnectNetwork();
  storage.onWrite = vi.fn();

  await content.pinQuestions('session', buildQuestions(60));

  expect(storage.onWrite).toHaveBeenCalledExactlyOnceWith('content/pinSets');
});

it('rejects when the chunks cannot be stored', async () => {
  const { storage, content } = await createContentFixture();
  storage.capacityBytes = storage.getUsedBytes();

  await expect(content.pinQuestions('session', [buildReference('crase-1')])).rejects.toMatchObject({
    code: 'storage_full',
  });
});

it('deletes an unreferenced chunk when it is unpinned', async () => {
  const { content, listStoredHashes } = await createContentFixture();
  await content.startDownload('portugues');
  await content.pinQuestions('session', [buildReference('crase-1')]);
  await content.removeDownload('portugues');

  await content.unpinQuestions('session');

  expect(listStoredHashes()).toEqual([]);
});

it('keeps an unpinned chunk that another owner has pinned', async () => {
  const { content, listStoredHashes } = await createContentFixture();
  await content.startDownload('portugues');
  await content.pinQuestions('session', [buildReference('crase-1')]);
  await content.pinQuestions('exam', [buildReference('crase-1')]);
  await content.removeDownload('portugues');

  await content.unpinQuestions('session');

  expect(listStoredHashes()).toHaveLength(1);
});

it('deletes a chunk that an update replaced when it is unpinned', async () => {
  const { server, content, listStoredHashes } = await createContentFixture(buildQuestions(1));
  await content.startDownload('portugues');
  await content.pinQuestions('session', [buildReference('crase-1')]);
  server.content.updateQuestion('crase-1', { answerKey: 'C' });
  await content.syncContent();

  await content.unpinQuestions('session');

  expect(listStoredHashes()).toHaveLength(2);
});

it('reads no other manifest to unpin the questions of a downloaded subject', async () => {
  const { storage, content, reopenRepository } = await createContentFixture([
    ...buildQuestions(1),
    ...buildQuestions(1, { subjectId: 'direito', topicId: 'atos' }),
  ]);
  await content.startDownload('portugues');
  await content.startDownload('direito');
  const reopenedContent = await reopenRepository();
  await reopenedContent.pinQuestions('session', [buildReference('crase-1')]);
  storage.onRead = vi.fn();

  await reopenedContent.unpinQuestions('session');

  expect(storage.onRead).not.toHaveBeenCalled();
});
