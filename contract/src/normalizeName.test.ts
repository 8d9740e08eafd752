import { expect, it } from 'vitest';

import { normalizeName } from './normalizeName';

it.each([
  ['converts to lower case', 'DIREITO Penal', 'direito penal'],
  ['removes accents', 'redação técnica', 'redacao tecnica'],
  ['collapses and trims whitespace', ' direito\u00a0\t penal ', 'direito penal'],
])('%s', (_description, name, expectedName) => {
  expect(normalizeName(name)).toBe(expectedName);
});
