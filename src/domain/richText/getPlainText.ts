import type { TextFormat } from '@certame/contract';

import { convertMarkdownToPlainText } from './convertMarkdown';

export function getPlainText(text: string, format: TextFormat): string {
  return format === 'markdown' ? convertMarkdownToPlainText(text) : text;
}
