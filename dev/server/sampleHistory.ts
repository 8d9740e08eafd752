import { createHash } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';
import { subDays } from 'date-fns/subDays';

import { OPTION_KEYS, type Answer, type AttemptUpload, type MockExam } from '@certame/contract';

import type { QuestionRecord } from '../../backend/src/database/tables/contentTables';
import { getLocalDate } from '../../src/domain/localDate';
import { createMockExam } from '../../src/domain/mockExam/examEdits';
import { buildSubmission } from '../../src/domain/mockExam/submission';

/** Answers per day, from today backwards. */
const DAILY_ANSWER_COUNTS = [
  18, 34, 30, 41, 27, 32, 12, 30, 36, 31, 22, 33, 0, 15, 38, 30, 26, 31, 20, 9, 0, 24, 30, 28, 17,
  30, 21, 0, 14, 10,
];
const MOCK_QUESTION_COUNT = 30;

/** Returns a number from 0 to 1 that depends only on `seed`, so every seeding is the same. */
function getSeededFraction(seed: string): number {
  return createHash('sha1').update(seed).digest().readUInt32BE() / 2 ** 32;
}

function sampleQuestions(questions: QuestionRecord[], count: number, seed: string) {
  return questions
    .map((question) => ({ question, rank: getSeededFraction(seed + question.id) }))
    .sort((left, right) => left.rank - right.rank)
    .slice(0, count)
    .map(({ question }) => question);
}

function simulateSeconds(seed: string): number {
  return 25 + Math.round(90 * getSeededFraction(`seconds-${seed}`));
}

/** Each topic has its own accuracy, from 45% to 95%. */
function simulateAnswer(question: QuestionRecord, answerTime: Date, seed: string): Answer {
  const topicAccuracy = 0.45 + 0.5 * getSeededFraction(question.topic_id);
  const correct = getSeededFraction(`correct-${seed}`) < topicAccuracy;
  const keys = question.type === 'trueFalse' ? (['C', 'E'] as const) : OPTION_KEYS;
  return {
    chosen: keys.find((key) => (key === question.answer_key) === correct) ?? keys[0],
    correct,
    answeredAt: answerTime.toISOString(),
    localDate: getLocalDate(answerTime),
    isPremium: true,
  };
}

export function buildSampleAttempts(questions: QuestionRecord[], now: Date): AttemptUpload[] {
  return DAILY_ANSWER_COUNTS.flatMap((answerCount, ageDays) => {
    const sessionId = `sample-${ageDays}`;
    const sessionEndTime = subDays(now, ageDays);
    return sampleQuestions(questions, answerCount, sessionId).map((question, index) => {
      const id = `${sessionId}-${question.id}`;
      return {
        ...simulateAnswer(question, subMinutes(sessionEndTime, index), id),
        id,
        sessionId,
        questionId: question.id,
        seconds: simulateSeconds(id),
        context: 'practice',
      };
    });
  });
}

export function buildSampleExam(questions: QuestionRecord[], now: Date, ageDays: number): MockExam {
  const examId = `sample-exam-${ageDays}`;
  const submissionTime = subDays(now, ageDays);
  const examQuestions = sampleQuestions(questions, MOCK_QUESTION_COUNT, examId);
  const definition = {
    subjectIds: [...new Set(examQuestions.map((question) => question.subject_id))],
    boardIds: [],
    timeLimitMin: 60,
    questions: examQuestions.map((question) => ({
      id: question.id,
      subjectId: question.subject_id,
      topicId: question.topic_id,
      boardId: question.board_id,
    })),
  };
  const exam = createMockExam(examId, definition, subMinutes(submissionTime, 40));
  for (const question of examQuestions) {
    exam.answers[question.id] = simulateAnswer(question, submissionTime, examId + question.id);
    exam.secondsByQuestionId[question.id] = simulateSeconds(examId + question.id);
  }
  return buildSubmission(exam, new Map(), submissionTime);
}
