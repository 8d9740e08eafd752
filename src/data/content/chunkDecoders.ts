import { toByteArray } from 'base64-js';
import { Inflate, strFromU8 } from 'fflate';

import { QUESTION_CHUNK_SEPARATOR, type Question } from '@certame/contract';

/** About one question. A multiple of 4, so that each slice is valid base64. */
const BASE64_SLICE_LENGTH = 512;

export function decodeJsonChunk<Value>(content: string): Value {
  return JSON.parse(content) as Value;
}

function parseQuestionChunk(content: string) {
  const [ids = '', endOffsets = '', deflatedLines = ''] = content.split(QUESTION_CHUNK_SEPARATOR);
  return { ids: ids.split(','), endOffsets: endOffsets.split(',').map(Number), deflatedLines };
}

/**
 * Inflating is the slowest step of opening a question, so the chunk is inflated only as far as
 * the requested question. A later request continues from there.
 */
export function decodeQuestionChunk(content: string) {
  const { ids, endOffsets, deflatedLines } = parseQuestionChunk(content);
  const output = new Uint8Array(endOffsets.at(-1) ?? 0);
  let inputOffset = 0;
  let outputOffset = 0;
  const inflater = new Inflate((bytes) => {
    output.set(bytes, outputOffset);
    outputOffset += bytes.length;
  });

  function inflateUntil(endOffset: number): void {
    while (outputOffset < endOffset) {
      const slice = deflatedLines.slice(inputOffset, inputOffset + BASE64_SLICE_LENGTH);
      inputOffset += slice.length;
      inflater.push(toByteArray(slice), inputOffset === deflatedLines.length);
    }
  }

  function findQuestion(questionId: string): Question | null {
    const lineIndex = ids.indexOf(questionId);
    const endOffset = endOffsets[lineIndex];
    if (endOffset === undefined) return null;
    inflateUntil(endOffset);
    const line = output.subarray(endOffsets[lineIndex - 1] ?? 0, endOffset);
    return JSON.parse(strFromU8(line)) as Question;
  }

  return { ids, findQuestion };
}
