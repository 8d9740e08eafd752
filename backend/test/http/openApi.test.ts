import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { OPEN_API_FILE_PATH, buildOpenApiDocument } from '../support/buildOpenApiDocument';

it('keeps docs/openapi.json equal to the registered routes', async () => {
  const committedDocument = JSON.parse(await readFile(OPEN_API_FILE_PATH, 'utf8'));

  expect(committedDocument, 'Run "npm run docs:openapi"').toEqual(await buildOpenApiDocument());
});
