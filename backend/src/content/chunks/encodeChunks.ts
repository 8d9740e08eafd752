import { createHash } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';

import {
  CHUNK_HASH_LENGTH,
  EDUCATION_LEVELS,
  QUESTION_STATUSES,
  QUESTION_TYPES,
  type Chunk,
  type ChunkReference,
  type FigureChunk,
  type GuideSectionChunk,
  type IndexChunk,
  type Question,
} from '@certame/contract';

/** `size` is the length of `content` in UTF-8 bytes. */
export type EncodedChunk = Chunk & ChunkReference;

export type IndexRow = Pick<Question, 'id' | 'boardId' | 'year' | 'level' | 'type' | 'status'> & {
  chunkNumber: number;
};

export function hashContent(content: string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, CHUNK_HASH_LENGTH);
}

function buildChunk(content: string): EncodedChunk {
  return { hash: hashContent(content), content, size: Buffer.byteLength(content) };
}

export function encodeQuestionChunk(questions: Question[]): EncodedChunk {
  return buildChunk(deflateRawSync(JSON.stringify(questions)).toString('base64'));
}

export function encodeIndexChunk(rows: IndexRow[]): EncodedChunk {
  const indexChunk: IndexChunk = {
    ids: rows.map((row) => row.id),
    boardIds: rows.map((row) => row.boardId),
    years: rows.map((row) => row.year),
    levels: rows.map((row) => EDUCATION_LEVELS.indexOf(row.level)),
    types: rows.map((row) => QUESTION_TYPES.indexOf(row.type)),
    statuses: rows.map((row) => QUESTION_STATUSES.indexOf(row.status)),
    chunkNumbers: rows.map((row) => row.chunkNumber),
  };
  return buildChunk(JSON.stringify(indexChunk));
}

export function encodeGuideSectionChunk(section: GuideSectionChunk): EncodedChunk {
  return buildChunk(JSON.stringify(section));
}

export function encodeFigureChunk(figure: FigureChunk): EncodedChunk {
  return buildChunk(JSON.stringify(figure));
}
