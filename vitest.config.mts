import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,contract,dev,src,test}/**/*.test.ts'],
    env: { TZ: 'America/Sao_Paulo' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
