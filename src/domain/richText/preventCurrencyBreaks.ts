/** Replaces the space in "R$ 5.000" with a no-break space. */
export function preventCurrencyBreaks(text: string): string {
  return text.replace(/(R\$) (\d)/g, '$1\u00a0$2');
}
