import { expect, it } from 'vitest';

import { LEGAL_DOCUMENTS, LEGAL_DOCUMENT_IDS, type LegalDocument } from './legalDocuments';

function listParagraphCounts({ sections }: LegalDocument): number[] {
  return sections.map((section) => section.paragraphs.length);
}

it.each(LEGAL_DOCUMENT_IDS)('%s has the same structure in both languages', (documentId) => {
  const translations = LEGAL_DOCUMENTS[documentId];

  expect(listParagraphCounts(translations.en)).toEqual(listParagraphCounts(translations['pt-BR']));
});
