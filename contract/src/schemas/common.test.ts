import { Check } from 'typebox/schema';
import { describe, expect, it } from 'vitest';

import { buildNoteId } from '../noteId';
import { IdSchema, LocalDateSchema, TimestampSchema, buildTextSchema } from './common';

describe('IdSchema', () => {
  it('accepts a derived note id', () => {
    expect(Check(IdSchema, buildNoteId('3f0c9a52-7d1e-4b8a-9c64-0a5e2d7b1f38', 'q1'))).toBe(true);
  });

  it.each(['', 'a/b', '__proto__', 'a'.repeat(101)])('rejects "%s"', (id) => {
    expect(Check(IdSchema, id)).toBe(false);
  });
});

describe('LocalDateSchema', () => {
  it('accepts a leap day', () => {
    expect(Check(LocalDateSchema, '2028-02-29')).toBe(true);
  });

  it.each(['2027-02-29', '0000-01-01', '11/01/2027'])('rejects %s', (date) => {
    expect(Check(LocalDateSchema, date)).toBe(false);
  });
});

describe('TimestampSchema', () => {
  it.each(['2027-01-11T15:00:00.000Z', '2027-01-11T12:00:00-03:00'])('accepts %s', (timestamp) => {
    expect(Check(TimestampSchema, timestamp)).toBe(true);
  });

  it.each([
    ['a missing offset', '2027-01-11T15:00:00'],
    ['a leap second', '2016-12-31T23:59:60Z'],
    ['an offset over 14 hours', '2027-01-11T15:00:00+23:00'],
    ['a nonexistent day', '2027-02-30T15:00:00Z'],
  ])('rejects %s', (_description, timestamp) => {
    expect(Check(TimestampSchema, timestamp)).toBe(false);
  });
});

describe('buildTextSchema', () => {
  it('accepts line breaks and accents', () => {
    expect(Check(buildTextSchema({}), 'ação\n§ 1º')).toBe(true);
  });

  it('rejects the NUL character', () => {
    expect(Check(buildTextSchema({}), 'a\u0000b')).toBe(false);
  });
});
