import { expect, it } from 'vitest';

import { splitIntoBatches } from './chunkBatches';

it.each([
  { name: 'returns no batch for no chunks', chunkCount: 0, size: 1, expected: [] },
  { name: 'limits a batch to 100 chunks', chunkCount: 201, size: 1, expected: [100, 100, 1] },
  { name: 'limits a batch to 600,000 bytes', chunkCount: 5, size: 300_000, expected: [2, 2, 1] },
])('$name', ({ chunkCount, size, expected }) => {
  const chunks = Array.from({ length: chunkCount }, (_value, index) => ({
    hash: `${index}`,
    size,
  }));

  expect(splitIntoBatches(chunks).map((batch) => batch.length)).toEqual(expected);
});
