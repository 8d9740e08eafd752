import { normalizeName } from '@certame/contract';

function normalizeKeyword(text: string): string {
  return normalizeName(text).replace(/[^a-z0-9]/g, '');
}

/**
 * Returns a function that maps a keyword or one of its synonyms to the keyword, ignoring case,
 * accents, spaces and punctuation.
 */
export function createKeywordParser<Keyword extends string>(
  synonymsByKeyword: Record<Keyword, string[]>,
): (text: string) => Keyword | undefined {
  const keywordsBySpelling = new Map<string, Keyword>();
  for (const keyword of Object.keys(synonymsByKeyword) as Keyword[]) {
    for (const spelling of [keyword, ...synonymsByKeyword[keyword]]) {
      keywordsBySpelling.set(normalizeKeyword(spelling), keyword);
    }
  }
  return (text) => keywordsBySpelling.get(normalizeKeyword(text));
}
