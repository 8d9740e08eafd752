import { setTimeout as waitMs } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { createRandomSource } from '../../../bench/support/textGenerator';
import { buildGuide, buildQuestions } from '../../../test/builders/contentBuilders';
import {
  buildFigure,
  buildReference,
  createContentFixture,
} from '../../../test/support/contentFixture';
import { shuffleItems } from '../../domain/content/shuffleItems';

const SEEDS = [1, 2, 3, 4, 5];
const MAX_DELAY_MS = 4;

/** Overlaps every kind of operation on two subjects that share a figure. */
async function runOverlappingOperations(seed: number) {
  const fixture = await createContentFixture();
  const { server, storage, content, userId } = fixture;
  const getRandom = createRandomSource(seed);
  const figureHashes = [server.content.publishFigure(buildFigure('shared'))];
  server.content.publishQuestions(
    buildQuestions(60, { subjectId: 'direito', topicId: 'atos', figureHashes }),
  );
  server.content.updateQuestion('crase-1', { figureHashes });
  server.content.publishGuide(buildGuide());
  server.entitlements.grantPremium(userId);
  await content.refreshCatalog();
  storage.onWrite = () => waitMs(getRandom() * MAX_DELAY_MS);

  const references = [buildReference('crase-1'), buildReference('atos-1', 'direito')];
  const operations = [...references, ...references].flatMap((reference) => [
    () => content.startDownload(reference.subjectId),
    () => content.cancelDownload(reference.subjectId),
    () => content.removeDownload(reference.subjectId),
    () => content.pinQuestions(reference.id, [reference]),
    () => content.unpinQuestions(reference.id),
    () => content.setPremiumAccess(getRandom() < 0.5),
    () => content.syncContent(),
    async () => server.content.updateQuestion(reference.id, { stem: String(getRandom()) }),
  ]);
  const tasks = [];
  for (const runOperation of shuffleItems(operations, getRandom)) {
    tasks.push(runOperation());
    await waitMs(getRandom() * MAX_DELAY_MS * 5);
  }
  await Promise.all([
    ...tasks,
    content.startDownload('portugues'),
    content.removeDownload('direito'),
    content.setPremiumAccess(false),
  ]);
  await content.syncContent();
  return { ...fixture, figureHashes };
}

it.each(SEEDS)('leaves an installed pack complete with seed %i', async (seed) => {
  const { figureHashes, disconnectNetwork, reopenRepository } =
    await runOverlappingOperations(seed);

  disconnectNetwork();
  const content = await reopenRepository();

  expect(await Promise.all(buildQuestions(60).map(content.loadQuestion))).not.toContain(null);
  expect(await Promise.all(figureHashes.map(content.loadFigure))).toEqual([buildFigure('shared')]);
});

it.each(SEEDS)('leaves no premium chunk after revocation with seed %i', async (seed) => {
  const { isTextStored } = await runOverlappingOperations(seed);

  expect(isTextStored('Texto da regra 4.')).toBe(false);
});
