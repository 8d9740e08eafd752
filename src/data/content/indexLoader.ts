import {
  groupItems,
  type IndexChunk,
  type PackManifest,
  type QuestionChunkReference,
  type QuestionReference,
} from '@certame/contract';

import { findQuestionChunk } from '../../domain/content/packChunks';
import { findIndexRow, getCell, type QuestionIndex } from '../../domain/content/questionIndex';
import { getErrorCode, isConnectionError } from '../../lib/appError';
import type { ChunkCache } from './chunkCache';
import { decodeJsonChunk } from './chunkDecoders';
import { createChunkLoader } from './chunkLoader';
import { findSubject, type ContentContext } from './contentContext';
import type { ManifestLoader } from './manifestLoader';

/** Up to 250,000 rows, so that a mock exam is pinned from the index that it was drawn from. */
const MAX_DECODED_INDEX_CHUNK_COUNT = 500;

export type QuestionLocation = {
  questionId: string;
  manifest: PackManifest;
  topicId: string;
  chunkNumber: number;
  chunk: QuestionChunkReference;
};

export function createIndexLoader(
  { state }: ContentContext,
  manifestLoader: ManifestLoader,
  chunkCache: ChunkCache,
) {
  const { loadChunks } = createChunkLoader(
    chunkCache,
    decodeJsonChunk<IndexChunk>,
    MAX_DECODED_INDEX_CHUNK_COUNT,
  );

  async function loadSegments(
    manifest: PackManifest,
    topicIds: string[] = [],
  ): Promise<QuestionIndex> {
    const entries = manifest.topics
      .filter((topic) => topicIds.length === 0 || topicIds.includes(topic.id))
      .flatMap((topic) => topic.indexChunks.map((chunk) => ({ chunk, topicId: topic.id })));
    const indexChunks = await loadChunks(entries.map(({ chunk }) => chunk));
    return entries.map(({ topicId }, index) => ({
      subjectId: manifest.subjectId,
      topicId,
      columns: getCell(indexChunks, index),
    }));
  }

  async function loadIndex(subjectId: string, topicIds?: string[]): Promise<QuestionIndex> {
    return loadSegments(await manifestLoader.loadManifest(subjectId), topicIds);
  }

  /** Omits the questions that `manifest` lacks. */
  async function locateInManifest(
    manifest: PackManifest,
    references: QuestionReference[],
  ): Promise<QuestionLocation[]> {
    const segments = await loadSegments(
      manifest,
      references.map((reference) => reference.topicId),
    );
    const segmentsByTopicId = groupItems(segments, (segment) => segment.topicId);
    const locations: QuestionLocation[] = [];
    for (const { id, topicId } of references) {
      // The other topics are loaded only for a question that is not in its own.
      const row =
        findIndexRow(segmentsByTopicId.get(topicId) ?? [], id) ??
        findIndexRow(await loadSegments(manifest), id);
      const chunk = row && findQuestionChunk(manifest, row);
      if (chunk) locations.push({ ...row, questionId: id, manifest, chunk });
    }
    return locations;
  }

  /** Without a connection, `storedManifest` is the latest unless the catalog shows a newer one. */
  async function loadLatestManifest(storedManifest: PackManifest): Promise<PackManifest> {
    try {
      return await manifestLoader.fetchManifest(storedManifest.subjectId);
    } catch (error) {
      const catalogVersion = findSubject(state, storedManifest.subjectId)?.version ?? 0;
      if (isConnectionError(error) && storedManifest.version >= catalogVersion)
        return storedManifest;
      throw error;
    }
  }

  async function locateInSubject(
    subjectId: string,
    references: QuestionReference[],
  ): Promise<QuestionLocation[]> {
    try {
      const manifest = await manifestLoader.loadManifest(subjectId);
      const liveReferences = references.filter(
        ({ id }) => !manifest.removedQuestionIds.includes(id),
      );
      if (liveReferences.length === 0) return [];
      const locations = await locateInManifest(manifest, liveReferences);
      if (locations.length === liveReferences.length) return locations;
      // A reference from a search or from another device can be newer than the stored manifest.
      return await locateInManifest(await loadLatestManifest(manifest), liveReferences);
    } catch (error) {
      if (getErrorCode(error) === 'subject_not_found') return [];
      throw error;
    }
  }

  /** Omits removed questions. */
  async function locateQuestions(references: QuestionReference[]): Promise<QuestionLocation[]> {
    const locations: QuestionLocation[] = [];
    for (const [subjectId, group] of groupItems(references, (reference) => reference.subjectId)) {
      locations.push(...(await locateInSubject(subjectId, group)));
    }
    return locations;
  }

  return { loadIndex, locateQuestions };
}

export type IndexLoader = ReturnType<typeof createIndexLoader>;
