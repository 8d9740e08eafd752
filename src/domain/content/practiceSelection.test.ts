import { expect, it } from 'vitest';

import { createRandomSource } from '../../../bench/support/textGenerator';
import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import { buildIndex } from '../../../test/builders/indexBuilders';
import { selectPracticeQuestions } from './practiceSelection';
import { findIndexRow } from './questionIndex';

type PracticeRequest = Parameters<typeof selectPracticeQuestions>[0];

function selectIds(overrides: Partial<PracticeRequest>): string[] {
  const defaults = { index: [], filter: {}, questionCount: 10, isAnswered: () => false };
  const request = { ...defaults, getRandom: createRandomSource(1), ...overrides };
  return selectPracticeQuestions(request).map((reference) => reference.id);
}

it('selects the requested number of distinct questions', () => {
  const ids = selectIds({ index: buildIndex(buildQuestions(100)), questionCount: 40 });

  expect([ids.length, new Set(ids).size]).toEqual([40, 40]);
});

it('selects only questions that match the filter', () => {
  const index = buildIndex([...buildQuestions(5), buildQuestion({ id: 'old', year: 2010 })]);

  expect(selectIds({ index, filter: { maxYear: 2015 } })).toEqual(['old']);
});

it('orders unanswered questions before answered ones', () => {
  const ids = selectIds({
    index: buildIndex(buildQuestions(3)),
    isAnswered: (id) => id !== 'crase-3',
  });

  expect(ids).toEqual(['crase-3', 'crase-1', 'crase-2']);
});

it('orders an annulled question after unanswered ones', () => {
  const index = buildIndex([
    buildQuestion({ id: 'annulled', status: 'annulled' }),
    ...buildQuestions(1),
  ]);

  expect(selectIds({ index })).toEqual(['crase-1', 'annulled']);
});

it('selects different questions with a different random sequence', () => {
  const index = buildIndex(buildQuestions(500));

  const firstIds = selectIds({ index, getRandom: createRandomSource(1) });
  const secondIds = selectIds({ index, getRandom: createRandomSource(2) });

  expect(firstIds).not.toEqual(secondIds);
});

it('draws 50 of 500 questions from 2 chunks', () => {
  const index = buildIndex(buildQuestions(500));

  const ids = selectIds({ index, questionCount: 50 });

  expect(new Set(ids.map((id) => findIndexRow(index, id)?.chunkNumber)).size).toBe(2);
});

it('keeps adjacent questions in their published order', () => {
  const ids = selectIds({
    index: buildIndex(buildQuestions(7)),
    questionCount: 3,
    getRandom: () => 0.5,
  });

  expect(ids).toEqual(['crase-3', 'crase-4', 'crase-5']);
});
