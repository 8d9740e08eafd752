import { assert } from 'vitest';

import type { ChunkReference } from '@certame/contract';

import { decodeQuestionChunk } from '../../src/data/content/chunkDecoders';
import type { Api } from '../../src/lib/api/createApi';

export async function fetchSubject(api: Api, subjectId: string) {
  const catalog = await api.content.getCatalog();
  return catalog?.body.subjects.find((subject) => subject.id === subjectId);
}

export async function fetchFirstTopic(api: Api, subjectId: string) {
  const topic = (await api.content.getManifest(subjectId))?.body.topics[0];
  assert(topic, `Subject ${subjectId} has no topic`);
  return topic;
}

export async function fetchContents(api: Api, references: ChunkReference[]): Promise<string[]> {
  const { chunks } = await api.content.getChunks(references.map(({ hash }) => hash));
  return chunks.map((chunk) => chunk.content);
}

export async function fetchQuestions(api: Api, subjectId: string) {
  const { questionChunks } = await fetchFirstTopic(api, subjectId);
  const chunks = (await fetchContents(api, questionChunks)).map(decodeQuestionChunk);
  return chunks.flatMap(({ ids, findQuestion }) => ids.map(findQuestion));
}

export async function fetchGuideSection(api: Api, subjectId: string, order: number) {
  const section = (await fetchFirstTopic(api, subjectId)).guide?.sections[order - 1];
  assert(section, `Subject ${subjectId} has no guide section ${order}`);
  const [content = ''] = await fetchContents(api, [section.chunk]);
  return JSON.parse(content);
}
