import { onTestFinished } from 'vitest';

import type { FigureChunk, Question, QuestionReference } from '@certame/contract';

import { openContentRepository } from '../../src/data/content/contentRepository';
import type { ContentRepository } from '../../src/data/content/contentTypes';
import { createApi } from '../../src/lib/api/createApi';
import { buildQuestions } from '../builders/contentBuilders';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { nodeCrypto } from '../fakes/nodeCrypto';
import { startMemoryServer, type MemoryServer } from '../server/startMemoryServer';

const CHUNK_KEY_PREFIX = 'content/chunks/';
/** Two figures of this size exceed the batch limit, so each takes one request. */
const LARGE_FIGURE_LENGTH = 400_000;

/** Refers to a question of `buildQuestions`, whose id is `<topicId>-<number>`. */
export function buildReference(id: string, subjectId = 'portugues'): QuestionReference {
  return { id, subjectId, topicId: id.slice(0, id.lastIndexOf('-')) };
}

export function buildFigure(data: string): FigureChunk {
  return { width: 4, height: 3, dataUri: `data:image/webp;base64,${data}` };
}

/** Gives question `crase-1` figures of 400 kB each, and returns their hashes. */
export function publishLargeFigures(server: MemoryServer, figureCount: number): string[] {
  const figureHashes = Array.from({ length: figureCount }, (_value, index) =>
    server.content.publishFigure(buildFigure(String(index).padEnd(LARGE_FIGURE_LENGTH, 'A'))),
  );
  server.content.updateQuestion('crase-1', { figureHashes });
  return figureHashes;
}

export function getDownload(content: ContentRepository, subjectId = 'portugues') {
  return content.state.getState().downloads[subjectId];
}

/** Starts a server with `questions`, and a device that has fetched the catalog. */
export async function createContentFixture(questions: Question[] = buildQuestions(60)) {
  const server = await startMemoryServer();
  onTestFinished(server.stopServer);
  server.content.publishQuestions(questions);
  const { token, profile } = server.accounts.createAccount();
  const api = createApi({ baseUrl: server.url, token });
  const storage = createMemoryStorage();
  const clock = { getNow: () => new Date('2027-01-11T12:00:00.000Z') };
  const openRepository = () => openContentRepository({ storage, api, crypto: nodeCrypto, clock });
  let content = await openRepository();
  await content.refreshCatalog();

  return {
    server,
    storage,
    clock,
    content,
    userId: profile.id,
    async reopenRepository(): Promise<ContentRepository> {
      await content.closeRepository();
      content = await openRepository();
      return content;
    },
    disconnectNetwork: () => server.injectFault({ type: 'unreachable' }),
    clearRequestLog: () => server.requestLog.splice(0),
    listRequestedHashes: () =>
      server
        .listRequests('GET /chunks')
        .flatMap((request) => request.query.hashes?.split(',') ?? []),
    listStoredHashes: () =>
      [...storage.values.keys()]
        .filter((key) => key.startsWith(CHUNK_KEY_PREFIX))
        .map((key) => key.slice(CHUNK_KEY_PREFIX.length)),
    isTextStored: (text: string) =>
      [...storage.values.values()].some((value) => value.includes(text)),
  };
}
