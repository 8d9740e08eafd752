import { expect, it } from 'vitest';

import {
  buildFigure,
  buildReference,
  createContentFixture,
  publishLargeFigures,
} from '../../../test/support/contentFixture';

it('serves a cached question after a restart without any request', async () => {
  const { server, content, reopenRepository, clearRequestLog } = await createContentFixture();
  await content.loadQuestion(buildReference('crase-1'));
  const reopenedContent = await reopenRepository();
  clearRequestLog();

  await reopenedContent.loadQuestion(buildReference('crase-1'));

  expect(server.requestLog).toEqual([]);
});

it('serves a question when every cache write fails', async () => {
  const { storage, content } = await createContentFixture();
  storage.capacityBytes = 0;

  expect(await content.loadQuestion(buildReference('crase-1'))).toMatchObject({ id: 'crase-1' });
});

it('empties the cache when it fills the storage', async () => {
  const { server, storage, content, listStoredHashes } = await createContentFixture();
  storage.capacityBytes = 1_000_000;

  for (const hash of publishLargeFigures(server, 3)) await content.loadFigure(hash);

  expect(listStoredHashes()).toEqual([]);
});

it('stores under 24 MB after loading 26 MB', async () => {
  const { server, storage, content } = await createContentFixture();
  for (const hash of publishLargeFigures(server, 65)) await content.loadFigure(hash);

  expect(storage.getUsedBytes()).toBeLessThan(24_000_000);
});

it('keeps a recently read chunk through an eviction', async () => {
  const { server, content, listRequestedHashes } = await createContentFixture();
  const figureHash = server.content.publishFigure(buildFigure('recent'));
  server.content.updateQuestion('crase-2', { figureHashes: [figureHash] });

  for (const hash of publishLargeFigures(server, 65)) {
    await content.loadFigure(figureHash);
    await content.loadFigure(hash);
  }

  expect(listRequestedHashes().filter((hash) => hash === figureHash)).toHaveLength(1);
});

it('keeps an evicted chunk that a download references', async () => {
  const { server, content, reopenRepository, disconnectNetwork } = await createContentFixture();
  await content.loadQuestion(buildReference('crase-1'));
  await content.startDownload('portugues');

  for (const hash of publishLargeFigures(server, 65)) await content.loadFigure(hash);
  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  expect(await reopenedContent.loadQuestion(buildReference('crase-1'))).toMatchObject({
    id: 'crase-1',
  });
});
