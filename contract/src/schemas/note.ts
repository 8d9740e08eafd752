import { Type, type Static } from 'typebox';

import { MAX_NOTE_LENGTH } from '../limits';
import { IdSchema, TimestampSchema, buildTextSchema } from './common';

export const NoteEditSchema = Type.Object({
  questionId: IdSchema,
  text: buildTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  /** A deleted note is kept as a tombstone with empty `text`. */
  isDeleted: Type.Boolean(),
  updatedAt: TimestampSchema,
});

export const NoteSchema = Type.Object({
  ...NoteEditSchema.properties,
  id: IdSchema,
  subjectId: IdSchema,
  topicId: IdSchema,
});

export type NoteEdit = Static<typeof NoteEditSchema>;
export type Note = Static<typeof NoteSchema>;
