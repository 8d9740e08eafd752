import { Value } from 'typebox/value';

import type { MockExam } from '@certame/contract';
import { MockExamSchema } from '@certame/contract/schemas';

import { HttpError } from '../http/httpError';

// Three times a fully answered exam of 120 questions, and small enough to fit in one sync page.
const MAX_MOCK_EXAM_BYTES = 150_000;

/** Removes the unknown fields of `body`, and checks the rules that the schema cannot express. */
export function parseMockExam(body: MockExam): MockExam {
  const exam = Value.Clean(MockExamSchema, body) as MockExam;

  const byteCount = Buffer.byteLength(JSON.stringify(exam));
  if (byteCount > MAX_MOCK_EXAM_BYTES) {
    throw new HttpError(
      'payload_too_large',
      `A mock exam must have at most ${MAX_MOCK_EXAM_BYTES} bytes, received ${byteCount}`,
    );
  }

  const questionIds = exam.questions.map((question) => question.id);
  const duplicateId = questionIds.find((id, index) => questionIds.indexOf(id) !== index);
  if (duplicateId) {
    throw new HttpError('invalid_request', `body/questions lists question ${duplicateId} twice`);
  }
  return exam;
}
