import { Type, type Static } from 'typebox';

import {
  MAX_MOCK_QUESTION_COUNT,
  MAX_MOCK_TIME_LIMIT_MINUTES,
  MIN_MOCK_QUESTION_COUNT,
} from '../limits';
import { AnswerSchema, AttemptSecondsSchema } from './attempt';
import { IdSchema, TimestampSchema, buildNullableSchema } from './common';
import { QuestionReferenceSchema } from './content';

const MockExamQuestionSchema = Type.Object({
  ...QuestionReferenceSchema.properties,
  boardId: IdSchema,
});

const PER_QUESTION_RECORD = { maxProperties: MAX_MOCK_QUESTION_COUNT, additionalProperties: false };

export const MockExamSchema = Type.Object({
  id: IdSchema,
  subjectIds: Type.Array(IdSchema),
  boardIds: Type.Array(IdSchema),
  /** The deadline is `startedAt` plus this limit. */
  timeLimitMin: buildNullableSchema(
    Type.Integer({ minimum: 1, maximum: MAX_MOCK_TIME_LIMIT_MINUTES }),
  ),
  questions: Type.Array(MockExamQuestionSchema, {
    minItems: MIN_MOCK_QUESTION_COUNT,
    maxItems: MAX_MOCK_QUESTION_COUNT,
  }),
  /** By question id. A blank question has no entry. */
  answers: Type.Record(IdSchema, AnswerSchema, PER_QUESTION_RECORD),
  secondsByQuestionId: Type.Record(IdSchema, AttemptSecondsSchema, PER_QUESTION_RECORD),
  marked: Type.Array(IdSchema, { maxItems: MAX_MOCK_QUESTION_COUNT }),
  /** By question id, when its answer was last selected or cleared. */
  answerEditTimes: Type.Record(IdSchema, TimestampSchema, PER_QUESTION_RECORD),
  /** By question id, when it was last marked or unmarked. */
  markEditTimes: Type.Record(IdSchema, TimestampSchema, PER_QUESTION_RECORD),
  state: Type.Enum(['running', 'submitted']),
  startedAt: TimestampSchema,
  /** The last change to `answers`. Viewing, marking and submitting leave it unchanged. */
  editedAt: TimestampSchema,
  submittedAt: buildNullableSchema(TimestampSchema),
  isAutoSubmitted: Type.Boolean(),
  score: buildNullableSchema(Type.Integer({ minimum: 0, maximum: MAX_MOCK_QUESTION_COUNT })),
});

export type MockExamQuestion = Static<typeof MockExamQuestionSchema>;
export type MockExam = Static<typeof MockExamSchema>;
