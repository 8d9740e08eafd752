import { createHash } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';

import {
  CHUNK_HASH_LENGTH,
  FIRST_COLUMN_CODE,
  type Chunk,
  type ChunkReference,
  type FigureChunk,
  type GuideSectionChunk,
  type IndexChunk,
  type IndexColumn,
  type Question,
  type QuestionChunk,
} from '@certame/contract';

/** `size` is the length of `content` in UTF-8 bytes. */
export type EncodedChunk = Chunk & ChunkReference;

export type IndexRow = Pick<Question, 'id' | 'boardId' | 'year' | 'level' | 'status'> & {
  chunkNumber: number;
};

export function hashContent(content: string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, CHUNK_HASH_LENGTH);
}

function buildChunk(content: string): EncodedChunk {
  return { hash: hashContent(content), content, size: Buffer.byteLength(content) };
}

export function encodeQuestionChunk(questions: Question[]): EncodedChunk {
  const lines = questions.map((question) => Buffer.from(`${JSON.stringify(question)}\n`));
  const endOffsets: number[] = [];
  for (const line of lines) endOffsets.push((endOffsets.at(-1) ?? 0) + line.length);
  const questionChunk: QuestionChunk = {
    ids: questions.map((question) => question.id),
    endOffsets,
    deflatedLines: deflateRawSync(Buffer.concat(lines)).toString('base64'),
  };
  return buildChunk(JSON.stringify(questionChunk));
}

function encodeColumn<Value>(cells: Value[]): IndexColumn<Value> {
  const values = [...new Set(cells)];
  const codes = cells.map((cell) => FIRST_COLUMN_CODE + values.indexOf(cell));
  return { values, codes: String.fromCharCode(...codes) };
}

export function encodeIndexChunk(rows: IndexRow[]): EncodedChunk {
  const indexChunk: IndexChunk = {
    ids: rows.map((row) => row.id).join(','),
    boardIds: encodeColumn(rows.map((row) => row.boardId)),
    years: encodeColumn(rows.map((row) => row.year)),
    levels: encodeColumn(rows.map((row) => row.level)),
    statuses: encodeColumn(rows.map((row) => row.status)),
    chunkNumbers: encodeColumn(rows.map((row) => row.chunkNumber)),
  };
  return buildChunk(JSON.stringify(indexChunk));
}

export function encodeGuideSectionChunk(section: GuideSectionChunk): EncodedChunk {
  return buildChunk(JSON.stringify(section));
}

export function encodeFigureChunk(figure: FigureChunk): EncodedChunk {
  return buildChunk(JSON.stringify(figure));
}
