import { expect, it } from 'vitest';

import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import { buildIndex } from '../../../test/builders/indexBuilders';
import { countMockQuestions, selectMockQuestions } from './mockSelection';

const DEFAULT_REQUEST = {
  filter: {},
  questionCount: 4,
  isAnswered: () => false,
  getRandom: () => 0.5,
};

it('gives each subject an equal share, grouped by subject', () => {
  const index = buildIndex([
    ...buildQuestions(100),
    ...buildQuestions(5, { subjectId: 'direito', topicId: 'atos' }),
  ]);

  const questions = selectMockQuestions({ ...DEFAULT_REQUEST, index });

  expect(questions.map(({ subjectId }) => subjectId)).toEqual([
    'portugues',
    'portugues',
    'direito',
    'direito',
  ]);
});

it('fills the share of an exhausted subject from the others', () => {
  const index = buildIndex([
    ...buildQuestions(100),
    ...buildQuestions(1, { subjectId: 'direito', topicId: 'atos' }),
  ]);

  const questions = selectMockQuestions({ ...DEFAULT_REQUEST, index });

  expect(questions.map(({ topicId }) => topicId)).toEqual(['crase', 'crase', 'crase', 'atos']);
});

it('spreads the questions of a subject over its topics', () => {
  const index = buildIndex([...buildQuestions(50), ...buildQuestions(50, { topicId: 'verbos' })]);

  const questions = selectMockQuestions({ ...DEFAULT_REQUEST, index, questionCount: 2 });

  expect(questions.map(({ topicId }) => topicId)).toEqual(['crase', 'verbos']);
});

it('draws unanswered questions first', () => {
  const index = buildIndex(buildQuestions(50));
  const isAnswered = (id: string) => id !== 'crase-7';

  const questions = selectMockQuestions({ ...DEFAULT_REQUEST, index, isAnswered });

  expect(questions[0]).toEqual({
    id: 'crase-7',
    subjectId: 'portugues',
    topicId: 'crase',
    boardId: 'aurora',
  });
});

it('draws each match once when there are fewer than requested', () => {
  const questions = selectMockQuestions({
    ...DEFAULT_REQUEST,
    index: buildIndex(buildQuestions(3)),
  });

  expect(questions.map(({ id }) => id).sort()).toEqual(['crase-1', 'crase-2', 'crase-3']);
});

it('draws only from the chosen boards', () => {
  const index = buildIndex([...buildQuestions(9), buildQuestion({ id: 'q1', boardId: 'ipe' })]);

  const questions = selectMockQuestions({
    ...DEFAULT_REQUEST,
    index,
    filter: { boardIds: ['ipe'] },
  });

  expect(questions.map(({ id }) => id)).toEqual(['q1']);
});

it('never draws an annulled question', () => {
  const index = buildIndex(buildQuestions(3, { status: 'annulled' }));

  expect(selectMockQuestions({ ...DEFAULT_REQUEST, index })).toEqual([]);
});

it('excludes annulled questions from the available count', () => {
  const index = buildIndex([...buildQuestions(2), buildQuestion({ status: 'annulled' })]);

  expect(countMockQuestions(index, {})).toBe(2);
});
