import { expect, it } from 'vitest';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import {
  buildReference,
  createContentFixture,
  getDownload,
  publishLargeFigures,
} from '../../../test/support/contentFixture';

it('fetches one chunk after one edit', async () => {
  const { server, content, clearRequestLog, listRequestedHashes } = await createContentFixture();
  await content.startDownload('portugues');
  server.content.updateQuestion('crase-1', { answerKey: 'C' });
  clearRequestLog();

  await content.syncContent();

  expect(listRequestedHashes()).toHaveLength(1);
});

it('serves an annulment offline after a sync', async () => {
  const { server, content, disconnectNetwork } = await createContentFixture();
  await content.startDownload('portugues');
  await content.loadQuestion(buildReference('crase-1'));
  server.content.annulQuestion('crase-1');

  await content.syncContent();
  disconnectNetwork();

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({
    status: 'annulled',
  });
});

it('deletes the chunk that an update replaced', async () => {
  const { server, content, listStoredHashes } = await createContentFixture();
  await content.startDownload('portugues');
  const previousHashes = listStoredHashes();
  server.content.updateQuestion('crase-1', { answerKey: 'C' });

  await content.syncContent();

  expect(previousHashes.filter((hash) => !listStoredHashes().includes(hash))).toHaveLength(1);
});

it('increments the revision when it updates a subject', async () => {
  const { server, content } = await createContentFixture();
  await content.startDownload('portugues');
  const { revision } = content.state.getState();
  server.content.updateQuestion('crase-1', { answerKey: 'C' });

  await content.syncContent();

  expect(content.state.getState().revision).toBe(revision + 1);
});

it('requests only the catalog when nothing changed', async () => {
  const { server, content, clearRequestLog } = await createContentFixture();
  await content.startDownload('portugues');
  clearRequestLog();

  await content.syncContent();

  expect(server.requestLog.map(({ route }) => route)).toEqual(['GET /subjects']);
});

it('updates the sync time of an unchanged subject', async () => {
  const { clock, content } = await createContentFixture();
  await content.startDownload('portugues');
  clock.getNow = () => new Date('2027-01-12T08:00:00.000Z');

  await content.syncContent();

  expect(getDownload(content)?.pack?.syncedAt).toBe('2027-01-12T08:00:00.000Z');
});

it('serves the installed version offline after an update stops at 60%', async () => {
  const { server, content, reopenRepository, disconnectNetwork } = await createContentFixture();
  await content.startDownload('portugues');
  server.content.updateQuestion('crase-1', { answerKey: 'C' });
  publishLargeFigures(server, 5);
  server.injectFault({ type: 'unreachable', route: 'GET /chunks', skipCount: 3 });
  await expect(content.syncContent()).rejects.toMatchObject({ code: 'network_unavailable' });

  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  expect(await reopenedContent.loadQuestion(buildReference('crase-1'))).toMatchObject({
    answerKey: 'A',
  });
});

it('resumes an update that stopped at 60% without refetching', async () => {
  const { server, content, reopenRepository, clearRequestLog, listRequestedHashes } =
    await createContentFixture();
  await content.startDownload('portugues');
  server.content.updateQuestion('crase-1', { answerKey: 'C' });
  publishLargeFigures(server, 5);
  server.injectFault({ type: 'unreachable', route: 'GET /chunks', skipCount: 3 });
  await expect(content.syncContent()).rejects.toMatchObject({ code: 'network_unavailable' });
  const reopenedContent = await reopenRepository();
  server.removeAllFaults();
  clearRequestLog();

  await reopenedContent.syncContent();

  // The last 2 of the 5 figures, and their question chunk.
  expect(listRequestedHashes()).toHaveLength(3);
  expect(getDownload(reopenedContent)?.pack?.version).toBe(3);
});

it('keeps the chunks of an interrupted first download through a garbage collection', async () => {
  const { server, content, reopenRepository, clearRequestLog, listRequestedHashes } =
    await createContentFixture([
      ...buildQuestions(1),
      ...buildQuestions(1, { subjectId: 'direito', topicId: 'atos' }),
    ]);
  await content.startDownload('direito');
  publishLargeFigures(server, 5);
  server.injectFault({ type: 'unreachable', route: 'GET /chunks', skipCount: 3 });
  await content.startDownload('portugues');
  const reopenedContent = await reopenRepository();
  server.removeAllFaults();
  clearRequestLog();

  await reopenedContent.removeDownload('direito');
  await reopenedContent.syncContent();

  // The last 2 of the 5 figures, and their question chunk.
  expect(listRequestedHashes()).toHaveLength(3);
});

it('keeps the installed version when an update is cancelled', async () => {
  const { server, content } = await createContentFixture();
  await content.startDownload('portugues');
  server.content.updateQuestion('crase-1', { answerKey: 'C' });
  const fault = server.injectFault({ type: 'hang', route: 'GET /chunks' });
  const sync = content.syncContent();
  await fault.waitForRequest();

  await content.cancelDownload('portugues');
  await sync;

  expect(getDownload(content)).toMatchObject({
    pack: { version: 1 },
    progress: null,
    errorCode: null,
  });
});

it('keeps the installed version when an update fills the storage', async () => {
  const { server, storage, content, disconnectNetwork } = await createContentFixture();
  await content.startDownload('portugues');
  publishLargeFigures(server, 10);
  storage.capacityBytes = 3_000_000;

  await expect(content.syncContent()).rejects.toMatchObject({ code: 'storage_full' });
  disconnectNetwork();

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({ figureHashes: [] });
});

it('updates the other subjects when one fails', async () => {
  const { server, content } = await createContentFixture([
    ...buildQuestions(1),
    ...buildQuestions(1, { subjectId: 'direito', topicId: 'atos' }),
  ]);
  await content.startDownload('portugues');
  await content.startDownload('direito');
  server.content.annulQuestion('crase-1');
  server.content.annulQuestion('atos-1');
  server.injectFault({ type: 'unreachable', route: 'GET /chunks', requestCount: 1 });

  await expect(content.syncContent()).rejects.toThrow();

  const downloads = Object.values(content.state.getState().downloads);
  expect(downloads.map(({ pack }) => pack?.version).sort()).toEqual([1, 2]);
});

it('does not restore a download that is removed during the sync', async () => {
  const { server, content } = await createContentFixture();
  await content.startDownload('portugues');
  server.content.updateQuestion('crase-1', { answerKey: 'C' });

  await Promise.all([content.syncContent(), content.removeDownload('portugues')]);

  expect(getDownload(content)).toBeUndefined();
});
