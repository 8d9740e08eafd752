import { MAX_QUESTIONS_PER_CHUNK, type FigureChunk, type Question } from '@certame/contract';

import { encodeFigureChunk } from '../../backend/src/content/chunks/encodeChunks';
import type { Clock } from '../../src/lib/services/dataServices';
import type { TestGuide } from '../builders/contentBuilders';
import {
  getPublishedQuestion,
  storeChunk,
  type ContentState,
  type SubjectDetails,
} from './contentState';
import { listPackChunks, rebuildPack } from './packs';

const SYNCED_FIELDS = ['status', 'answerKey', 'subjectId', 'topicId', 'boardId'] as const;

function allocateChunkNumber(state: ContentState, { subjectId, topicId }: Question): number {
  const topicKey = `${subjectId}/${topicId}`;
  const allocationCount = state.allocationCountsByTopic.get(topicKey) ?? 0;
  state.allocationCountsByTopic.set(topicKey, allocationCount + 1);
  return Math.floor(allocationCount / MAX_QUESTIONS_PER_CHUNK);
}

/** Returns the ids of the subjects that change. */
function saveQuestion(state: ContentState, question: Question): string[] {
  state.boardNames.set(question.boardId, question.boardName);
  const entry = state.questions.get(question.id);
  if (!entry) {
    const chunkNumber = allocateChunkNumber(state, question);
    state.questions.set(question.id, { question, chunkNumber, changeRevision: 0 });
    return [question.subjectId];
  }
  const previousQuestion = entry.question;
  const changedFields = SYNCED_FIELDS.filter(
    (field) => previousQuestion[field] !== question[field],
  );
  entry.question = question;
  if (changedFields.length > 0) entry.changeRevision = state.revision;
  if (changedFields.includes('subjectId') || changedFields.includes('topicId')) {
    entry.chunkNumber = allocateChunkNumber(state, question);
  }
  return [previousQuestion.subjectId, question.subjectId];
}

/** The operator's actions. Each raises the version of the subjects that it changes. */
export function createContentPublisher(state: ContentState, clock: Clock) {
  const getTimestamp = () => clock.getNow().toISOString();

  /** Sets names and icon. Without it, a subject and its topics are named by their ids. */
  function publishSubject(details: SubjectDetails): void {
    state.subjectDetails.set(details.id, details);
    if (state.packs.has(details.id)) rebuildPack(state, details.id, getTimestamp());
  }

  /** Adds or replaces questions by id, creating their subjects, topics and boards. */
  function publishQuestions(questions: Question[]): void {
    state.revision += 1;
    const subjectIds = new Set(questions.flatMap((question) => saveQuestion(state, question)));
    for (const subjectId of subjectIds) rebuildPack(state, subjectId, getTimestamp());
  }

  function publishGuide(guide: TestGuide): void {
    state.guidesByTopicId.set(guide.topicId, guide);
    rebuildPack(state, guide.subjectId, getTimestamp());
  }

  /** A change of `subjectId` or `topicId` moves the question. */
  function updateQuestion(questionId: string, changes: Partial<Question>): void {
    const question = getPublishedQuestion(state, questionId);
    // Devices order a question's versions by `updatedAt`, and a test clock may not advance.
    const editTime = Math.max(clock.getNow().getTime(), Date.parse(question.updatedAt) + 1);
    publishQuestions([{ ...question, updatedAt: new Date(editTime).toISOString(), ...changes }]);
  }

  /** Deletes the chunks that no current manifest lists, as the backend does after 7 days. */
  function expireReplacedChunks(): void {
    const topics = [...state.packs.values()].flatMap((pack) => pack.manifest.topics);
    const currentHashes = new Set(listPackChunks(topics, 'premium').map((chunk) => chunk.hash));
    for (const hash of state.chunks.keys()) {
      if (!currentHashes.has(hash)) state.chunks.delete(hash);
    }
  }

  return {
    publishSubject,
    publishQuestions,
    publishGuide,
    /** Returns the hash to list in a question's or a guide section's `figureHashes`. */
    publishFigure: (figure: FigureChunk) => storeChunk(state, encodeFigureChunk(figure)).hash,
    updateQuestion,
    annulQuestion: (questionId: string) => updateQuestion(questionId, { status: 'annulled' }),
    removeQuestion: (questionId: string) => updateQuestion(questionId, { status: 'removed' }),
    expireReplacedChunks,
  };
}
