import { expect, it } from 'vitest';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import { createContentFixture } from '../../../test/support/contentFixture';

it('shows the stored catalog after a restart offline', async () => {
  const { reopenRepository, disconnectNetwork } = await createContentFixture();
  disconnectNetwork();
  const reopenedContent = await reopenRepository();

  expect(reopenedContent.state.getState().catalog?.subjects).toMatchObject([
    { id: 'portugues', questionCount: 60 },
  ]);
});

it('shows a new subject after a refresh', async () => {
  const { server, content } = await createContentFixture();
  server.content.publishQuestions(buildQuestions(1, { subjectId: 'direito', topicId: 'atos' }));

  await content.refreshCatalog();

  expect(content.state.getState().catalog?.subjects).toMatchObject([
    { id: 'portugues' },
    { id: 'direito' },
  ]);
});

it('keeps the same catalog object when its ETag still matches', async () => {
  const { content } = await createContentFixture();
  const { catalog } = content.state.getState();

  await content.refreshCatalog();

  expect(content.state.getState().catalog).toBe(catalog);
});

it('keeps the catalog when a captive portal answers', async () => {
  const { server, content } = await createContentFixture();
  server.injectFault({ type: 'captivePortal' });

  await expect(content.refreshCatalog()).rejects.toMatchObject({ code: 'invalid_response' });

  expect(content.state.getState().catalog?.subjects).toHaveLength(1);
});

it('stores a catalog larger than the per-value limit', async () => {
  const { server, content, reopenRepository } = await createContentFixture();
  server.content.publishSubject({
    id: 'portugues',
    name: 'Português',
    topicNames: { crase: 'ã'.repeat(1_500_000) },
  });
  await content.refreshCatalog();

  const reopenedContent = await reopenRepository();

  expect(reopenedContent.state.getState().catalog?.subjects[0]?.topics[0]?.name.length).toBe(
    1_500_000,
  );
});
