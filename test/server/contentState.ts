import type {
  ChunkReference,
  PackManifest,
  Question,
  Subject,
  SubjectIconName,
} from '@certame/contract';

import type { EncodedChunk } from '../../backend/src/content/chunks/encodeChunks';
import type { TestGuide } from '../builders/contentBuilders';
import { RouteError } from './routing';

export type SubjectDetails = {
  id: string;
  name: string;
  icon?: SubjectIconName;
  /** By topic id. A topic without an entry is named by its id. */
  topicNames?: Record<string, string>;
};

export type QuestionEntry = {
  question: Question;
  chunkNumber: number;
  /** The content revision that last changed status, key, subject, topic or board; 0 if none. */
  changeRevision: number;
};

export function createContentState() {
  return {
    revision: 0,
    subjectDetails: new Map<string, SubjectDetails>(),
    boardNames: new Map<string, string>(),
    questions: new Map<string, QuestionEntry>(),
    /** How many questions were ever assigned to each topic's chunks. */
    allocationCountsByTopic: new Map<string, number>(),
    guidesByTopicId: new Map<string, TestGuide>(),
    packs: new Map<string, { subject: Subject; manifest: PackManifest }>(),
    chunks: new Map<string, EncodedChunk>(),
    freeChunkHashes: new Set<string>(),
  };
}

export type ContentState = ReturnType<typeof createContentState>;

export function getPublishedQuestion(state: ContentState, questionId: string): Question {
  const entry = state.questions.get(questionId);
  if (!entry) throw new RouteError('question_not_found', `Unknown questionId ${questionId}`);
  return entry.question;
}

export function getPublishedChunk(state: ContentState, hash: string): EncodedChunk {
  const chunk = state.chunks.get(hash);
  if (!chunk) throw new RouteError('chunk_not_found', `Unknown chunk hash ${hash}`);
  return chunk;
}

export function storeChunk(state: ContentState, chunk: EncodedChunk): ChunkReference {
  state.chunks.set(chunk.hash, chunk);
  return { hash: chunk.hash, size: chunk.size };
}
