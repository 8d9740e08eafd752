import { expect, it } from 'vitest';

import { buildMockAnswer, buildMockExam } from '../../../test/builders/mockExamBuilders';
import { computeMockResults } from './results';
import { listReviewItems } from './reviewItems';

const answers = {
  'crase-1': buildMockAnswer('A'),
  'crase-2': buildMockAnswer('B'),
  'crase-3': buildMockAnswer('A'),
};
const items = computeMockResults(buildMockExam({ answers }), new Map()).items.slice(0, 4);

it('lists the wrong and blank items for a wrong question', () => {
  const reviewItems = listReviewItems(items, 'crase-2');

  expect(reviewItems.map(({ question }) => question.id)).toEqual(['crase-2', 'crase-4']);
});

it('lists the remaining items for a correct question', () => {
  const reviewItems = listReviewItems(items, 'crase-3');

  expect(reviewItems.map(({ question }) => question.id)).toEqual(['crase-1', 'crase-3']);
});
