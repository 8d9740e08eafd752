import { expect, it } from 'vitest';

import { convertMarkdownToHtml, convertMarkdownToPlainText } from './convertMarkdown';

it('converts double plus signs to underline', () => {
  expect(convertMarkdownToHtml('a ++crase++')).toBe('<p>a <ins>crase</ins></p>\n');
});

it('keeps raw HTML as text', () => {
  expect(convertMarkdownToHtml('<INPUT>')).toBe('<p>&lt;INPUT&gt;</p>\n');
});

it('keeps line breaks', () => {
  expect(convertMarkdownToHtml('um\ndois')).toBe('<p>um<br>\ndois</p>\n');
});

it('drops formatting from plain text', () => {
  const text = 'O **gráfico**\nmostra:\n\n![barras](figure:abc)';

  expect(convertMarkdownToPlainText(text)).toBe('O gráfico mostra: barras');
});

it('does not read a one-line option that ends in a period as a list', () => {
  expect(convertMarkdownToHtml('80.')).toBe('<p>80.</p>\n');
});
