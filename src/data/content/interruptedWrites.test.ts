import { expect, it } from 'vitest';

import { buildReference, createContentFixture } from '../../../test/support/contentFixture';
import { ignoreError } from '../../lib/appError';
import type { ContentRepository } from './contentTypes';

/** The update below makes fewer writes than this, so every interruption point is covered. */
const WRITE_COUNTS = Array.from({ length: 18 }, (_value, index) => index);
/** These questions are in different chunks. */
const EDITED_IDS = ['crase-1', 'crase-60'];

/** Corrects two keys from A to C, and simulates process death after `writeCount` writes. */
async function interruptUpdate(writeCount: number) {
  const fixture = await createContentFixture();
  await fixture.content.startDownload('portugues');
  for (const id of EDITED_IDS) fixture.server.content.updateQuestion(id, { answerKey: 'C' });
  let remainingCount = writeCount;
  fixture.storage.onWrite = () => {
    if (remainingCount-- <= 0) throw new Error('Process terminated');
  };
  await fixture.content.syncContent().catch(ignoreError);
  const content = await fixture.reopenRepository();
  fixture.storage.onWrite = () => {};
  return { ...fixture, content };
}

async function loadAnswerKeys(content: ContentRepository): Promise<string> {
  const questions = await Promise.all(
    EDITED_IDS.map((id) => content.loadQuestion(buildReference(id))),
  );
  return questions.map((question) => question?.answerKey).join('');
}

it.each(WRITE_COUNTS)(
  'serves one whole version offline after an update stops at write %i',
  async (writeCount) => {
    const { content, disconnectNetwork } = await interruptUpdate(writeCount);

    disconnectNetwork();

    expect(await loadAnswerKeys(content)).toBeOneOf(['AA', 'CC']);
  },
);

it.each(WRITE_COUNTS)('completes an update that stopped at write %i', async (writeCount) => {
  const { content, disconnectNetwork } = await interruptUpdate(writeCount);

  await content.syncContent();
  disconnectNetwork();

  expect(await loadAnswerKeys(content)).toBe('CC');
});
