import { inflateSync } from 'fflate';
import { beforeEach, expect, it, vi } from 'vitest';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import { createContentFixture } from '../../../test/support/contentFixture';

vi.mock('fflate', { spy: true });

beforeEach(() => {
  vi.clearAllMocks();
});

it('inflates nothing during a download', async () => {
  const { content } = await createContentFixture();

  await content.startDownload('portugues');

  expect(inflateSync).not.toHaveBeenCalled();
});

it('inflates nothing to pin questions', async () => {
  const { content } = await createContentFixture();

  await content.pinQuestions('session', buildQuestions(60));

  expect(inflateSync).not.toHaveBeenCalled();
});

it('inflates a chunk once for its 25 questions', async () => {
  const { content } = await createContentFixture();

  for (const question of buildQuestions(25)) await content.loadQuestion(question);

  expect(inflateSync).toHaveBeenCalledOnce();
});
