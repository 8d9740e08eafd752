import { Type, type Static } from 'typebox';

import { ATTEMPT_CONTEXTS, OPTION_KEYS } from '../enums';
import { MAX_ATTEMPTS_PER_BATCH, MAX_ATTEMPT_SECONDS } from '../limits';
import { ErrorResponseSchema, IdSchema, LocalDateSchema, TimestampSchema } from './common';

export const AttemptSecondsSchema = Type.Integer({ minimum: 0, maximum: MAX_ATTEMPT_SECONDS });

/** The facts recorded at the moment a user chooses an option. */
export const AnswerSchema = Type.Object({
  chosen: Type.Enum(OPTION_KEYS),
  /** By the key on the device at that moment. A `QuestionUpdate` takes precedence. */
  correct: Type.Boolean(),
  answeredAt: TimestampSchema,
  localDate: LocalDateSchema,
  isPremium: Type.Boolean(),
});

const AttemptUploadSchema = Type.Object({
  ...AnswerSchema.properties,
  id: IdSchema,
  questionId: IdSchema,
  seconds: AttemptSecondsSchema,
  context: Type.Enum(ATTEMPT_CONTEXTS),
  sessionId: Type.Optional(IdSchema),
});

export const AttemptSchema = Type.Object({
  ...AttemptUploadSchema.properties,
  subjectId: IdSchema,
  topicId: IdSchema,
  boardId: IdSchema,
});

export const AttemptBatchSchema = Type.Object({
  attempts: Type.Array(AttemptUploadSchema, { maxItems: MAX_ATTEMPTS_PER_BATCH }),
});

export const AttemptBatchResultSchema = Type.Object({
  rejectedAttempts: Type.Array(Type.Object({ id: IdSchema, ...ErrorResponseSchema.properties })),
});

export type Answer = Static<typeof AnswerSchema>;
export type AttemptUpload = Static<typeof AttemptUploadSchema>;
export type Attempt = Static<typeof AttemptSchema>;
export type AttemptBatchResult = Static<typeof AttemptBatchResultSchema>;
