import { createHash } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';

import {
  CHUNK_HASH_LENGTH,
  EDUCATION_LEVELS,
  FIRST_COLUMN_CODE,
  QUESTION_CHUNK_SEPARATOR,
  QUESTION_STATUSES,
  type Chunk,
  type ChunkReference,
  type FigureChunk,
  type GuideSectionChunk,
  type IndexChunk,
  type IndexColumn,
  type IndexSubtotal,
  type Question,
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
  const fields = [
    questions.map((question) => question.id).join(','),
    endOffsets.join(','),
    deflateRawSync(Buffer.concat(lines)).toString('base64'),
  ];
  return buildChunk(fields.join(QUESTION_CHUNK_SEPARATOR));
}

function encodeColumn<Value>(cells: Value[]): IndexColumn<Value> {
  const values = [...new Set(cells)];
  const codes = cells.map((cell) => FIRST_COLUMN_CODE + values.indexOf(cell));
  return { values, codes: String.fromCharCode(...codes) };
}

function buildSubtotals(rows: IndexRow[], boardIds: string[]): IndexSubtotal[] {
  return EDUCATION_LEVELS.flatMap((level) =>
    QUESTION_STATUSES.flatMap((status) => {
      const group = rows.filter((row) => row.level === level && row.status === status);
      const rowCounts = boardIds.map((id) => group.filter((row) => row.boardId === id).length);
      return group.length > 0 ? { level, status, rowCounts } : [];
    }),
  );
}

export function encodeIndexChunk(rows: IndexRow[]): EncodedChunk {
  const boardIds = encodeColumn(rows.map((row) => row.boardId));
  const indexChunk: IndexChunk = {
    ids: rows.map((row) => row.id).join(','),
    boardIds,
    years: encodeColumn(rows.map((row) => row.year)),
    levels: encodeColumn(rows.map((row) => row.level)),
    statuses: encodeColumn(rows.map((row) => row.status)),
    chunkNumbers: encodeColumn(rows.map((row) => row.chunkNumber)),
    subtotals: buildSubtotals(rows, boardIds.values),
  };
  return buildChunk(JSON.stringify(indexChunk));
}

export function encodeGuideSectionChunk(section: GuideSectionChunk): EncodedChunk {
  return buildChunk(JSON.stringify(section));
}

export function encodeFigureChunk(figure: FigureChunk): EncodedChunk {
  return buildChunk(JSON.stringify(figure));
}
