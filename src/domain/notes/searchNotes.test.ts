import { expect, it } from 'vitest';

import type { Note, Topic } from '@certame/contract';

import { getCatalogLookup } from '../content/catalogLookup';
import { searchNotes } from './searchNotes';

const TOPIC: Topic = { id: 'crase', name: 'Crase', order: 1, hasGuide: false, questionCount: 2 };
const LOOKUP = { ...getCatalogLookup(null), topicsById: new Map([[TOPIC.id, TOPIC]]) };

function buildNote(id: string, text: string, topicId = 'regencia'): Note {
  const updatedAt = '2027-01-11T15:00:00.000Z';
  return { id, questionId: id, subjectId: 'portugues', topicId, text, isDeleted: false, updatedAt };
}

it('ignores case and accents', () => {
  const notes = [buildNote('n1', 'Exceção'), buildNote('n2', 'Regra')];

  expect(searchNotes(notes, 'EXCECAO', LOOKUP)).toMatchObject([{ id: 'n1' }]);
});

it('requires every word, in any order', () => {
  const notes = [buildNote('n1', 'Antes de verbo'), buildNote('n2', 'Depois de verbo')];

  expect(searchNotes(notes, 'verbo antes', LOOKUP)).toMatchObject([{ id: 'n1' }]);
});

it('matches the name of the topic', () => {
  const notes = [buildNote('n1', 'Rever'), buildNote('n2', 'Rever', 'crase')];

  expect(searchNotes(notes, 'crase', LOOKUP)).toMatchObject([{ id: 'n2' }]);
});
