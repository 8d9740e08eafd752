/** Trims typed or pasted text and removes the NUL character, which the API refuses. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\u0000', '').trim();
}
