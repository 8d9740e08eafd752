import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const PLATFORMS = ['android', 'ios'] as const;
const MAX_ANDROID_EXPORT_BYTES = 7_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|backend)\//;

type Platform = (typeof PLATFORMS)[number];
type PlatformExport = { bundle: string; assets: { path: string }[] };

function readExportedFile(relativePath: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');
}

function checkSources({ bundle }: PlatformExport): void {
  const { sources }: { sources: string[] } = JSON.parse(readExportedFile(`${bundle}.map`));
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The source map of ${bundle} does not list /src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundle} contains development code: ${developmentSources.join(', ')}`);
  }
}

function checkSize(platform: Platform, { bundle, assets }: PlatformExport): void {
  const byteCount = [...new Set([bundle, ...assets.map((asset) => asset.path)])]
    .map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size)
    .reduce((total, size) => total + size);
  console.log(`${platform}: ${(byteCount / 1_000_000).toFixed(2)} MB of code and assets`);
  if (platform === 'android' && byteCount > MAX_ANDROID_EXPORT_BYTES) {
    throw new Error(
      `The export has ${byteCount} bytes, expected at most ${MAX_ANDROID_EXPORT_BYTES}`,
    );
  }
}

execFileSync('npx', ['expo', 'export', '--source-maps', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', ...process.env },
});

const { fileMetadata }: { fileMetadata: Record<Platform, PlatformExport> } = JSON.parse(
  readExportedFile('metadata.json'),
);
for (const platform of PLATFORMS) {
  checkSources(fileMetadata[platform]);
  checkSize(platform, fileMetadata[platform]);
}
