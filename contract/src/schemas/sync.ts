import { Type, type Static } from 'typebox';

import { OPTION_KEYS, QUESTION_STATUSES } from '../enums';
import { AttemptSchema } from './attempt';
import { IdSchema, TimestampSchema, buildNullableSchema } from './common';
import { QuestionReferenceSchema } from './content';
import { MockExamSchema } from './mockExam';
import { NoteSchema } from './note';

/** The current state of a question that was annulled, removed, corrected or moved. */
const QuestionUpdateSchema = Type.Object({
  ...QuestionReferenceSchema.properties,
  boardId: IdSchema,
  status: Type.Enum(QUESTION_STATUSES),
  answerKey: buildNullableSchema(Type.Enum(OPTION_KEYS)),
  updatedAt: TimestampSchema,
});

export const SyncQuerySchema = Type.Object({ since: Type.Optional(IdSchema) });

export const SyncPageSchema = Type.Object({
  cursor: IdSchema,
  hasMore: Type.Boolean(),
  attempts: Type.Array(AttemptSchema),
  notes: Type.Array(NoteSchema),
  mockExams: Type.Array(MockExamSchema),
  questionUpdates: Type.Array(QuestionUpdateSchema),
});

export type QuestionUpdate = Static<typeof QuestionUpdateSchema>;
export type SyncPage = Static<typeof SyncPageSchema>;
