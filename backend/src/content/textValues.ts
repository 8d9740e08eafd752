import { MAX_TEXT_FIELD_LENGTH } from '@certame/contract';

import { InvalidValueError } from './contentErrors';

const MAX_NAME_LENGTH = 200;

/** Normalizes line breaks and Unicode composition, and drops control characters and padding. */
export function cleanText(text: string): string {
  return (
    text
      .replace(/\r\n?|[\v\f]/g, '\n')
      // eslint-disable-next-line no-control-regex -- text copied from a PDF contains them
      .replace(/[\x00-\x08\x0e-\x1f\x7f-\x9f]/g, '')
      .normalize('NFC')
      .trim()
  );
}

export function parseText(text: string, maxLength = MAX_TEXT_FIELD_LENGTH): string {
  if (text === '') throw new InvalidValueError('a value is required');
  if (text.length > maxLength) {
    throw new InvalidValueError(
      `the text has ${text.length} characters; the limit is ${maxLength}`,
    );
  }
  return text;
}

/** Parses a one-line name, title or id. Invisible characters would make equal names differ. */
export function parseName(text: string): string {
  const visibleText = text.replace(/\p{Format}/gu, '');
  return parseText(visibleText.replace(/\s+/g, ' ').trim(), MAX_NAME_LENGTH);
}
