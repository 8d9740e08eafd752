import { expect, it } from 'vitest';

import { buildAttempt } from '../../../test/builders/progressBuilders';
import { updateReviewCard } from './reviewCard';

it('creates a card due the next day on a first wrong answer', () => {
  const attempt = buildAttempt({ correct: false, isPremium: false, localDate: '2027-01-11' });

  expect(updateReviewCard(null, attempt)).toEqual({ stage: 0, dueDate: '2027-01-12' });
});

it("creates a stage 1 card on a premium user's first correct answer", () => {
  const attempt = buildAttempt({ correct: true, isPremium: true, localDate: '2027-01-11' });

  expect(updateReviewCard(null, attempt)).toEqual({ stage: 1, dueDate: '2027-01-14' });
});

it("creates no card on a free user's first correct answer", () => {
  expect(updateReviewCard(null, buildAttempt({ correct: true, isPremium: false }))).toBeNull();
});

it("advances an existing card on a free user's correct answer", () => {
  const attempt = buildAttempt({ correct: true, isPremium: false });

  expect(updateReviewCard({ stage: 2, dueDate: '2027-01-11' }, attempt)?.stage).toBe(3);
});

it.each([
  { stage: 0, expected: { stage: 1, dueDate: '2027-01-04' } },
  { stage: 1, expected: { stage: 2, dueDate: '2027-01-08' } },
  { stage: 2, expected: { stage: 3, dueDate: '2027-01-16' } },
  { stage: 3, expected: { stage: 4, dueDate: '2027-01-31' } },
  { stage: 4, expected: { stage: 5, dueDate: '2027-03-02' } },
  { stage: 5, expected: { stage: 5, dueDate: '2027-03-02' } },
] as const)(
  'reschedules a stage $stage card from the date of a correct answer',
  ({ stage, expected }) => {
    const attempt = buildAttempt({ correct: true, isPremium: true, localDate: '2027-01-01' });

    expect(updateReviewCard({ stage, dueDate: '2026-12-20' }, attempt)).toEqual(expected);
  },
);

it('resets a card after a wrong answer', () => {
  const attempt = buildAttempt({ correct: false, localDate: '2027-01-11' });

  const card = updateReviewCard({ stage: 4, dueDate: '2027-02-01' }, attempt);

  expect(card).toEqual({ stage: 0, dueDate: '2027-01-12' });
});
