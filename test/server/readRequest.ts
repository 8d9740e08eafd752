import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
// jest-expo replaces the global URL with React Native's.
import { URL } from 'node:url';

import type { ApiRequest } from './routing';

const PATH_ID_PATTERN = /(?<=^\/(?:subjects|notes|mock-exams)\/)[^/]+/;

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export async function readRequest(message: IncomingMessage): Promise<ApiRequest> {
  const { pathname, searchParams } = new URL(message.url ?? '/', 'http://127.0.0.1');
  const bodyText = await text(message);
  return {
    route: `${message.method} ${pathname.replace(PATH_ID_PATTERN, ':id')}`,
    pathId: PATH_ID_PATTERN.exec(pathname)?.[0] ?? '',
    query: Object.fromEntries(searchParams),
    body: parseJson(bodyText),
    bodyBytes: Buffer.byteLength(bodyText),
    token: message.headers.authorization?.replace('Bearer ', '') ?? '',
    ifNoneMatch: message.headers['if-none-match'],
  };
}
