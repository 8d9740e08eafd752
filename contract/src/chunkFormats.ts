import type { EducationLevel, OptionKey, QuestionStatus, QuestionType, TextFormat } from './enums';
import type { QuestionReference } from './schemas';

/** Published Markdown refers to a figure as `![alt](figure:<chunk hash>)`. */
export const FIGURE_URL_PREFIX = 'figure:';

export type AnswerOption = { key: OptionKey; text: string };

export type Question = QuestionReference & {
  boardId: string;
  boardName: string;
  year: number;
  examName: string;
  level: EducationLevel;
  type: QuestionType;
  passage: string | null;
  stem: string;
  /** Empty when `type` is `trueFalse`. */
  options: AnswerOption[];
  /** Null only when `status` is `annulled`. */
  answerKey: OptionKey | null;
  /** Never `removed` in a chunk: a removed question leaves its pack. */
  status: QuestionStatus;
  commentary: string | null;
  legalRef: string | null;
  sourceUrl: string | null;
  /** Applies to `passage`, `stem`, `options` and `commentary`. */
  textFormat: TextFormat;
  figureHashes: string[];
  updatedAt: string;
};

/**
 * A question chunk has three fields, as in `q1,q2;812,1730;<base64>`: the question ids, the byte
 * offset at which each question's line ends, and the raw DEFLATE of one JSON `Question` per line.
 * It has no character that JSON escapes, which would slow the parsing of a download.
 */
export const QUESTION_CHUNK_SEPARATOR = ';';

/** The character code of "0", which stands for `values[0]` in `IndexColumn.codes`. */
export const FIRST_COLUMN_CODE = 48;

/**
 * A dictionary-encoded column: the rows 2024, 2020, 2024 are `values: [2024, 2020], codes: '010'`.
 * A phone parses one string many times faster than an array with an element per row.
 */
export type IndexColumn<Value> = { values: Value[]; codes: string };

/** How many rows have this level and status, for each of `IndexChunk.boardIds.values`. */
export type IndexSubtotal = { level: EducationLevel; status: QuestionStatus; rowCounts: number[] };

/** An index chunk is this object as JSON: parallel columns with one row per question. */
export type IndexChunk = {
  /** Comma-separated. */
  ids: string;
  boardIds: IndexColumn<string>;
  years: IndexColumn<number>;
  levels: IndexColumn<EducationLevel>;
  statuses: IndexColumn<QuestionStatus>;
  /** The `number` of the topic's question chunk that holds the question. */
  chunkNumbers: IndexColumn<number>;
  /** Lets a phone count by board, level and status without scanning the rows. */
  subtotals: IndexSubtotal[];
};

/** A guide section chunk is this object as JSON. Its questions are of the guide's subject. */
export type GuideSectionChunk = { body: string; questions: QuestionReference[] };

/** A figure chunk is this object as JSON. */
export type FigureChunk = { width: number; height: number; dataUri: string };
