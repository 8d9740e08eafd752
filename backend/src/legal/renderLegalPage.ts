import MarkdownIt from 'markdown-it';

import {
  LEGAL_DOCUMENTS,
  LEGAL_DOCUMENT_IDS,
  type Language,
  type LegalDocumentId,
  type LegalSection,
  type OperatorContact,
} from '@certame/contract';

import { LEGAL_PAGE_STYLES } from './legalPageStyles';

const { escapeHtml } = new MarkdownIt().utils;

const OTHER_LANGUAGE_LINKS: Record<Language, string> = {
  'pt-BR': '<a href="?lang=en" lang="en">English</a>',
  en: '<a href="?lang=pt-BR" lang="pt-BR">Português</a>',
};

function renderSection({ heading, paragraphs }: LegalSection): string {
  const paragraphElements = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`);
  return `<section><h2>${escapeHtml(heading)}</h2>${paragraphElements.join('')}</section>`;
}

function renderContact(heading: string, { name, email }: OperatorContact): string {
  return `<section class="contact">
    <h2>${escapeHtml(heading)}</h2>
    <p>${escapeHtml(name)}</p>
    <a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>
  </section>`;
}

function renderDocumentLink(documentId: LegalDocumentId, language: Language): string {
  const { title } = LEGAL_DOCUMENTS[documentId][language];
  return `<a href="${documentId}?lang=${language}">${escapeHtml(title)}</a>`;
}

export function renderLegalPage(
  documentId: LegalDocumentId,
  language: Language,
  operator: OperatorContact,
): string {
  const { title, revisionLabel, sections, contactHeading } = LEGAL_DOCUMENTS[documentId][language];
  const otherDocumentIds = LEGAL_DOCUMENT_IDS.filter((id) => id !== documentId);
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)} · Certame</title>
  <style>${LEGAL_PAGE_STYLES}</style>
</head>
<body>
  <header><strong>Certame</strong>${OTHER_LANGUAGE_LINKS[language]}</header>
  <main>
    <h1>${escapeHtml(title)}</h1>
    <p class="revision">${escapeHtml(revisionLabel)}</p>
    ${sections.map(renderSection).join('\n')}
    ${renderContact(contactHeading, operator)}
  </main>
  <nav>${otherDocumentIds.map((id) => renderDocumentLink(id, language)).join('')}</nav>
</body>
</html>`;
}
