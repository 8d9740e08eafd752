import { expect, it } from 'vitest';

import { buildQuestions } from '../../test/builders/contentBuilders';
import { getPracticeResults } from './practiceResults';
import { createPracticeSession, type PracticeSession } from './practiceSession';

function buildSession(overrides: Partial<PracticeSession>): PracticeSession {
  const source = { kind: 'errorNotebook' } as const;
  return { ...createPracticeSession('s1', source, buildQuestions(3)), ...overrides };
}

it('separates correct, wrong and unanswered questions', () => {
  const session = buildSession({
    answers: {
      'crase-1': { chosen: 'A', correct: true },
      'crase-3': { chosen: 'B', correct: false },
    },
  });

  expect(getPracticeResults(session)).toMatchObject({
    correctCount: 1,
    wrongQuestions: [{ id: 'crase-3' }],
    unansweredQuestions: [{ id: 'crase-2' }],
  });
});

it('leaves the time on skipped questions out of the average', () => {
  const session = buildSession({
    answers: { 'crase-1': { chosen: 'A', correct: true } },
    secondsByQuestionId: { 'crase-1': 30, 'crase-2': 600 },
  });

  expect(getPracticeResults(session).averageSeconds).toBe(30);
});

it('has no average without an answer', () => {
  expect(getPracticeResults(buildSession({ answers: {} })).averageSeconds).toBeNull();
});
