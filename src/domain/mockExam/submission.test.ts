import { describe, expect, it } from 'vitest';

import { buildMockExam } from '../../../test/builders/mockExamBuilders';
import { buildSubmission } from './submission';

function submitAtTime(timestamp: string, timeLimitMin: number | null) {
  const exam = buildMockExam({ startedAt: '2027-01-11T15:00:00.000Z', timeLimitMin });
  return buildSubmission(exam, new Map(), new Date(timestamp));
}

describe('buildSubmission', () => {
  it('is manual before the deadline', () => {
    expect(submitAtTime('2027-01-11T15:59:59.999Z', 60).isAutoSubmitted).toBe(false);
  });

  it('is automatic at the deadline', () => {
    expect(submitAtTime('2027-01-11T16:00:00.000Z', 60).isAutoSubmitted).toBe(true);
  });

  it('is dated at the deadline when it happens days later', () => {
    expect(submitAtTime('2027-01-14T09:00:00.000Z', 60).submittedAt).toBe(
      '2027-01-11T16:00:00.000Z',
    );
  });

  it('is never automatic without a time limit', () => {
    expect(submitAtTime('2028-01-01T00:00:00.000Z', null).isAutoSubmitted).toBe(false);
  });
});
