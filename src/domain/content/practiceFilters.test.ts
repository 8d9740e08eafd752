import { describe, expect, it } from 'vitest';

import { buildQuestion } from '../../../test/builders/contentBuilders';
import { buildIndex } from '../../../test/builders/indexBuilders';
import { preselectLevel, removeUnavailableValues, sampleTopicIds } from './practiceFilters';
import type { FilterOptions } from './questionFilter';

describe('removeUnavailableValues', () => {
  const options: FilterOptions = {
    boardIds: ['aurora'],
    years: [2020, 2022, 2024],
    levels: ['middle'],
  };

  it('removes a board that has no questions', () => {
    expect(removeUnavailableValues({ boardIds: ['aurora', 'ipe'] }, options)).toMatchObject({
      availableFilter: { boardIds: ['aurora'] },
      hasUnavailableValues: true,
    });
  });

  it('removes a level that has no questions', () => {
    expect(removeUnavailableValues({ level: 'higher' }, options)).toMatchObject({
      availableFilter: { level: null },
      hasUnavailableValues: true,
    });
  });

  it('removes a year range that has no questions', () => {
    expect(removeUnavailableValues({ minYear: 2021, maxYear: 2021 }, options)).toEqual({
      availableFilter: { boardIds: [] },
      hasUnavailableValues: true,
    });
  });

  it('narrows a year range to the years that have questions', () => {
    expect(removeUnavailableValues({ minYear: 2019, maxYear: 2023 }, options)).toMatchObject({
      availableFilter: { minYear: 2020, maxYear: 2022 },
      hasUnavailableValues: false,
    });
  });
});

describe('preselectLevel', () => {
  const index = buildIndex([
    buildQuestion({ id: 'q1', level: 'middle' }),
    buildQuestion({ id: 'q2', level: 'higher' }),
  ]);
  const isAnswered = (questionId: string) => questionId === 'q1';

  it('selects the profile level when it has questions', () => {
    expect(preselectLevel(index, {}, 'middle', isAnswered)).toEqual({ level: 'middle' });
  });

  it('selects no level when the other criteria leave the profile level no questions', () => {
    expect(preselectLevel(index, { isUnansweredOnly: true }, 'middle', isAnswered)).toEqual({
      isUnansweredOnly: true,
    });
  });

  it('keeps an explicit choice of all levels', () => {
    expect(preselectLevel(index, { level: null }, 'middle', isAnswered)).toEqual({ level: null });
  });
});

describe('sampleTopicIds', () => {
  const topics = [5, 30, 15].map((questionCount, order) => ({
    id: `topic-${questionCount}`,
    name: 'Assunto',
    order,
    questionCount,
    hasGuide: false,
  }));

  it('stops once the topics hold questionCount questions', () => {
    expect(sampleTopicIds(topics, 40, () => 0.5)).toEqual(['topic-30', 'topic-15']);
  });

  it('returns every topic when they hold fewer than questionCount questions', () => {
    expect(sampleTopicIds(topics, 100, () => 0.5)).toEqual(['topic-30', 'topic-15', 'topic-5']);
  });
});
