import { expect, it } from 'vitest';

import type { Attempt, QuestionUpdate } from '@certame/contract';

import {
  buildAttempt,
  buildAttempts,
  buildQuestionUpdate,
  replayAttempts,
} from '../../../test/builders/progressBuilders';
import { filterNotebookEntries, listNotebookEntries } from './errorNotebook';

function listNotebookIds(attempts: Attempt[], updates: QuestionUpdate[] = []): string[] {
  return listNotebookEntries(replayAttempts(attempts, updates).questions).map(({ id }) => id);
}

it('lists a question whose latest attempt is wrong', () => {
  const attempts = [
    buildAttempt({ questionId: 'q1', correct: false, localDate: '2027-01-12' }),
    buildAttempt({ questionId: 'q1', correct: true, localDate: '2027-01-11' }),
  ];

  expect(listNotebookIds(attempts)).toEqual(['q1']);
});

it('omits a question whose latest attempt is correct', () => {
  const attempts = [
    buildAttempt({ correct: true, localDate: '2027-01-12' }),
    buildAttempt({ correct: false, localDate: '2027-01-11' }),
  ];

  expect(listNotebookIds(attempts)).toEqual([]);
});

it('orders by descending wrong count before recency', () => {
  const attempts = [
    ...buildAttempts(1, { questionId: 'once', correct: false, localDate: '2027-01-12' }),
    ...buildAttempts(2, { questionId: 'twice', correct: false, localDate: '2027-01-11' }),
  ];

  expect(listNotebookIds(attempts)).toEqual(['twice', 'once']);
});

it('orders equal wrong counts by recency', () => {
  const attempts = [
    buildAttempt({ questionId: 'earlier', correct: false, localDate: '2027-01-11' }),
    buildAttempt({ questionId: 'later', correct: false, localDate: '2027-01-12' }),
  ];

  expect(listNotebookIds(attempts)).toEqual(['later', 'earlier']);
});

it.each(['annulled', 'removed'] as const)('omits a question with status %s', (status) => {
  const attempt = buildAttempt({ correct: false });

  expect(listNotebookIds([attempt], [buildQuestionUpdate({ status })])).toEqual([]);
});

it.each([
  { subjectId: null, boardId: null, expectedIds: ['q1', 'q2', 'q3'] },
  { subjectId: 'law', boardId: null, expectedIds: ['q1', 'q2'] },
  { subjectId: null, boardId: 'ipe', expectedIds: ['q2', 'q3'] },
  { subjectId: 'law', boardId: 'ipe', expectedIds: ['q2'] },
])('filters by subject $subjectId and board $boardId', ({ expectedIds, ...filter }) => {
  const { questions } = replayAttempts([
    buildAttempt({ questionId: 'q1', subjectId: 'law', boardId: 'aurora' }),
    buildAttempt({ questionId: 'q2', subjectId: 'law', boardId: 'ipe' }),
    buildAttempt({ questionId: 'q3', subjectId: 'math', boardId: 'ipe' }),
  ]);

  expect(filterNotebookEntries(questions, filter).map(({ id }) => id)).toEqual(expectedIds);
});
