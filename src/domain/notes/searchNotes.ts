import { normalizeName, type Note } from '@certame/contract';

import type { CatalogLookup } from '../content/catalogLookup';

// Normalizing is the slow part of a search, and a note, subject or topic is replaced when it changes.
const normalizedTextsByOwner = new WeakMap<object, string>();

function getNormalizedText(owner: Note | { name: string } | undefined): string {
  if (!owner) return '';
  const text =
    normalizedTextsByOwner.get(owner) ?? normalizeName('text' in owner ? owner.text : owner.name);
  normalizedTextsByOwner.set(owner, text);
  return text;
}

/**
 * Finds the notes that have every word of `query` in their text or in the name of their subject or
 * topic, ignoring case and accents. A blank query matches every note.
 */
export function searchNotes(
  notes: Note[],
  query: string,
  { subjectsById, topicsById }: CatalogLookup,
): Note[] {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') return notes;
  const queryWords = normalizedQuery.split(' ');
  return notes.filter((note) => {
    const owners = [note, subjectsById.get(note.subjectId), topicsById.get(note.topicId)];
    const texts = owners.map(getNormalizedText);
    return queryWords.every((word) => texts.some((text) => text.includes(word)));
  });
}
