import { expect, it } from 'vitest';

import {
  createContentFixture,
  getDownload,
  publishLargeFigures,
} from '../../../test/support/contentFixture';

it('reports storage_full when the pack does not fit', async () => {
  const { server, storage, content } = await createContentFixture();
  publishLargeFigures(server, 10);
  storage.capacityBytes = 3_000_000;

  await content.startDownload('portugues');

  expect(getDownload(content)).toEqual({ pack: null, progress: null, errorCode: 'storage_full' });
});

it('frees the space of a download that filled the storage', async () => {
  const { server, storage, content } = await createContentFixture();
  publishLargeFigures(server, 10);
  storage.capacityBytes = 3_000_000;

  await content.startDownload('portugues');

  expect(storage.getUsedBytes()).toBeLessThan(1_000);
});

it('refuses a pack that would leave under 1 MB for answers', async () => {
  const { server, storage, content } = await createContentFixture();
  publishLargeFigures(server, 5);
  storage.capacityBytes = 2_900_000;

  await content.startDownload('portugues');

  expect(getDownload(content)?.errorCode).toBe('storage_full');
});

it('keeps user data when a download fills the storage', async () => {
  const { server, storage, content } = await createContentFixture();
  publishLargeFigures(server, 10);
  storage.capacityBytes = 3_000_000;
  await storage.setItem('user/attempts', '25 unsent attempts');

  await content.startDownload('portugues');

  expect(await storage.getItem('user/attempts')).toBe('25 unsent attempts');
});
