import { expect, it } from 'vitest';

import { getColumnCharacterCount } from './tableLayout';

it('fits a short cell on one line', () => {
  expect(getColumnCharacterCount(['Valor', 'R$ 10,00'])).toBe(8);
});

it('wraps a long cell at 12 characters', () => {
  expect(getColumnCharacterCount(['Inclui os cedidos a outros órgãos'])).toBe(12);
});

it('fits the longest word', () => {
  expect(getColumnCharacterCount(['Ação de inconstitucionalidade'])).toBe(21);
});
