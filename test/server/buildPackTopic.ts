import {
  FREE_GUIDE_SECTION_COUNT,
  MAX_QUESTIONS_PER_CHUNK,
  MAX_ROWS_PER_INDEX_CHUNK,
  groupItems,
  type ChunkReference,
  type GuideOutline,
  type PackTopic,
  type Topic,
} from '@certame/contract';

import {
  encodeGuideSectionChunk,
  encodeIndexChunk,
  encodeQuestionChunk,
} from '../../backend/src/content/chunks/encodeChunks';
import type { TestGuide } from '../builders/contentBuilders';
import {
  getPublishedChunk,
  getPublishedQuestion,
  storeChunk,
  type ContentState,
  type QuestionEntry,
} from './contentState';

const QUESTION_CHUNKS_PER_INDEX_CHUNK = MAX_ROWS_PER_INDEX_CHUNK / MAX_QUESTIONS_PER_CHUNK;

function groupEntries(entries: QuestionEntry[], chunksPerGroup: number) {
  return [...groupItems(entries, (entry) => Math.floor(entry.chunkNumber / chunksPerGroup))];
}

function listFigureChunks(state: ContentState, hashes: string[]): ChunkReference[] {
  return [...new Set(hashes)].map((hash) => ({ hash, size: getPublishedChunk(state, hash).size }));
}

function buildGuideOutline(state: ContentState, guide: TestGuide): GuideOutline {
  const sections = guide.sections.map(({ kind, title, body, questionIds, figureHashes }, index) => {
    const questions = questionIds.map((id) => {
      const { subjectId, topicId } = getPublishedQuestion(state, id);
      return { id, subjectId, topicId };
    });
    return {
      order: index + 1,
      kind,
      title,
      questionCount: questions.length,
      isPremium: index >= FREE_GUIDE_SECTION_COUNT,
      chunk: storeChunk(state, encodeGuideSectionChunk({ body, questions })),
      figureChunks: listFigureChunks(state, figureHashes),
    };
  });
  return { title: guide.title, sections };
}

/** Encodes and stores the chunks of one topic, and returns its part of the manifest. */
export function buildPackTopic(
  state: ContentState,
  subjectId: string,
  topic: Pick<Topic, 'id' | 'name' | 'order'>,
): PackTopic {
  const entries = [...state.questions.values()]
    .filter(({ question }) => question.subjectId === subjectId && question.topicId === topic.id)
    .filter(({ question }) => question.status !== 'removed');
  const guide = state.guidesByTopicId.get(topic.id);
  return {
    ...topic,
    questionCount: entries.length,
    hasGuide: guide !== undefined,
    indexChunks: groupEntries(entries, QUESTION_CHUNKS_PER_INDEX_CHUNK).map(([, group]) => {
      const rows = group.map(({ question, chunkNumber }) => ({ ...question, chunkNumber }));
      return storeChunk(state, encodeIndexChunk(rows));
    }),
    questionChunks: groupEntries(entries, 1).map(([number, group]) => {
      const questions = group.map((entry) => entry.question);
      const reference = { ...storeChunk(state, encodeQuestionChunk(questions)), number };
      const figureHashes = questions.flatMap((question) => question.figureHashes);
      if (figureHashes.length === 0) return reference;
      return { ...reference, figureChunks: listFigureChunks(state, figureHashes) };
    }),
    guide: guide ? buildGuideOutline(state, guide) : null,
  };
}
