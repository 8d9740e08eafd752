import { expect, it } from 'vitest';

import { ENGLISH_MESSAGES } from './en';
import { PORTUGUESE_MESSAGES } from './pt-BR';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listParametersByKey(messages: [string, string][]) {
  return Object.fromEntries(messages.map(([key, text]) => [key, text.match(/{{\w+/g)?.sort()]));
}

const portugueseMessages = flattenMessages(PORTUGUESE_MESSAGES);
const englishMessages = flattenMessages(ENGLISH_MESSAGES);
const portugueseKeys = portugueseMessages.map(([key]) => key).sort();

it('has the same keys in both languages', () => {
  expect(englishMessages.map(([key]) => key).sort()).toEqual(portugueseKeys);
});

it('has the same parameters in both languages', () => {
  expect(listParametersByKey(englishMessages)).toEqual(listParametersByKey(portugueseMessages));
});

it('has a zero form and a plural form for every singular form', () => {
  const requiredKeys = portugueseKeys
    .filter((key) => key.endsWith('_one'))
    .flatMap((key) => [key.replace(/_one$/, '_zero'), key.replace(/_one$/, '')]);

  expect(requiredKeys.filter((key) => !portugueseKeys.includes(key))).toEqual([]);
});
