import type { MockExam, MockExamQuestion, OptionKey, QuestionUpdate } from '@certame/contract';

import { isAnswerCorrect } from '../progress/questionUpdate';

export type MockOutcome = 'correct' | 'wrong' | 'blank' | 'annulled';

export type MockResultItem = {
  question: MockExamQuestion;
  questionIndex: number;
  chosen: OptionKey | null;
  outcome: MockOutcome;
  seconds: number;
};

/** Every count excludes annulled questions. */
export type MockTotals = {
  questionCount: number;
  correctCount: number;
  wrongCount: number;
  blankCount: number;
  /** Correct minus wrong. */
  netScore: number;
  /** `correctCount / questionCount`, or null when every question is annulled. */
  accuracy: number | null;
};

export type MockResults = MockTotals & {
  exam: MockExam;
  items: MockResultItem[];
  subjects: (MockTotals & { subjectId: string })[];
  /** Over the answered questions, or null when there are none. */
  averageSeconds: number | null;
};

function getOutcome(exam: MockExam, questionId: string, update?: QuestionUpdate): MockOutcome {
  if (update?.status === 'annulled') return 'annulled';
  const answer = exam.answers[questionId];
  if (!answer) return 'blank';
  return isAnswerCorrect(answer, update) ? 'correct' : 'wrong';
}

function computeTotals(items: MockResultItem[]): MockTotals {
  const countOutcome = (outcome: MockOutcome) =>
    items.filter((item) => item.outcome === outcome).length;
  const questionCount = items.length - countOutcome('annulled');
  const correctCount = countOutcome('correct');
  const wrongCount = countOutcome('wrong');
  return {
    questionCount,
    correctCount,
    wrongCount,
    blankCount: countOutcome('blank'),
    netScore: correctCount - wrongCount,
    accuracy: questionCount === 0 ? null : correctCount / questionCount,
  };
}

function computeAverageSeconds(items: MockResultItem[]): number | null {
  const answeredItems = items.filter(({ outcome }) => outcome === 'correct' || outcome === 'wrong');
  if (answeredItems.length === 0) return null;
  return answeredItems.reduce((total, { seconds }) => total + seconds, 0) / answeredItems.length;
}

/** Grades `exam` by the current keys. `updates` holds the changed questions by id. */
export function computeMockResults(
  exam: MockExam,
  updates: ReadonlyMap<string, QuestionUpdate>,
): MockResults {
  const items = exam.questions.map((question, questionIndex) => ({
    question,
    questionIndex,
    chosen: exam.answers[question.id]?.chosen ?? null,
    outcome: getOutcome(exam, question.id, updates.get(question.id)),
    seconds: exam.secondsByQuestionId[question.id] ?? 0,
  }));
  const subjectIds = new Set(exam.questions.map(({ subjectId }) => subjectId));
  const subjects = [...subjectIds].map((subjectId) => ({
    subjectId,
    ...computeTotals(items.filter(({ question }) => question.subjectId === subjectId)),
  }));
  return {
    ...computeTotals(items),
    exam,
    items,
    subjects,
    averageSeconds: computeAverageSeconds(items),
  };
}
