import { Inflate } from 'fflate';
import { beforeEach, expect, it, vi } from 'vitest';

import type { Question } from '@certame/contract';

import { encodeQuestionChunk } from '../../../backend/src/content/chunks/encodeChunks';
import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import { nodeCrypto } from '../../../test/fakes/nodeCrypto';
import { createContentFixture } from '../../../test/support/contentFixture';
import { decodeQuestionChunk } from './chunkDecoders';

const pushSpy = vi.spyOn(Inflate.prototype, 'push');

/** Random stems compress poorly, so their chunk is inflated in many slices. */
function buildRandomQuestions(): Question[] {
  return buildQuestions(25).map((question) => ({
    ...question,
    stem: Array.from({ length: 50 }, () => nodeCrypto.createUuid()).join(' ação 📚\n'),
  }));
}

function countConsumedBytes(): number {
  return pushSpy.mock.calls.reduce((total, [bytes]) => total + bytes.length, 0);
}

function countDeflatedBytes(questions: Question[]): number {
  return atob(encodeQuestionChunk(questions).content.split(';').at(-1) ?? '').length;
}

beforeEach(() => {
  pushSpy.mockClear();
});

it('decodes questions with multi-byte characters and line breaks', () => {
  const questions = buildRandomQuestions();

  const { ids, findQuestion } = decodeQuestionChunk(encodeQuestionChunk(questions).content);

  expect(ids.map(findQuestion)).toEqual(questions);
});

it('decodes the first question after the last', () => {
  const questions = buildRandomQuestions();
  const { findQuestion } = decodeQuestionChunk(encodeQuestionChunk(questions).content);

  findQuestion('crase-25');

  expect(findQuestion('crase-1')).toEqual(questions[0]);
});

it('returns null for an id that the chunk lacks', () => {
  const { content } = encodeQuestionChunk([buildQuestion({ id: 'q1' })]);

  expect(decodeQuestionChunk(content).findQuestion('q2')).toBeNull();
});

it('throws for a truncated DEFLATE stream', () => {
  const content = encodeQuestionChunk(buildRandomQuestions()).content.slice(0, -4_000);

  expect(() => decodeQuestionChunk(content).findQuestion('crase-25')).toThrow('unexpected EOF');
});

it('inflates under a tenth of a chunk for the first of 25 questions', () => {
  const questions = buildRandomQuestions();

  decodeQuestionChunk(encodeQuestionChunk(questions).content).findQuestion('crase-1');

  expect(countConsumedBytes() / countDeflatedBytes(questions)).toBeLessThan(0.1);
});

it('inflates a chunk once for its 25 questions', async () => {
  const questions = buildRandomQuestions();
  const { content } = await createContentFixture(questions);

  for (const question of questions) await content.loadQuestion(question);

  expect(countConsumedBytes() / countDeflatedBytes(questions)).toBeCloseTo(1);
});

it('inflates nothing during a download', async () => {
  const { content } = await createContentFixture();

  await content.startDownload('portugues');

  expect(countConsumedBytes()).toBe(0);
});

it('inflates nothing to pin questions', async () => {
  const { content } = await createContentFixture();

  await content.pinQuestions('session', buildQuestions(60));

  expect(countConsumedBytes()).toBe(0);
});
