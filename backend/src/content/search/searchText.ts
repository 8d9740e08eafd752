import { normalizeName } from '@certame/contract';

import type { QuestionRecord } from '../../database/tables/contentTables';
import { extractMarkdownText } from '../markdownParser';

/**
 * The Portuguese stemmer recognizes these suffixes only with their accents. Each rule restores
 * the accented singular, so `licitacao`, `licitação` and `licitações` reach it as one word.
 */
const SUFFIX_RULES: [RegExp, string][] = [
  [/c(?:ao|oes)\b/g, 'ção'],
  [/\B(?:aos?|oes|aes)\b/g, 'ão'],
  [/\Bencias?\b/g, 'ência'],
  [/\Bave(?:l|is)\b/g, 'ável'],
  [/\Bive(?:l|is)\b/g, 'ível'],
  // The stemmer also misses these plurals, which are frequent in legal text.
  [/ais\b(?<=[a-z]{5})/g, 'al'],
  [/ens\b/g, 'em'],
  [/\bleis\b/g, 'lei'],
  [/\bcivis\b/g, 'civil'],
];

/** Without its accent, the state of Pará would be the stop word `para`. */
const PARA_STATE_PATTERN = /\bpará(?!\p{Letter})/giu;
const PARA_STATE_KEYWORD = 'parauf';

/** Prepares a stem or a query for the stemmer, so that accents and case do not matter. */
export function normalizeSearchText(text: string): string {
  // PostgreSQL's parser would drop `<input>` as a tag, and read `8.112/90` as one file path.
  const words = normalizeName(text.replace(PARA_STATE_PATTERN, PARA_STATE_KEYWORD))
    .replace(/(?<=\d)\.(?=\d{3})/g, '')
    .replace(/[^a-z0-9]+/g, ' ');
  return SUFFIX_RULES.reduce((result, [pattern, suffix]) => result.replace(pattern, suffix), words);
}

/** A query that is only `para` cannot mean the preposition. */
export function restoreQueryAccent(query: string): string {
  return normalizeName(query) === 'para' ? 'Pará' : query;
}

export function getStemText(question: Pick<QuestionRecord, 'stem' | 'text_format'>): string {
  return question.text_format === 'markdown' ? extractMarkdownText(question.stem) : question.stem;
}
