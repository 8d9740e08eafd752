import type { EducationLevel, OptionKey, QuestionStatus, QuestionType, TextFormat } from './enums';
import type { QuestionReference } from './schemas';

/** Published Markdown refers to a figure as `![alt](figure:<chunk hash>)`. */
export const FIGURE_URL_PREFIX = 'figure:';

export type AnswerOption = { key: OptionKey; text: string };

/** A question chunk is the base64 of the raw DEFLATE of a JSON array of these. */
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

/** An index chunk is this object as JSON: parallel columns with one row per question. */
export type IndexChunk = {
  ids: string[];
  boardIds: string[];
  years: number[];
  /** Indexes into `EDUCATION_LEVELS`. */
  levels: number[];
  /** Indexes into `QUESTION_TYPES`. */
  types: number[];
  /** Indexes into `QUESTION_STATUSES`. */
  statuses: number[];
  /** The `number` of the topic's question chunk that holds the question. */
  chunkNumbers: number[];
};

/** A guide section chunk is this object as JSON. Its questions are of the guide's subject. */
export type GuideSectionChunk = { body: string; questions: QuestionReference[] };

/** A figure chunk is this object as JSON. */
export type FigureChunk = { width: number; height: number; dataUri: string };
