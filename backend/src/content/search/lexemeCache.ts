import { sql } from 'kysely';

import type { Database } from '../../database/createDatabase';
import { normalizeSearchText } from './searchText';

/** About 50 MB of memory. */
const MAX_CACHED_WORD_COUNT = 400_000;

export type LexemeCache = ReturnType<typeof createLexemeCache>;

/** Stems each distinct word once. `to_tsvector` on whole texts would stem every occurrence. */
export function createLexemeCache(database: Database) {
  const lexemesByWord = new Map<string, string>();

  async function loadLexemes(words: string[]): Promise<void> {
    const { rows } = await sql<{ word: string; lexemes: string }>`
      select word, strip(to_tsvector('portuguese', search_text)) as lexemes
      from unnest(${words}::text[], ${words.map(normalizeSearchText)}::text[])
        as words (word, search_text)
    `.execute(database);
    for (const { word, lexemes } of rows) lexemesByWord.set(word, lexemes);
  }

  /** Returns a `tsvector` literal for each of `texts`. */
  async function buildSearchVectors(texts: string[]): Promise<string[]> {
    if (lexemesByWord.size > MAX_CACHED_WORD_COUNT) lexemesByWord.clear();
    const wordLists = texts.map((text) => text.split(/\s+/));
    const newWords = wordLists.flatMap((words) => words.filter((word) => !lexemesByWord.has(word)));
    await loadLexemes([...new Set(newWords)]);
    return wordLists.map((words) => words.map((word) => lexemesByWord.get(word)).join(' '));
  }

  return { buildSearchVectors };
}
