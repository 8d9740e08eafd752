import type { GuideOutline, GuideSectionChunk } from '@certame/contract';

import { findTopic } from '../../domain/content/packChunks';
import { AppError } from '../../lib/appError';
import type { ChunkCache } from './chunkCache';
import { decodeJsonChunk } from './chunkDecoders';
import { createChunkLoader } from './chunkLoader';
import type { ContentContext } from './contentContext';
import type { ManifestLoader } from './manifestLoader';

export function createGuideLoader(
  { premiumAccess }: ContentContext,
  manifestLoader: ManifestLoader,
  chunkCache: ChunkCache,
) {
  const { loadChunk } = createChunkLoader(chunkCache, decodeJsonChunk<GuideSectionChunk>);

  async function loadGuideOutline(
    subjectId: string,
    topicId: string,
  ): Promise<GuideOutline | null> {
    return findTopic(await manifestLoader.loadManifest(subjectId), topicId)?.guide ?? null;
  }

  async function loadGuideSection(
    subjectId: string,
    topicId: string,
    sectionOrder: number,
  ): Promise<GuideSectionChunk | null> {
    const outline = await loadGuideOutline(subjectId, topicId);
    const section = outline?.sections.find(({ order }) => order === sectionOrder);
    if (!section) return null;
    if (section.isPremium && !premiumAccess.getState()) {
      throw new AppError(
        'premium_required',
        `Section ${sectionOrder} of topic ${topicId} is premium`,
      );
    }
    return loadChunk(section.chunk);
  }

  return { loadGuideOutline, loadGuideSection };
}
