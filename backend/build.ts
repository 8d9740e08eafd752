import { buildSync } from 'esbuild';

import { dependencies } from './package.json';

buildSync({
  absWorkingDir: __dirname,
  entryPoints: { main: 'src/main.ts', migrate: 'src/migrate.ts', admin: 'src/admin/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // The contract is TypeScript source, which Node cannot load, so it goes into the bundles.
  external: Object.keys(dependencies).filter((name) => name !== '@certame/contract'),
  sourcemap: true,
  logLevel: 'info',
});
