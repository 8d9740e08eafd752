import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import {
  OPEN_API_FILE_PATH,
  buildOpenApiDocument,
} from '../backend/test/support/buildOpenApiDocument';

async function main(): Promise<void> {
  const json = JSON.stringify(await buildOpenApiDocument());
  const prettierOptions = await resolveConfig(OPEN_API_FILE_PATH);
  await writeFile(OPEN_API_FILE_PATH, await format(json, { ...prettierOptions, parser: 'json' }));
  console.log(`Wrote ${OPEN_API_FILE_PATH}`);
}

void main();
