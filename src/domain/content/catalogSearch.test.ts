import { expect, it } from 'vitest';

import type { Subject } from '@certame/contract';

import { searchCatalog } from './catalogSearch';

function buildSubject(name: string, topicName: string): Subject {
  return {
    id: name,
    name,
    order: 1,
    icon: 'book',
    version: 1,
    updatedAt: '2027-01-11T12:00:00.000Z',
    questionCount: 1,
    sizeBytes: 1,
    topics: [{ id: topicName, name: topicName, order: 1, questionCount: 1, hasGuide: false }],
  };
}

const subjects = [
  buildSubject('Língua Portuguesa', 'Crase'),
  buildSubject('Direito Administrativo', 'Licitações e contratos'),
];

it('finds a subject regardless of case and accents', () => {
  expect(searchCatalog(subjects, 'LINGUA').subjects).toMatchObject([{ name: 'Língua Portuguesa' }]);
});

it('finds a topic together with its subject', () => {
  expect(searchCatalog(subjects, 'licitacoes').topics).toMatchObject([
    { subject: { name: 'Direito Administrativo' }, topic: { name: 'Licitações e contratos' } },
  ]);
});

it('matches partial words in any order', () => {
  expect(searchCatalog(subjects, 'adm  dir').subjects).toMatchObject([
    { name: 'Direito Administrativo' },
  ]);
});

it('requires every word to match', () => {
  expect(searchCatalog(subjects, 'direito penal')).toEqual({ subjects: [], topics: [] });
});

it('returns every subject and no topic for a blank query', () => {
  expect(searchCatalog(subjects, '  ')).toEqual({ subjects, topics: [] });
});
