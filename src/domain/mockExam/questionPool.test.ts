import { expect, it } from 'vitest';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import { buildIndex } from '../../../test/builders/indexBuilders';
import { listFilterOptions } from '../content/questionFilter';
import { buildQuestionPool } from './questionPool';

const index = buildIndex([
  ...buildQuestions(5, { level: 'middle' }),
  ...buildQuestions(4, { level: 'higher', firstNumber: 6 }),
]);
const source = { index, options: listFilterOptions(index) };

it('preselects the profile level when it has 5 questions', () => {
  expect(buildQuestionPool(source, {}, 'middle').matchCount).toBe(5);
});

it('keeps all levels when the profile level has 4 questions', () => {
  expect(buildQuestionPool(source, {}, 'higher').matchCount).toBe(9);
});

it('keeps an explicit choice of all levels', () => {
  expect(buildQuestionPool(source, { level: null }, 'middle').matchCount).toBe(9);
});

it('ignores and reports a board that the subjects lack', () => {
  const pool = buildQuestionPool(source, { boardIds: ['ipe'], level: null }, 'middle');

  expect(pool).toMatchObject({ matchCount: 9, hasUnavailableValues: true });
});
