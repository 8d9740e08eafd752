import { Type, type Static } from 'typebox';

import { GUIDE_SECTION_KINDS, SUBJECT_ICONS } from '../enums';
import {
  CHUNK_HASH_LENGTH,
  MAX_CHUNKS_PER_BATCH,
  MAX_SEARCH_QUERY_LENGTH,
  MIN_SEARCH_QUERY_LENGTH,
} from '../limits';
import { IdSchema, TimestampSchema, buildNullableSchema, buildTextSchema } from './common';

const HASH_PATTERN = `[0-9a-f]{${CHUNK_HASH_LENGTH}}`;

export const QuestionReferenceSchema = Type.Object({
  id: IdSchema,
  subjectId: IdSchema,
  topicId: IdSchema,
});

const BoardSchema = Type.Object({ id: IdSchema, name: Type.String() });

const TopicSchema = Type.Object({
  id: IdSchema,
  name: Type.String(),
  order: Type.Integer(),
  questionCount: Type.Integer(),
  hasGuide: Type.Boolean(),
});

const SubjectSchema = Type.Object({
  id: IdSchema,
  name: Type.String(),
  order: Type.Integer(),
  icon: Type.Enum(SUBJECT_ICONS),
  version: Type.Integer(),
  updatedAt: TimestampSchema,
  questionCount: Type.Integer(),
  sizeBytes: Type.Integer(),
  topics: Type.Array(TopicSchema),
});

export const CatalogSchema = Type.Object({
  subjects: Type.Array(SubjectSchema),
  boards: Type.Array(BoardSchema),
});

const ChunkReferenceSchema = Type.Object({ hash: Type.String(), size: Type.Integer() });

const QuestionChunkReferenceSchema = Type.Object({
  ...ChunkReferenceSchema.properties,
  number: Type.Integer(),
  /** The figures of the chunk's questions. Absent when they have none. */
  figureChunks: Type.Optional(Type.Array(ChunkReferenceSchema)),
});

const GuideSectionOutlineSchema = Type.Object({
  order: Type.Integer({ minimum: 1 }),
  kind: Type.Enum(GUIDE_SECTION_KINDS),
  title: Type.String(),
  questionCount: Type.Integer(),
  /** When true, `chunk` and `figureChunks` are served to premium users only. */
  isPremium: Type.Boolean(),
  chunk: ChunkReferenceSchema,
  figureChunks: Type.Array(ChunkReferenceSchema),
});

const GuideOutlineSchema = Type.Object({
  title: Type.String(),
  sections: Type.Array(GuideSectionOutlineSchema),
});

const PackTopicSchema = Type.Object({
  ...TopicSchema.properties,
  indexChunks: Type.Array(ChunkReferenceSchema),
  questionChunks: Type.Array(QuestionChunkReferenceSchema),
  guide: buildNullableSchema(GuideOutlineSchema),
});

export const PackManifestSchema = Type.Object({
  subjectId: IdSchema,
  version: Type.Integer(),
  topics: Type.Array(PackTopicSchema),
  /** Distinguishes a removed question from one that is newer than this version. */
  removedQuestionIds: Type.Array(IdSchema),
});

export const ChunkQuerySchema = Type.Object({
  hashes: Type.String({
    pattern: `^${HASH_PATTERN}(,${HASH_PATTERN}){0,${MAX_CHUNKS_PER_BATCH - 1}}$`,
  }),
});

const ChunkSchema = Type.Object({ hash: Type.String(), content: Type.String() });
export const ChunkBatchSchema = Type.Object({ chunks: Type.Array(ChunkSchema) });

export const SearchQuerySchema = Type.Object({
  q: buildTextSchema({ minLength: MIN_SEARCH_QUERY_LENGTH, maxLength: MAX_SEARCH_QUERY_LENGTH }),
  cursor: Type.Optional(IdSchema),
});

const SearchResultSchema = Type.Object({
  ...QuestionReferenceSchema.properties,
  boardId: IdSchema,
  year: Type.Integer(),
  excerpt: Type.String(),
});

export const SearchPageSchema = Type.Object({
  questions: Type.Array(SearchResultSchema),
  nextCursor: buildNullableSchema(IdSchema),
});

export type QuestionReference = Static<typeof QuestionReferenceSchema>;
export type Board = Static<typeof BoardSchema>;
export type Topic = Static<typeof TopicSchema>;
export type Subject = Static<typeof SubjectSchema>;
export type Catalog = Static<typeof CatalogSchema>;
export type ChunkReference = Static<typeof ChunkReferenceSchema>;
export type QuestionChunkReference = Static<typeof QuestionChunkReferenceSchema>;
export type GuideSectionOutline = Static<typeof GuideSectionOutlineSchema>;
export type GuideOutline = Static<typeof GuideOutlineSchema>;
export type PackTopic = Static<typeof PackTopicSchema>;
export type PackManifest = Static<typeof PackManifestSchema>;
export type Chunk = Static<typeof ChunkSchema>;
export type ChunkBatch = Static<typeof ChunkBatchSchema>;
export type SearchQuery = Static<typeof SearchQuerySchema>;
export type SearchResult = Static<typeof SearchResultSchema>;
export type SearchPage = Static<typeof SearchPageSchema>;
