import { normalizeSearchText } from './searchText';

const MAX_EXCERPT_LENGTH = 200;
const LEADING_WORD_COUNT = 8;
/** Words count as the same when they share this prefix, which approximates stemming. */
const COMPARED_PREFIX_LENGTH = 5;

/** Returns the part of `text` that starts just before the longest word of `query`. */
export function buildExcerpt(text: string, query: string): string {
  const queryWords = normalizeSearchText(query).split(' ');
  const [longestWord = ''] = queryWords.toSorted((left, right) => right.length - left.length);
  const prefix = longestWord.slice(0, COMPARED_PREFIX_LENGTH);

  const words = text.trim().split(/\s+/);
  const matchIndex = words.findIndex((word) => normalizeSearchText(word).includes(prefix));
  const startIndex = text.length > MAX_EXCERPT_LENGTH ? matchIndex - LEADING_WORD_COUNT : 0;
  const excerpt = startIndex > 0 ? `…${words.slice(startIndex).join(' ')}` : words.join(' ');

  const characters = Array.from(excerpt);
  if (characters.length <= MAX_EXCERPT_LENGTH) return excerpt;
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd()}…`;
}
