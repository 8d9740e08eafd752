import type { Answer, MockExam } from '@certame/contract';

import { getEditTimestamp } from '../editTime';
import { clampAttemptSeconds } from '../progress/answer';

export type MockExamDefinition = Pick<
  MockExam,
  'subjectIds' | 'boardIds' | 'timeLimitMin' | 'questions'
>;

export function createMockExam(
  examId: string,
  definition: MockExamDefinition,
  now: Date,
): MockExam {
  return {
    id: examId,
    subjectIds: definition.subjectIds,
    boardIds: definition.boardIds,
    timeLimitMin: definition.timeLimitMin,
    questions: definition.questions.map(({ id, subjectId, topicId, boardId }) => ({
      id,
      subjectId,
      topicId,
      boardId,
    })),
    answers: {},
    secondsByQuestionId: {},
    marked: [],
    answerEditTimes: {},
    markEditTimes: {},
    state: 'running',
    startedAt: now.toISOString(),
    editedAt: now.toISOString(),
    submittedAt: null,
    isAutoSubmitted: false,
    score: null,
  };
}

/** A null `answer` leaves the question blank. */
export function setExamAnswer(
  exam: MockExam,
  questionId: string,
  answer: Answer | null,
  now: Date,
): MockExam {
  const { [questionId]: previousAnswer, ...otherAnswers } = exam.answers;
  if (previousAnswer?.chosen === answer?.chosen) return exam;
  const editedAt = getEditTimestamp(now, exam.editedAt);
  return {
    ...exam,
    answers: answer ? { ...otherAnswers, [questionId]: answer } : otherAnswers,
    answerEditTimes: { ...exam.answerEditTimes, [questionId]: editedAt },
    editedAt,
  };
}

export function toggleExamMark(exam: MockExam, questionId: string, now: Date): MockExam {
  const marked = exam.marked.includes(questionId)
    ? exam.marked.filter((markedId) => markedId !== questionId)
    : [...exam.marked, questionId];
  const editTime = getEditTimestamp(now, exam.markEditTimes[questionId]);
  return { ...exam, marked, markEditTimes: { ...exam.markEditTimes, [questionId]: editTime } };
}

/** `seconds` is the total over all visits to the question. */
export function setExamSeconds(exam: MockExam, questionId: string, seconds: number): MockExam {
  const reading = { [questionId]: clampAttemptSeconds(seconds) };
  return { ...exam, secondsByQuestionId: { ...exam.secondsByQuestionId, ...reading } };
}
