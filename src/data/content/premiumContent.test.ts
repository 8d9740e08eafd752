import { expect, it, vi } from 'vitest';

import { buildGuide } from '../../../test/builders/contentBuilders';
import { createContentFixture, getDownload } from '../../../test/support/contentFixture';

it('lists the locked sections in the outline of a free user', async () => {
  const { server, content } = await createContentFixture();
  server.content.publishGuide(buildGuide());

  const outline = await content.loadGuideOutline('portugues', 'crase');

  expect(outline?.sections.map(({ isPremium }) => isPremium)).toEqual([
    false,
    false,
    false,
    true,
    true,
  ]);
});

it('refuses a premium section to a free user', async () => {
  const { server, content, disconnectNetwork } = await createContentFixture();
  server.content.publishGuide(buildGuide());
  await content.startDownload('portugues');
  disconnectNetwork();

  await expect(content.loadGuideSection('portugues', 'crase', 4)).rejects.toMatchObject({
    code: 'premium_required',
  });
});

it('adds the premium sections to a download at the sync after a purchase', async () => {
  const { server, content, userId, reopenRepository, disconnectNetwork } =
    await createContentFixture();
  server.content.publishGuide(buildGuide());
  await content.startDownload('portugues');

  server.entitlements.grantPremium(userId);
  await content.setPremiumAccess(true);
  await content.syncContent();
  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  expect(await reopenedContent.loadGuideSection('portugues', 'crase', 4)).toEqual({
    body: 'Texto da regra 4.',
    questions: [],
  });
});

it('deletes downloaded premium sections when access ends', async () => {
  const { server, content, userId, isTextStored } = await createContentFixture();
  server.content.publishGuide(buildGuide());
  server.entitlements.grantPremium(userId);
  await content.setPremiumAccess(true);
  await content.startDownload('portugues');

  await content.setPremiumAccess(false);

  expect(isTextStored('Texto da regra 4.')).toBe(false);
});

it('keeps the free sections when access ends', async () => {
  const { server, content, userId, disconnectNetwork } = await createContentFixture();
  server.content.publishGuide(buildGuide());
  server.entitlements.grantPremium(userId);
  await content.setPremiumAccess(true);
  await content.startDownload('portugues');

  await content.setPremiumAccess(false);
  disconnectNetwork();

  expect(await content.loadGuideSection('portugues', 'crase', 3)).toMatchObject({
    body: 'Texto da regra 3.',
  });
});

it('deletes cached premium sections when access ends', async () => {
  const { server, content, userId, isTextStored } = await createContentFixture();
  server.content.publishGuide(buildGuide());
  server.entitlements.grantPremium(userId);
  await content.setPremiumAccess(true);
  await content.loadGuideSection('portugues', 'crase', 4);

  await content.setPremiumAccess(false);

  expect(isTextStored('Texto da regra 4.')).toBe(false);
});

it('does not cache a premium section that arrives after access ends', async () => {
  const { server, content, userId, isTextStored } = await createContentFixture();
  server.content.publishGuide(buildGuide());
  server.entitlements.grantPremium(userId);
  await content.setPremiumAccess(true);
  const fault = server.injectFault({ type: 'holdResponse', route: 'GET /chunks', requestCount: 1 });
  const section = content.loadGuideSection('portugues', 'crase', 4);
  await fault.waitForRequest();

  await content.setPremiumAccess(false);
  fault.removeFault();
  await section;

  expect(isTextStored('Texto da regra 4.')).toBe(false);
});

it('completes a running download without premium sections when access ends', async () => {
  const { server, content, userId, isTextStored } = await createContentFixture();
  server.content.publishGuide(buildGuide());
  server.entitlements.grantPremium(userId);
  await content.setPremiumAccess(true);
  const fault = server.injectFault({ type: 'holdResponse', route: 'GET /chunks', requestCount: 1 });
  void content.startDownload('portugues');
  await fault.waitForRequest();

  await content.setPremiumAccess(false);
  fault.removeFault();
  await vi.waitUntil(() => getDownload(content)?.pack, { timeout: 30_000 });

  expect(isTextStored('Texto da regra 4.')).toBe(false);
});

it('completes an interrupted deletion after a restart', async () => {
  const { server, storage, content, userId, reopenRepository, isTextStored } =
    await createContentFixture();
  server.content.publishGuide(buildGuide());
  server.entitlements.grantPremium(userId);
  await content.setPremiumAccess(true);
  await content.startDownload('portugues');
  storage.onWrite = (key) => {
    if (key.includes('/chunks/')) throw new Error('I/O error');
  };
  await expect(content.setPremiumAccess(false)).rejects.toThrow();
  storage.onWrite = () => {};

  const reopenedContent = await reopenRepository();
  await reopenedContent.setPremiumAccess(false);

  expect(isTextStored('Texto da regra 4.')).toBe(false);
});

it('installs the free content when the server refuses the premium chunks', async () => {
  const { server, content } = await createContentFixture();
  server.content.publishGuide(buildGuide());
  await content.setPremiumAccess(true);

  await content.startDownload('portugues');

  expect(getDownload(content)).toMatchObject({
    pack: { hasPremiumChunks: false },
    errorCode: null,
  });
});

it('does not access storage when access is unchanged', async () => {
  const { storage, content } = await createContentFixture();
  await content.startDownload('portugues');
  const onAccess = vi.fn();
  storage.onRead = onAccess;
  storage.onWrite = onAccess;

  await content.setPremiumAccess(false);

  expect(onAccess).not.toHaveBeenCalled();
});
