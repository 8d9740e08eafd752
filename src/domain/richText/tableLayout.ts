const MAX_UNWRAPPED_LENGTH = 12;

/** Returns a column's width in characters. Long cells wrap, but never inside a word. */
export function getColumnCharacterCount(cellTexts: string[]): number {
  const cellLengths = cellTexts.map((text) => Math.min(text.length, MAX_UNWRAPPED_LENGTH));
  const wordLengths = cellTexts.flatMap((text) => text.split(' ')).map((word) => word.length);
  return Math.max(...cellLengths, ...wordLengths);
}
