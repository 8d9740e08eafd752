import { inflateRawSync } from 'node:zlib';

import type { Catalog, ChunkBatch, PackManifest, PackTopic, Question } from '@certame/contract';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { InvalidContentError } from '../../src/content/contentErrors';
import { rebuildCatalog } from '../../src/content/publishing/rebuildCatalog';
import type { ImportOptions } from '../../src/content/questions/importQuestions';
import type { Cells } from '../../src/content/spreadsheets/columns';
import {
  buildCsv,
  buildQuestionRow,
  importTestFiles,
  type TestFiles,
} from '../support/publishTestContent';
import { startTestServer, type TestServer, type TestUser } from '../support/testServer';

export function buildRowsCsv(overrides: Cells[]): string {
  return buildCsv(overrides.map((cells) => buildQuestionRow(cells)));
}

/** Returns rows whose ids are 1, 2 and so on, and whose stems are "Questão 1" and so on. */
export function buildNumberedRows(rowCount: number, overrides: Cells = {}): Cells[] {
  return Array.from({ length: rowCount }, (_value, index) => ({
    id: String(index + 1),
    stem: `Questão ${index + 1}`,
    ...overrides,
  }));
}

export function buildPng({ width = 40, height = 20, background = 'red' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 4, background } })
    .png()
    .toBuffer();
}

/** Returns the problems of a refused import, without the temporary directory in their paths. */
export async function listProblems(pendingImport: Promise<unknown>): Promise<string[]> {
  try {
    await pendingImport;
    return [];
  } catch (error) {
    if (!(error instanceof InvalidContentError)) throw error;
    return error.problems.map((problem) => problem.replace(/\S*certame-content-\w+[/\\]/g, ''));
  }
}

/**
 * Starts one server for the test file, and empties its content before each test, so that ids start
 * again at q1, s1, t1 and b1. Content is read through the API, as a free user.
 */
export function setUpContentFixture() {
  let testServer: TestServer;
  let user: TestUser;

  beforeAll(async () => {
    testServer = await startTestServer();
    user = await testServer.signInUser();
  });
  afterAll(() => testServer.stopServer());
  beforeEach(async () => {
    await sql`
      truncate boards, subjects, chunks, published_exams, search_entries cascade;
      update content_state set revision = 0, last_question_number = 0;
    `.execute(testServer.database);
    await rebuildCatalog(testServer.database);
  });

  function sendGet(url: string, headers: Record<string, string> = {}) {
    return testServer.server.inject({ url, headers: { ...user.headers, ...headers } });
  }

  async function getJson<Body>(url: string): Promise<Body> {
    const response = await sendGet(url);
    if (response.statusCode !== 200) throw new Error(`GET ${url} failed: ${response.body}`);
    return response.json<Body>();
  }

  async function getChunkContent(hash = ''): Promise<string> {
    const { chunks } = await getJson<ChunkBatch>(`/chunks?hashes=${hash}`);
    return chunks[0]?.content ?? '';
  }

  async function getFirstTopic(): Promise<PackTopic> {
    const [topic] = (await getJson<PackManifest>('/subjects/s1/pack')).topics;
    if (!topic) throw new Error('Subject s1 has no topic');
    return topic;
  }

  async function listSubjects(): Promise<Catalog['subjects']> {
    return (await getJson<Catalog>('/subjects')).subjects;
  }

  /** Downloads and decodes every question chunk of every subject. */
  async function listQuestionChunks(): Promise<Question[][]> {
    const questionChunks: Question[][] = [];
    for (const subject of await listSubjects()) {
      const { topics } = await getJson<PackManifest>(`/subjects/${subject.id}/pack`);
      for (const { hash } of topics.flatMap((topic) => topic.questionChunks)) {
        const deflatedLines = (await getChunkContent(hash)).split(';').at(-1) ?? '';
        const text = inflateRawSync(Buffer.from(deflatedLines, 'base64')).toString();
        const lines = text.trimEnd().split('\n');
        questionChunks.push(lines.map((line) => JSON.parse(line) as Question));
      }
    }
    return questionChunks;
  }

  function importFiles(files: TestFiles, options?: ImportOptions) {
    return importTestFiles(testServer.database, files, options);
  }

  return {
    getServer: () => testServer,
    getDatabase: () => testServer.database,
    sendGet,
    getJson,
    getChunkContent,
    getFirstTopic,
    listSubjects,
    listQuestionChunks,
    listQuestions: async () => (await listQuestionChunks()).flat(),
    importFiles,
    importRows: (overrides: Cells[], options?: ImportOptions) =>
      importFiles({ 'a.csv': buildRowsCsv(overrides) }, options),
  };
}
