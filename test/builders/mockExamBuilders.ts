import type { Answer, MockExam } from '@certame/contract';

import { createMockExam, type MockExamDefinition } from '../../src/domain/mockExam/examEdits';
import { buildQuestions } from './contentBuilders';

/** Defaults to the questions `crase-1` to `crase-10`, with a 60-minute limit. */
export function buildMockExamDefinition(
  overrides: Partial<MockExamDefinition> = {},
): MockExamDefinition {
  return {
    subjectIds: ['portugues'],
    boardIds: [],
    timeLimitMin: 60,
    questions: buildQuestions(10),
    ...overrides,
  };
}

/** A running exam of `buildMockExamDefinition()`, started at 15:00 UTC on 11 January 2027. */
export function buildMockExam(overrides: Partial<MockExam> = {}): MockExam {
  const startTime = new Date('2027-01-11T15:00:00.000Z');
  return { ...createMockExam('exam1', buildMockExamDefinition(), startTime), ...overrides };
}

/** An answer to a question whose key is A. */
export function buildMockAnswer(chosen: Answer['chosen']): Answer {
  return {
    chosen,
    correct: chosen === 'A',
    answeredAt: '2027-01-11T15:01:00.000Z',
    localDate: '2027-01-11',
    isPremium: true,
  };
}
