import { describe, expect, it } from 'vitest';

import { buildQuestion } from '../../../test/builders/contentBuilders';
import { buildIndex } from '../../../test/builders/indexBuilders';
import { countQuestions, listFilterOptions, type QuestionFilter } from './questionFilter';

const index = buildIndex([
  buildQuestion({ id: 'q1', topicId: 'crase', boardId: 'aurora', year: 2024, level: 'higher' }),
  buildQuestion({ id: 'q2', topicId: 'crase', boardId: 'ipe', year: 2020, level: 'elementary' }),
  buildQuestion({ id: 'q3', topicId: 'verbos', boardId: 'aurora', year: 2022, level: 'higher' }),
]);

describe('countQuestions', () => {
  it.each<[string, QuestionFilter, number]>([
    ['no criterion', {}, 3],
    ['empty and null criteria', { topicIds: [], boardIds: [], minYear: null, level: null }, 3],
    ['a topic', { topicIds: ['verbos'] }, 1],
    ['a board', { boardIds: ['aurora'] }, 2],
    ['an unknown board', { boardIds: ['unknown'] }, 0],
    ['an inclusive minimum year', { minYear: 2022 }, 2],
    ['an inclusive maximum year', { maxYear: 2020 }, 1],
    ['a level', { level: 'elementary' }, 1],
    ['a board and a level', { boardIds: ['ipe'], level: 'higher' }, 0],
    ['a board and a year', { boardIds: ['aurora'], maxYear: 2022 }, 1],
    ['a level and a year', { level: 'higher', maxYear: 2022 }, 1],
    ['several criteria', { topicIds: ['crase'], boardIds: ['aurora'] }, 1],
  ])('filters by %s', (_name, filter, expectedCount) => {
    expect(countQuestions(index, filter, () => false)).toBe(expectedCount);
  });

  it('excludes answered questions when isUnansweredOnly is set', () => {
    expect(countQuestions(index, { isUnansweredOnly: true }, (id) => id === 'q1')).toBe(2);
  });

  it('counts an annulled question', () => {
    const annulledIndex = buildIndex([buildQuestion({ status: 'annulled' })]);

    expect(countQuestions(annulledIndex, {}, () => false)).toBe(1);
  });

  it('excludes an annulled question when isUnansweredOnly is set', () => {
    const annulledIndex = buildIndex([buildQuestion({ status: 'annulled' })]);

    expect(countQuestions(annulledIndex, { isUnansweredOnly: true }, () => false)).toBe(0);
  });
});

describe('listFilterOptions', () => {
  it('lists each board, year and level that occurs once', () => {
    expect(listFilterOptions(index)).toEqual({
      boardIds: ['aurora', 'ipe'],
      years: [2020, 2022, 2024],
      levels: ['elementary', 'higher'],
    });
  });
});
