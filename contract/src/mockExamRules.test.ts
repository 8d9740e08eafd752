import { describe, expect, it } from 'vitest';

import { buildMockAnswer, buildMockExam } from '../../test/builders/mockExamBuilders';
import type { OptionKey } from './enums';
import { listMockAttempts, resolveMockExamConflict, shouldReplaceMockExam } from './mockExamRules';
import type { MockExam } from './schemas';

const EDIT_TIMES = {
  earlier: '2026-03-02T12:10:00.000Z',
  equal: '2026-03-02T12:20:00.000Z',
  later: '2026-03-02T12:30:00.000Z',
};

/** A running exam with one edit. A null `chosen` is a cleared answer. */
function buildEditedExam(
  questionId: string,
  chosen: OptionKey | null,
  editTime: keyof typeof EDIT_TIMES,
): MockExam {
  return buildMockExam({
    answers: chosen ? { [questionId]: buildMockAnswer(chosen) } : {},
    answerEditTimes: { [questionId]: EDIT_TIMES[editTime] },
    editedAt: EDIT_TIMES[editTime],
  });
}

describe('shouldReplaceMockExam', () => {
  const STATES = {
    running: { state: 'running' },
    manual: { state: 'submitted', isAutoSubmitted: false },
    automatic: { state: 'submitted', isAutoSubmitted: true },
  } as const;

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
      const stored = { ...buildEditedExam('crase-1', 'A', 'equal'), ...STATES[storedState] };
      const incoming = { ...buildEditedExam('crase-1', 'B', editTime), ...STATES[incomingState] };

      expect(shouldReplaceMockExam(stored, incoming)).toBe(expectedResult);
    },
  );
});

describe('resolveMockExamConflict on running copies', () => {
  it('keeps the answers to different questions', () => {
    const stored = buildEditedExam('crase-1', 'A', 'earlier');
    const incoming = buildEditedExam('crase-2', 'B', 'later');

    expect(resolveMockExamConflict(stored, incoming).answers).toMatchObject({
      'crase-1': { chosen: 'A' },
      'crase-2': { chosen: 'B' },
    });
  });

  it.each([
    ['A', 'later', 'B', 'B'],
    ['A', 'earlier', 'B', 'A'],
    ['A', 'later', null, undefined],
    [null, 'earlier', 'B', undefined],
  ] as const)(
    'resolves the answer %s and the %s answer %s to %s',
    (storedKey, editTime, incomingKey, expectedKey) => {
      const stored = buildEditedExam('crase-1', storedKey, 'equal');
      const incoming = buildEditedExam('crase-1', incomingKey, editTime);

      const { answers } = resolveMockExamConflict(stored, incoming);

      expect(answers['crase-1']?.chosen).toBe(expectedKey);
    },
  );

  it('keeps a mark that the incoming copy never had', () => {
    const stored = buildMockExam({
      marked: ['crase-1'],
      markEditTimes: { 'crase-1': EDIT_TIMES.earlier },
    });

    expect(resolveMockExamConflict(stored, buildMockExam()).marked).toEqual(['crase-1']);
  });

  it('drops a mark that was removed later', () => {
    const stored = buildMockExam({
      marked: ['crase-1'],
      markEditTimes: { 'crase-1': EDIT_TIMES.earlier },
    });
    const incoming = buildMockExam({ marked: [], markEditTimes: { 'crase-1': EDIT_TIMES.later } });

    expect(resolveMockExamConflict(stored, incoming).marked).toEqual([]);
  });

  it("keeps each question's longer time", () => {
    const stored = buildMockExam({ secondsByQuestionId: { 'crase-1': 40, 'crase-2': 5 } });
    const incoming = buildMockExam({ secondsByQuestionId: { 'crase-2': 25 } });

    expect(resolveMockExamConflict(stored, incoming).secondsByQuestionId).toEqual({
      'crase-1': 40,
      'crase-2': 25,
    });
  });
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
