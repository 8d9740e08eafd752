import type { ChunkReference, PackTopic } from '@certame/contract';

import { sumValues } from '../../backend/src/content/collections';
import { buildPackTopic } from './buildPackTopic';
import type { ContentState } from './contentState';

export function listPackChunks(topics: PackTopic[], tier: 'free' | 'premium'): ChunkReference[] {
  return topics.flatMap((topic) => [
    ...topic.indexChunks,
    ...topic.questionChunks,
    ...topic.questionChunks.flatMap((chunk) => chunk.figureChunks ?? []),
    ...(topic.guide?.sections ?? [])
      .filter((section) => tier === 'premium' || !section.isPremium)
      .flatMap((section) => [section.chunk, ...section.figureChunks]),
  ]);
}

function listTopicIds(state: ContentState, subjectId: string): string[] {
  const questions = [...state.questions.values()]
    .map((entry) => entry.question)
    .filter((question) => question.status !== 'removed');
  const topicIds = [...questions, ...state.guidesByTopicId.values()]
    .filter((item) => item.subjectId === subjectId)
    .map((item) => item.topicId);
  return [...new Set(topicIds)];
}

function listRemovedQuestionIds(state: ContentState, subjectId: string): string[] {
  return [...state.questions.values()]
    .filter(({ question }) => question.subjectId === subjectId && question.status === 'removed')
    .map(({ question }) => question.id);
}

/** Publishes the next version of a subject. */
export function rebuildPack(state: ContentState, subjectId: string, updatedAt: string): void {
  const details = state.subjectDetails.get(subjectId);
  const previousSubject = state.packs.get(subjectId)?.subject;
  const version = (previousSubject?.version ?? 0) + 1;
  const topics = listTopicIds(state, subjectId).map((id, index) => {
    const name = details?.topicNames?.[id] ?? id;
    return buildPackTopic(state, subjectId, { id, name, order: index + 1 });
  });
  for (const { hash } of listPackChunks(topics, 'free')) state.freeChunkHashes.add(hash);
  const removedQuestionIds = listRemovedQuestionIds(state, subjectId);
  state.packs.set(subjectId, {
    manifest: { subjectId, version, topics, removedQuestionIds },
    subject: {
      id: subjectId,
      name: details?.name ?? subjectId,
      order: previousSubject?.order ?? state.packs.size + 1,
      icon: details?.icon ?? 'book',
      version,
      updatedAt,
      questionCount: sumValues(topics.map((topic) => topic.questionCount)),
      sizeBytes: sumValues(listPackChunks(topics, 'premium').map((chunk) => chunk.size)),
      topics: topics.map(({ indexChunks, questionChunks, guide, ...topic }) => topic),
    },
  });
}
