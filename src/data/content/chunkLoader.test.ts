import { expect, it } from 'vitest';

import { createChunkLoader } from './chunkLoader';

const STORED_CHUNK = { hash: 'stored', size: 4 };
const MISSING_CHUNK = { hash: 'missing', size: 4 };

it('loads a stored chunk while the fetch of a chunk requested with it hangs', async () => {
  const chunkCache = {
    readChunks: async () => [{ hash: 'stored', content: 'text' }],
    fetchChunks: () => new Promise(() => {}),
  };
  const loader = createChunkLoader(chunkCache, (content) => content, 10);
  void loader.loadChunks([STORED_CHUNK, MISSING_CHUNK]);

  expect(await loader.loadChunk(STORED_CHUNK)).toBe('text');
});
