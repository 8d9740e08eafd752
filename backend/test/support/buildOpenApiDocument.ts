import path from 'node:path';

import { generateSignInCode } from '../../src/auth/generateSignInCode';
import { buildServer } from '../../src/buildServer';
import { createDatabase } from '../../src/database/createDatabase';

export const OPEN_API_FILE_PATH = path.join(__dirname, '../../../docs/openapi.json');

/** Describes the registered routes. The server handles no request, so it opens no connection. */
export async function buildOpenApiDocument(): Promise<object> {
  const server = buildServer({
    database: createDatabase(''),
    mailer: { sendMail: () => Promise.resolve() },
    authSecret: '',
    generateSignInCode,
    receiptVerifiers: {},
    operator: { name: '', email: '' },
    trustProxy: false,
    logger: false,
  });
  await server.ready();
  const document = server.swagger();
  await server.close();
  return document;
}
