import { describe, expect, it } from 'vitest';

import type { QuestionUpdate } from '@certame/contract';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import { buildMockAnswer, buildMockExam } from '../../../test/builders/mockExamBuilders';
import { buildQuestionUpdate } from '../../../test/builders/progressBuilders';
import { computeMockResults } from './results';

const EXAM = buildMockExam({
  questions: [
    ...buildQuestions(4),
    ...buildQuestions(1, { subjectId: 'direito', topicId: 'atos' }),
  ],
  answers: {
    'crase-1': buildMockAnswer('A'),
    'crase-2': buildMockAnswer('A'),
    'crase-3': buildMockAnswer('B'),
    'atos-1': buildMockAnswer('A'),
  },
  secondsByQuestionId: { 'crase-1': 10, 'crase-2': 20, 'crase-3': 30, 'crase-4': 3, 'atos-1': 60 },
});

function computeResults(...changes: Partial<QuestionUpdate>[]) {
  const updates = changes.map(buildQuestionUpdate);
  return computeMockResults(EXAM, new Map(updates.map((update) => [update.id, update])));
}

describe('computeMockResults', () => {
  it('counts correct, wrong and blank questions', () => {
    expect(computeResults()).toMatchObject({ correctCount: 3, wrongCount: 1, blankCount: 1 });
  });

  it('subtracts wrong answers, but not blanks, for the net score', () => {
    expect(computeResults().netScore).toBe(2);
  });

  it("counts blanks against a subject's accuracy", () => {
    expect(computeResults().subjects).toMatchObject([
      { subjectId: 'portugues', accuracy: 0.5 },
      { subjectId: 'direito', accuracy: 1 },
    ]);
  });

  it('averages the seconds of the answered questions', () => {
    expect(computeResults().averageSeconds).toBe(30);
  });

  it('grades by a corrected key', () => {
    expect(computeResults({ id: 'crase-3', answerKey: 'B' }).correctCount).toBe(4);
  });

  it('excludes annulled questions from every count', () => {
    const results = computeResults(
      { id: 'crase-3', status: 'annulled' },
      { id: 'crase-4', status: 'annulled' },
    );

    expect(results).toMatchObject({ questionCount: 3, wrongCount: 0, blankCount: 0, accuracy: 1 });
  });

  it('gives no accuracy to a subject whose questions are all annulled', () => {
    expect(computeResults({ id: 'atos-1', status: 'annulled' }).subjects[1]?.accuracy).toBeNull();
  });
});
