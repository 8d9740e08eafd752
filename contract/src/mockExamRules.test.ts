import { describe, expect, it } from 'vitest';

import { buildMockAnswer, buildMockExam } from '../../test/builders/mockExamBuilders';
import { listMockAttempts, shouldReplaceMockExam } from './mockExamRules';

describe('shouldReplaceMockExam', () => {
  const STATES = {
    running: { state: 'running' },
    manual: { state: 'submitted', isAutoSubmitted: false },
    automatic: { state: 'submitted', isAutoSubmitted: true },
  } as const;
  const EDIT_TIMES = {
    earlier: '2026-03-02T12:10:00.000Z',
    equal: '2026-03-02T12:20:00.000Z',
    later: '2026-03-02T12:30:00.000Z',
  };

  it.each([
    ['running', 'running', 'later', true],
    ['running', 'running', 'equal', true],
    ['running', 'running', 'earlier', false],
    ['running', 'manual', 'earlier', true],
    ['running', 'automatic', 'equal', true],
    ['running', 'automatic', 'earlier', false],
    ['manual', 'manual', 'later', false],
    ['manual', 'automatic', 'later', false],
    ['manual', 'running', 'later', false],
    ['automatic', 'manual', 'later', true],
    ['automatic', 'automatic', 'later', true],
    ['automatic', 'manual', 'equal', false],
    ['automatic', 'running', 'later', false],
  ] as const)(
    'stored %s, incoming %s with %s editedAt: %s',
    (storedState, incomingState, editTime, expectedResult) => {
      const stored = buildMockExam({
        ...STATES[storedState],
        editedAt: EDIT_TIMES.equal,
      });
      const incoming = buildMockExam({
        ...STATES[incomingState],
        editedAt: EDIT_TIMES[editTime],
      });

      expect(shouldReplaceMockExam(stored, incoming)).toBe(expectedResult);
    },
  );
});

describe('listMockAttempts', () => {
  const answers = { 'crase-2': buildMockAnswer('B') };

  it('derives one attempt per answer and none for a blank', () => {
    const exam = buildMockExam({
      state: 'submitted',
      answers,
      secondsByQuestionId: { 'crase-1': 10, 'crase-2': 45 },
    });

    expect(listMockAttempts(exam)).toMatchObject([
      {
        id: 'exam1_crase-2',
        questionId: 'crase-2',
        chosen: 'B',
        seconds: 45,
        context: 'mock',
        sessionId: 'exam1',
      },
    ]);
  });

  it('records 0 seconds for an answer without a measured time', () => {
    const exam = buildMockExam({ state: 'submitted', answers });

    expect(listMockAttempts(exam)).toMatchObject([{ seconds: 0 }]);
  });

  it('derives no attempt from a running exam', () => {
    expect(listMockAttempts(buildMockExam({ state: 'running', answers }))).toEqual([]);
  });
});
