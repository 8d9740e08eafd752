import { groupItems, type QuestionChunkReference, type QuestionReference } from '@certame/contract';

import { splitIntoBatches } from '../../domain/content/chunkBatches';
import {
  deduplicateChunks,
  excludeHashes,
  findQuestionChunk,
  includeFigureChunks,
  listHashes,
} from '../../domain/content/packChunks';
import type { ChunkCache } from './chunkCache';
import type { ContentContext } from './contentContext';
import { listPinnedHashes, readInstalledManifest, type PinSet } from './contentRecords';
import type { IndexLoader, QuestionLocation } from './indexLoader';
import type { ManifestLoader } from './manifestLoader';
import { createTaskQueues } from './taskQueues';

function buildPinSet(ownerId: string, locations: QuestionLocation[]): PinSet {
  const figureChunks = locations.flatMap(({ chunk }) => chunk.figureChunks ?? []);
  return {
    ownerId,
    questions: locations.map(({ questionId, manifest, topicId, chunkNumber, chunk }) => ({
      id: questionId,
      subjectId: manifest.subjectId,
      topicId,
      chunkNumber,
      hash: chunk.hash,
    })),
    figureHashes: listHashes(deduplicateChunks(figureChunks)),
  };
}

/** A pin is a stored reference to a chunk, which exempts the chunk from garbage collection. */
export function createQuestionPins(
  { records, chunkStore }: ContentContext,
  manifestLoader: ManifestLoader,
  indexLoader: IndexLoader,
  chunkCache: ChunkCache,
) {
  const ownerQueues = createTaskQueues();

  /** Lists the question chunks of `locations`, except those that an installed pack guarantees. */
  async function listUninstalledChunks(
    locations: QuestionLocation[],
  ): Promise<QuestionChunkReference[]> {
    const uninstalledLocations: QuestionLocation[] = [];
    for (const [manifest, group] of groupItems(locations, (location) => location.manifest)) {
      const installedManifest = await readInstalledManifest(records, manifest.subjectId);
      if (installedManifest?.body.version !== manifest.version) uninstalledLocations.push(...group);
    }
    return uninstalledLocations.map(({ chunk }) => chunk);
  }

  async function storeMissingChunks(questionChunks: QuestionChunkReference[]): Promise<void> {
    for (const batch of splitIntoBatches(deduplicateChunks(includeFigureChunks(questionChunks)))) {
      const storedChunks = await chunkCache.readChunks(listHashes(batch));
      const missingHashes = listHashes(excludeHashes(batch, listHashes(storedChunks)));
      if (missingHashes.length > 0) await chunkCache.prefetchChunks(missingHashes);
    }
  }

  async function isPinSetInstalled(pinSet: PinSet): Promise<boolean> {
    for (const pin of pinSet.questions) {
      const manifest = await readInstalledManifest(records, pin.subjectId);
      if (!manifest || findQuestionChunk(manifest.body, pin)?.hash !== pin.hash) return false;
    }
    return true;
  }

  async function replacePinSet(ownerId: string, nextPinSet: PinSet | null): Promise<void> {
    const previousPinSet = records.pinSets.state
      .getState()
      .find((pinSet) => pinSet.ownerId === ownerId);
    if (!previousPinSet && !nextPinSet) return;
    await records.pinSets.updateValue((pinSets) => {
      const otherPinSets = pinSets.filter((pinSet) => pinSet.ownerId !== ownerId);
      return nextPinSet ? [nextPinSet, ...otherPinSets] : otherPinSets;
    });
    // A garbage collection parses every installed manifest, and cannot free an installed chunk.
    if (!previousPinSet || (await isPinSetInstalled(previousPinSet))) return;
    await chunkStore.collectGarbage(listPinnedHashes(previousPinSet));
  }

  async function pinQuestions(ownerId: string, references: QuestionReference[]): Promise<void> {
    const locations = await indexLoader.locateQuestions(references);
    const pinSet = buildPinSet(ownerId, locations);
    await chunkStore.retainChunks(listPinnedHashes(pinSet), async () => {
      await storeMissingChunks(await listUninstalledChunks(locations));
      await replacePinSet(ownerId, pinSet);
    });
  }

  /** Caches the newer versions of pinned chunks, because loading a pinned question never fetches. */
  async function fetchCorrections(): Promise<void> {
    const pins = records.pinSets.state.getState().flatMap((pinSet) => pinSet.questions);
    const chunks = await Promise.all(pins.map(manifestLoader.findReplacementChunk));
    await storeMissingChunks(chunks.filter((chunk) => chunk !== null));
  }

  return {
    fetchCorrections,
    pinQuestions: (ownerId: string, references: QuestionReference[]) =>
      ownerQueues.enqueueTask(ownerId, () => pinQuestions(ownerId, references)),
    unpinQuestions: (ownerId: string) =>
      ownerQueues.enqueueTask(ownerId, () => replacePinSet(ownerId, null)),
  };
}
