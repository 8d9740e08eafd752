import { Type, type Static } from 'typebox';

import { MAX_REPORT_REASON_LENGTH } from '../limits';
import { IdSchema, TimestampSchema, buildTextSchema } from './common';

export const ContentReportSchema = Type.Object({
  id: IdSchema,
  questionId: IdSchema,
  reason: buildTextSchema({ minLength: 1, maxLength: MAX_REPORT_REASON_LENGTH }),
  createdAt: TimestampSchema,
});

export type ContentReport = Static<typeof ContentReportSchema>;
