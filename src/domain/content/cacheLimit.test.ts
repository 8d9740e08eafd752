import { expect, it } from 'vitest';

import { applyCacheLimit } from './cacheLimit';

it.each([
  { name: 'keeps 24 MB', chunkCount: 48, size: 500_000, expectedCount: 48 },
  { name: 'evicts down to 18 MB above 24 MB', chunkCount: 49, size: 500_000, expectedCount: 36 },
  { name: 'bounds the number of small entries', chunkCount: 3_001, size: 1, expectedCount: 2_250 },
])('$name', ({ chunkCount, size, expectedCount }) => {
  const chunks = Array.from({ length: chunkCount }, (_value, index) => ({
    hash: `${index}`,
    size,
  }));

  expect(applyCacheLimit(chunks).keptChunks).toHaveLength(expectedCount);
});
