import { expect, it } from 'vitest';

import { buildQuestion } from '../../../test/builders/contentBuilders';
import { buildQuestionUpdate } from '../../../test/builders/progressBuilders';
import { applyQuestionUpdate } from './questionUpdate';

it('overlays a newer update on a stale question', () => {
  const question = buildQuestion({ answerKey: 'B', updatedAt: '2027-01-01T00:00:00Z' });
  const update = buildQuestionUpdate({ answerKey: 'C', updatedAt: '2027-01-02T00:00:00Z' });

  expect(applyQuestionUpdate(question, update).answerKey).toBe('C');
});

it('ignores an update older than the question', () => {
  const question = buildQuestion({ answerKey: 'B', updatedAt: '2027-01-03T00:00:00Z' });
  const update = buildQuestionUpdate({ answerKey: 'C', updatedAt: '2027-01-02T00:00:00Z' });

  expect(applyQuestionUpdate(question, update).answerKey).toBe('B');
});
