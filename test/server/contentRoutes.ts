import {
  MAX_CHUNK_BATCH_BYTES,
  normalizeName,
  type Catalog,
  type ChunkBatch,
  type SearchPage,
  type SearchQuery,
} from '@certame/contract';
import { ChunkQuerySchema, SearchQuerySchema } from '@certame/contract/schemas';

import { sumValues } from '../../backend/src/content/collections';
import { getPublishedChunk, type ContentState } from './contentState';
import { RouteError, validateInput, type ProtectedRoutes } from './routing';

const SEARCH_PAGE_SIZE = 20;

function buildCatalog(state: ContentState): Catalog {
  return {
    subjects: [...state.packs.values()]
      .map((pack) => pack.subject)
      .filter((subject) => subject.topics.length > 0),
    boards: [...state.boardNames].map(([id, name]) => ({ id, name })),
  };
}

function readChunks(state: ContentState, hashes: string[], isPremiumUser: boolean): ChunkBatch {
  const chunks = [...new Set(hashes)].map((hash) => {
    const { content } = getPublishedChunk(state, hash);
    if (!isPremiumUser && !state.freeChunkHashes.has(hash)) {
      throw new RouteError('premium_required', `Chunk ${hash} requires premium access`);
    }
    return { hash, content };
  });
  const batchBytes = sumValues(chunks.map((chunk) => Buffer.byteLength(chunk.content)));
  if (batchBytes > MAX_CHUNK_BATCH_BYTES) {
    throw new RouteError('chunk_batch_too_large', `The requested chunks have ${batchBytes} bytes`);
  }
  return { chunks };
}

/** Matches substrings of the stem, where the backend matches word stems. */
function searchQuestions(state: ContentState, query: SearchQuery): SearchPage {
  const words = normalizeName(query.q).split(' ');
  const matches = [...state.questions.values()]
    .map((entry) => entry.question)
    .filter(({ status }) => status !== 'removed')
    .filter(({ stem }) => words.every((word) => normalizeName(stem).includes(word)))
    .reverse();
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + SEARCH_PAGE_SIZE;
  return {
    questions: matches.slice(startIndex, endIndex).map((question) => {
      const { id, subjectId, topicId, boardId, year, stem } = question;
      return { id, subjectId, topicId, boardId, year, excerpt: stem };
    }),
    nextCursor: endIndex < matches.length ? String(endIndex) : null,
  };
}

export function createContentRoutes(
  state: ContentState,
  hasPremiumAccess: (userId: string) => boolean,
): ProtectedRoutes {
  return {
    'GET /subjects': () => buildCatalog(state),
    'GET /subjects/:id/pack': ({ pathId }) => {
      const pack = state.packs.get(pathId);
      if (!pack) throw new RouteError('subject_not_found', `Unknown subject id ${pathId}`);
      return pack.manifest;
    },
    'GET /chunks': ({ query }, userId) => {
      const { hashes } = validateInput(ChunkQuerySchema, query);
      return readChunks(state, hashes.split(','), hasPremiumAccess(userId));
    },
    'GET /questions/search': ({ query }) =>
      searchQuestions(state, validateInput(SearchQuerySchema, query)),
  };
}
