import * as fastCheck from 'fast-check';
import { expect, it } from 'vitest';

import { EDUCATION_LEVELS } from '@certame/contract';

import { buildQuestion } from '../../../test/builders/contentBuilders';
import { buildIndex } from '../../../test/builders/indexBuilders';
import { listMatchingRows, sumSubtotals } from './questionFilter';
import { getCell } from './questionIndex';

const BOARD_IDS = ['aurora', 'ipe', 'horizonte'];

const questionArbitrary = fastCheck
  .record({
    boardId: fastCheck.constantFrom(...BOARD_IDS),
    level: fastCheck.constantFrom(...EDUCATION_LEVELS),
    status: fastCheck.constantFrom('active', 'annulled'),
  })
  .map(buildQuestion);

const filterArbitrary = fastCheck.record({
  boardIds: fastCheck.subarray(BOARD_IDS),
  level: fastCheck.constantFrom(null, ...EDUCATION_LEVELS),
});

it('counts the same rows from the subtotals as from a scan', () => {
  const property = fastCheck.property(
    fastCheck.array(questionArbitrary, { minLength: 1 }),
    filterArbitrary,
    (questions, filter) => {
      const segment = getCell(buildIndex(questions), 0);

      expect(sumSubtotals(segment, filter)).toBe(listMatchingRows(segment, filter).length);
    },
  );

  fastCheck.assert(property, { seed: 1 });
});
