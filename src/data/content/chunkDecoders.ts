import { toByteArray } from 'base64-js';
import { inflateSync, strFromU8 } from 'fflate';

import type { Question } from '@certame/contract';

export function decodeJsonChunk<Value>(content: string): Value {
  return JSON.parse(content) as Value;
}

export function decodeQuestionChunk(content: string): Question[] {
  return decodeJsonChunk(strFromU8(inflateSync(toByteArray(content))));
}
