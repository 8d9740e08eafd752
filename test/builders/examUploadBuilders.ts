import type { Answer, MockExam, MockExamQuestion, OptionKey } from '@certame/contract';

const START_TIME = '2026-03-02T12:00:00.000Z';

/** An answer to a question whose key is A. */
export function buildExamAnswer(chosen: OptionKey): Answer {
  return {
    chosen,
    correct: chosen === 'A',
    answeredAt: START_TIME,
    localDate: '2026-03-02',
    isPremium: true,
  };
}

/** Defaults to a running exam with no answers. */
export function buildExamUpload(
  questions: MockExamQuestion[],
  overrides: Partial<MockExam> = {},
): MockExam {
  const isSubmitted = overrides.state === 'submitted';
  return {
    id: 'exam-1',
    subjectIds: [...new Set(questions.map((question) => question.subjectId))],
    boardIds: [],
    timeLimitMin: 60,
    questions: questions.map(({ id, subjectId, topicId, boardId }) => ({
      id,
      subjectId,
      topicId,
      boardId,
    })),
    answers: {},
    secondsByQuestionId: {},
    marked: [],
    state: 'running',
    startedAt: START_TIME,
    editedAt: START_TIME,
    submittedAt: isSubmitted ? '2026-03-02T13:00:00.000Z' : null,
    isAutoSubmitted: false,
    score: isSubmitted ? 0 : null,
    ...overrides,
  };
}
