/** Prefixes an apostrophe to CSV text that a spreadsheet program would evaluate as a formula. */
export function escapeFormula(text: string): string {
  // Text that already starts with apostrophes gains one too, so that unescaping is exact.
  return text.replace(/^(?='*[=+\-@＝＋－＠])/, "'");
}

export function unescapeFormula(text: string): string {
  return text.replace(/^'(?='*[=+\-@＝＋－＠])/, '');
}
