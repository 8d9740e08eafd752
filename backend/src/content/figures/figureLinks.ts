import { CHUNK_HASH_LENGTH, FIGURE_URL_PREFIX } from '@certame/contract';

import type { QuestionRecord } from '../../database/tables/contentTables';

const PUBLISHED_LINK_PATTERN = new RegExp(
  `\\]\\(${FIGURE_URL_PREFIX}([0-9a-f]{${CHUNK_HASH_LENGTH}})\\)`,
  'g',
);

export function listFigureHashes(markdown: string): string[] {
  const hashes = [...markdown.matchAll(PUBLISHED_LINK_PATTERN)].flatMap(([, hash]) => hash ?? []);
  return [...new Set(hashes)];
}

export function listQuestionFigureHashes(question: QuestionRecord): string[] {
  if (question.text_format !== 'markdown') return [];
  const { passage, stem, options, commentary } = question;
  return listFigureHashes([passage, stem, ...options, commentary].join('\n'));
}

/** Replaces each `figure:<hash>` destination in published Markdown with a file path. */
export function replaceFigureLinks(markdown: string, buildPath: (hash: string) => string): string {
  return markdown.replace(PUBLISHED_LINK_PATTERN, (_link, hash: string) => `](${buildPath(hash)})`);
}
