import {
  MAX_QUESTIONS_PER_SUBJECT,
  groupItems,
  type ChunkReference,
  type PackManifest,
  type PackTopic,
  type QuestionChunkReference,
  type Topic,
} from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import type { TopicChunkRecord } from '../../database/tables/contentTables';
import { sumValues } from '../collections';
import { InvalidContentError } from '../contentErrors';
import { buildDocument } from '../documents';
import { readFigureReferences, replaceChunkReferences } from './chunkStore';
import type { Publication, UpdatedSubject } from './publication';
import { rebuildGuides } from './rebuildGuides';

function buildQuestionChunkReference(
  { hash, size, number, figure_hashes: figureHashes }: TopicChunkRecord,
  topicFigures: ChunkReference[],
): QuestionChunkReference {
  if (figureHashes.length === 0) return { hash, size, number };
  const figureChunks = topicFigures.filter((figure) => figureHashes.includes(figure.hash));
  return { hash, size, number, figureChunks };
}

async function readRemovedQuestionIds(database: Database, subjectId: string): Promise<string[]> {
  const questions = await database
    .selectFrom('topics')
    .innerJoin('questions', 'questions.topic_id', 'topics.id')
    .select('questions.id')
    .where('topics.subject_id', '=', subjectId)
    // Equivalent to status = 'removed', and covered by the index questions_by_chunk.
    .where('chunk_number', 'is', null)
    .orderBy('questions.number')
    .execute();
  return questions.map((question) => question.id);
}

/** A topic with neither questions nor a guide is omitted. */
async function buildPackTopics(database: Database, subjectId: string): Promise<PackTopic[]> {
  const subjectTopics = database.selectFrom('topics').where('subject_id', '=', subjectId);
  const topics = await subjectTopics
    .select(['id', 'name', 'sort_order as order'])
    .orderBy('sort_order')
    .execute();
  const topicChunks = await subjectTopics
    .innerJoin('topic_chunks', 'topic_chunks.topic_id', 'topics.id')
    .selectAll('topic_chunks')
    .orderBy('number')
    .execute();
  const chunksByTopicId = groupItems(topicChunks, (chunk) => chunk.topic_id);
  const guidesByTopicId = await rebuildGuides(database, subjectId);

  const packTopics: PackTopic[] = [];
  for (const topic of topics) {
    const chunks = chunksByTopicId.get(topic.id) ?? [];
    const indexChunks = chunks.filter((chunk) => chunk.kind === 'index');
    const questionChunks = chunks.filter((chunk) => chunk.kind === 'question');
    const figureHashes = questionChunks.flatMap((chunk) => chunk.figure_hashes);
    const figures = await readFigureReferences(database, figureHashes);
    packTopics.push({
      ...topic,
      questionCount: sumValues(questionChunks.map((chunk) => chunk.question_count)),
      hasGuide: guidesByTopicId.has(topic.id),
      indexChunks: indexChunks.map(({ hash, size }) => ({ hash, size })),
      questionChunks: questionChunks.map((chunk) => buildQuestionChunkReference(chunk, figures)),
      guide: guidesByTopicId.get(topic.id) ?? null,
    });
  }
  return packTopics.filter((topic) => topic.questionCount > 0 || topic.hasGuide);
}

function listSectionChunks(topics: PackTopic[], filter: { isPremium: boolean }): ChunkReference[] {
  return topics
    .flatMap((topic) => topic.guide?.sections ?? [])
    .filter((section) => section.isPremium === filter.isPremium)
    .flatMap((section) => [section.chunk, ...section.figureChunks]);
}

/** Lists each chunk once. A chunk that both free and premium content use is free. */
function listPackChunks(topics: PackTopic[]): (ChunkReference & { isPremium: boolean })[] {
  const questionChunks = topics.flatMap((topic) => topic.questionChunks);
  const freeChunks = [
    ...topics.flatMap((topic) => topic.indexChunks),
    ...questionChunks,
    ...questionChunks.flatMap((chunk) => chunk.figureChunks ?? []),
    ...listSectionChunks(topics, { isPremium: false }),
  ];
  const freeHashes = new Set(freeChunks.map((chunk) => chunk.hash));
  const allChunks = [...freeChunks, ...listSectionChunks(topics, { isPremium: true })];
  const sizesByHash = new Map(allChunks.map((chunk) => [chunk.hash, chunk.size]));
  return [...sizesByHash].map(([hash, size]) => ({ hash, size, isPremium: !freeHashes.has(hash) }));
}

function buildCatalogTopic({ id, name, order, questionCount, hasGuide }: PackTopic): Topic {
  return { id, name, order, questionCount, hasGuide };
}

async function savePack({ database, publishedAt }: Publication, manifest: PackManifest) {
  const chunks = listPackChunks(manifest.topics);
  await replaceChunkReferences(database, manifest.subjectId, chunks);
  const pack = {
    ...buildDocument(manifest),
    version: manifest.version,
    updated_at: publishedAt,
    size_bytes: sumValues(chunks.map((chunk) => chunk.size)),
    topics: JSON.stringify(manifest.topics.map(buildCatalogTopic)),
  };
  await database
    .insertInto('packs')
    .values({ ...pack, subject_id: manifest.subjectId })
    .onConflict((conflict) => conflict.column('subject_id').doUpdateSet(pack))
    .execute();
}

function assertQuestionLimit(subjectName: string, topics: PackTopic[]): void {
  const questionCount = sumValues(topics.map((topic) => topic.questionCount));
  if (questionCount <= MAX_QUESTIONS_PER_SUBJECT) return;
  throw new InvalidContentError([
    `Subject "${subjectName}" would have ${questionCount} questions; the limit is ${MAX_QUESTIONS_PER_SUBJECT}. Split it into several subjects`,
  ]);
}

/** Raises the version of each stale subject whose manifest changed, and returns those subjects. */
export async function rebuildStalePacks(publication: Publication): Promise<UpdatedSubject[]> {
  const { database } = publication;
  const updatedSubjects: UpdatedSubject[] = [];
  for (const subjectId of publication.staleSubjectIds) {
    const subject = await database
      .selectFrom('subjects')
      .leftJoin('packs', 'packs.subject_id', 'subjects.id')
      .select(['name', 'version', 'etag'])
      .where('id', '=', subjectId)
      .executeTakeFirstOrThrow();
    const topics = await buildPackTopics(database, subjectId);
    assertQuestionLimit(subject.name, topics);

    const removedQuestionIds = await readRemovedQuestionIds(database, subjectId);
    const manifest = { subjectId, version: subject.version ?? 0, topics, removedQuestionIds };
    if (buildDocument(manifest).etag === subject.etag) continue;
    const version = manifest.version + 1;
    await savePack(publication, { ...manifest, version });
    updatedSubjects.push({ name: subject.name, version });
  }
  return updatedSubjects;
}
