import { expect, it } from 'vitest';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import {
  buildReference,
  createContentFixture,
  getDownload,
} from '../../../test/support/contentFixture';

// Removing the only question of a subject removes the subject from the catalog.
const QUESTIONS = buildQuestions(1);

it('deletes the download of a subject that left the catalog', async () => {
  const { server, content, listStoredHashes } = await createContentFixture(QUESTIONS);
  await content.startDownload('portugues');

  server.content.removeQuestion('crase-1');
  await content.syncContent();

  expect(getDownload(content)).toBeUndefined();
  expect(listStoredHashes()).toEqual([]);
});

it('discards an interrupted download of a subject that left the catalog', async () => {
  const { server, content } = await createContentFixture(QUESTIONS);
  server.injectFault({ type: 'unreachable', route: 'GET /chunks' });
  await content.startDownload('portugues');

  server.content.removeQuestion('crase-1');
  await content.syncContent();

  expect(getDownload(content)).toBeUndefined();
});

it('clears the storage error of a subject that left the catalog', async () => {
  const { server, storage, content } = await createContentFixture(QUESTIONS);
  storage.capacityBytes = 100_000;
  await content.startDownload('portugues');

  server.content.removeQuestion('crase-1');
  await content.syncContent();

  expect(getDownload(content)).toBeUndefined();
});

it('keeps a pinned question of a subject that left the catalog', async () => {
  const { server, content, disconnectNetwork } = await createContentFixture(QUESTIONS);
  await content.startDownload('portugues');
  await content.pinQuestions('exam', QUESTIONS);

  server.content.removeQuestion('crase-1');
  await content.syncContent();
  disconnectNetwork();

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({ id: 'crase-1' });
});

it('resolves to null for a cached question of a subject that left the catalog', async () => {
  const { server, content } = await createContentFixture(QUESTIONS);
  await content.loadQuestion(buildReference('crase-1'));

  server.content.removeQuestion('crase-1');
  await content.syncContent();

  expect(await content.loadQuestion(buildReference('crase-1'))).toBeNull();
});

it('increments the revision when a cached subject leaves the catalog', async () => {
  const { server, content } = await createContentFixture(QUESTIONS);
  await content.loadQuestion(buildReference('crase-1'));

  server.content.removeQuestion('crase-1');
  await content.syncContent();

  expect(content.state.getState().revision).toBe(1);
});
