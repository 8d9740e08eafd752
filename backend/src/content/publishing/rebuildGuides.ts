import {
  FREE_GUIDE_SECTION_COUNT,
  type GuideOutline,
  type QuestionReference,
} from '@certame/contract';
import { sql } from 'kysely';

import type { Database } from '../../database/createDatabase';
import type { GuideSectionRecord } from '../../database/tables/contentTables';
import { encodeGuideSectionChunk, type EncodedChunk } from '../chunks/encodeChunks';
import { listFigureHashes } from '../figures/figureLinks';
import { readFigureReferences, storeChunks } from './chunkStore';

type GuideRecord = { title: string; sections: GuideSectionRecord[] };

/** A question that was removed, or moved to another subject, is omitted. */
async function readQuestionReferences(
  database: Database,
  subjectId: string,
  questionIds: string[],
): Promise<Map<string, QuestionReference>> {
  const references = await database
    .selectFrom('questions')
    .select(['id', 'subject_id as subjectId', 'topic_id as topicId'])
    .where('id', '=', sql<string>`any(${questionIds})`)
    .where('subject_id', '=', subjectId)
    .where('status', '<>', 'removed')
    .execute();
  return new Map(references.map((reference) => [reference.id, reference]));
}

async function rebuildGuide(
  database: Database,
  subjectId: string,
  guide: GuideRecord,
): Promise<GuideOutline> {
  const questionIds = guide.sections.flatMap((section) => section.questionIds);
  const referencesById = await readQuestionReferences(database, subjectId, questionIds);
  const outline: GuideOutline = { title: guide.title, sections: [] };
  const chunks: EncodedChunk[] = [];
  for (const [index, section] of guide.sections.entries()) {
    const questions = section.questionIds.flatMap((id) => referencesById.get(id) ?? []);
    const chunk = encodeGuideSectionChunk({ body: section.body, questions });
    chunks.push(chunk);
    outline.sections.push({
      order: index + 1,
      kind: section.kind,
      title: section.title,
      questionCount: questions.length,
      isPremium: index >= FREE_GUIDE_SECTION_COUNT,
      chunk: { hash: chunk.hash, size: chunk.size },
      figureChunks: await readFigureReferences(database, listFigureHashes(section.body)),
    });
  }
  await storeChunks(database, chunks);
  return outline;
}

/** Stores the section chunks of a subject's guides, and returns the outlines by topic id. */
export async function rebuildGuides(
  database: Database,
  subjectId: string,
): Promise<Map<string, GuideOutline>> {
  const guides = await database
    .selectFrom('guides')
    .innerJoin('topics', 'topics.id', 'guides.topic_id')
    .selectAll('guides')
    .where('subject_id', '=', subjectId)
    .execute();
  const outlinesByTopicId = new Map<string, GuideOutline>();
  for (const guide of guides) {
    outlinesByTopicId.set(guide.topic_id, await rebuildGuide(database, subjectId, guide));
  }
  return outlinesByTopicId;
}
