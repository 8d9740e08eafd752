import { describe, expect, it } from 'vitest';

import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import { buildIndex } from '../../../test/builders/indexBuilders';
import { filterRows, findIndexRow, getCell, getColumnValue } from './questionIndex';

describe('filterRows', () => {
  const years = { values: [2024, 2020, 2022], codes: '01020' };

  it('keeps the rows with any of several matching values', () => {
    expect(filterRows([0, 1, 2, 3, 4], years, (year) => year < 2024)).toEqual([1, 3]);
  });

  it('omits a matching row that is not in rowIndexes', () => {
    expect(filterRows([1, 2], years, (year) => year === 2024)).toEqual([2]);
  });
});

describe('getColumnValue', () => {
  it('reads a column of 500 distinct values', () => {
    const questions = buildQuestions(500).map((question) => ({
      ...question,
      boardId: question.id,
    }));
    const { columns } = getCell(buildIndex(questions), 0);

    const boardIds = questions.map((_question, index) => getColumnValue(columns.boardIds, index));

    expect(boardIds).toEqual(questions.map((question) => question.boardId));
  });
});

describe('findIndexRow', () => {
  it('finds the topic and chunk number of a question', () => {
    const index = buildIndex(buildQuestions(60));

    expect(findIndexRow(index, 'crase-26')).toEqual({ topicId: 'crase', chunkNumber: 1 });
  });

  it('does not match the prefix of an id', () => {
    expect(findIndexRow(buildIndex([buildQuestion({ id: 'q12' })]), 'q1')).toBeNull();
  });
});
