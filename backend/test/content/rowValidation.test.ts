import { describe, expect, it } from 'vitest';

import type { Cells } from '../../src/content/spreadsheets/columns';
import {
  buildNumberedRows,
  buildRowsCsv,
  listProblems,
  setUpContentFixture,
} from './contentFixture';

const { getJson, importFiles, importRows, listQuestions, listSubjects } = setUpContentFixture();

const NO_OPTIONS = { option_a: '', option_b: '', option_c: '', option_d: '', option_e: '' };

describe('valid rows', () => {
  it('publishes every column', async () => {
    await importRows([
      {
        ...NO_OPTIONS,
        passage: 'Texto.',
        stem: 'Enunciado.',
        option_a: 'Sim',
        option_b: 'Não',
        answer_key: 'B',
        commentary: 'Comentário.',
        legal_ref: 'Art. 37',
        source_url: 'https://example.com/gabarito',
      },
    ]);

    expect(await listQuestions()).toEqual([
      {
        id: 'q1',
        subjectId: 's1',
        topicId: 't1',
        boardId: 'b1',
        boardName: 'Banca Alfa',
        year: 2024,
        examName: 'Prefeitura de Exemplo',
        level: 'middle',
        type: 'multiple',
        passage: 'Texto.',
        stem: 'Enunciado.',
        options: [
          { key: 'A', text: 'Sim' },
          { key: 'B', text: 'Não' },
        ],
        answerKey: 'B',
        status: 'active',
        commentary: 'Comentário.',
        legalRef: 'Art. 37',
        sourceUrl: 'https://example.com/gabarito',
        textFormat: 'plain',
        figureHashes: [],
        updatedAt: expect.any(String),
      },
    ]);
  });

  it.each<[string, Cells, object]>([
    ['a Portuguese level', { level: 'Nível Superior' }, { level: 'higher' }],
    ['a decorated key', { answer_key: 'letra d)' }, { answerKey: 'D' }],
    ['a formatted year', { year: '2.021' }, { year: 2021 }],
    ['key C with options', { answer_key: 'C' }, { type: 'multiple', answerKey: 'C' }],
    ['key C without options', { ...NO_OPTIONS, answer_key: 'C' }, { type: 'trueFalse' }],
    ['key Errado', { ...NO_OPTIONS, answer_key: 'Errado' }, { options: [], answerKey: 'E' }],
    ['key X', { answer_key: 'X' }, { status: 'annulled', answerKey: null }],
    ['key ANULADA', { answer_key: 'ANULADA' }, { status: 'annulled', answerKey: null }],
    ['status anulada without a key', { status: 'anulada', answer_key: '' }, { status: 'annulled' }],
  ])('reads %s', async (_description, cells, expectedFields) => {
    await importRows([cells]);

    expect(await listQuestions()).toMatchObject([expectedFields]);
  });

  it('keeps plain text literal', async () => {
    const stem = "'=' <INPUT> 2*3*4 ____ R$ 5\\n\n\n  ![a](b.png)";

    await importRows([{ stem }]);

    expect(await listQuestions()).toMatchObject([{ stem, textFormat: 'plain' }]);
  });

  it('puts a row without a topic in "Geral"', async () => {
    await importRows([{ topic: '' }]);

    expect(await listSubjects()).toMatchObject([{ topics: [{ name: 'Geral' }] }]);
  });

  it('treats names that differ in case, accents or spacing as one', async () => {
    await importRows([
      { stem: 'Um', subject: 'Língua Portuguesa', topic: 'Regência', board: 'Alfa' },
      { stem: 'Dois', subject: 'LINGUA  portuguesa', topic: 'regencia', board: 'ALFA\u200b' },
    ]);

    expect(await getJson('/subjects')).toMatchObject({
      subjects: [{ name: 'Língua Portuguesa', topics: [{ name: 'Regência', questionCount: 2 }] }],
      boards: [{ name: 'Alfa' }],
    });
  });
});

describe('invalid rows', () => {
  it('names the row and column of the key F, and publishes nothing', async () => {
    const problems = await listProblems(
      importRows([{ stem: 'Um' }, { stem: 'Dois', answer_key: 'F' }]),
    );

    expect(problems).toEqual([
      'a.csv, row 3, column answer_key: expected one of A, B, C, D, E, received "F"',
    ]);
    expect(await getJson('/subjects')).toEqual({ subjects: [], boards: [] });
  });

  it.each<[string, Cells, string]>([
    ['an empty stem', { stem: '' }, 'stem: a value is required'],
    ['an empty subject', { subject: '' }, 'subject: a value is required'],
    ['an active row without a key', { answer_key: '' }, 'received an empty cell'],
    [
      'the key of an empty option',
      { option_e: '', answer_key: 'E' },
      'one of A, B, C, D, received',
    ],
    ['key Certo with options', { answer_key: 'Certo' }, 'received "Certo"'],
    ['key A without options', NO_OPTIONS, 'answer_key: expected Certo or Errado'],
    ['a gap in the options', { option_b: '' }, 'option_b: a value is required'],
    ['a single option', { ...NO_OPTIONS, option_a: 'Sim' }, 'option_b: a value is required'],
    ['a type that contradicts the options', { type: 'Certo/Errado' }, 'the row has 5 options'],
    ['a two-digit year', { year: '24' }, 'year: expected a year from 1900'],
    ['an unknown level', { level: 'difícil' }, 'level: expected elementary (fundamental)'],
    ['an unknown status', { status: 'rascunho' }, 'status: expected active (ativa)'],
    ['an unknown text format', { text_format: 'html' }, 'text_format: expected plain'],
    ['a source that is not a web address', { source_url: 'javascript:void(0)' }, 'http or https'],
    ['an oversized stem', { stem: 'a'.repeat(20_001) }, '20001 characters; the limit is 20000'],
    ['an oversized name', { topic: 'a'.repeat(201) }, '201 characters; the limit is 200'],
  ])('refuses %s', async (_description, cells, expectedMessage) => {
    expect(await listProblems(importRows([cells]))).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  it('reports every invalid cell of every file', async () => {
    const pendingImport = importFiles({
      'a.csv': buildRowsCsv([{ board: '', stem: '' }]),
      'b.csv': buildRowsCsv([{}, { exam_name: '' }]),
    });

    expect(await listProblems(pendingImport)).toEqual([
      'a.csv, row 2, column board: a value is required',
      'a.csv, row 2, column stem: a value is required',
      'b.csv, row 3, column exam_name: a value is required',
    ]);
  });

  it('stops checking after more than 10,000 problems', async () => {
    const problems = await listProblems(
      importRows(buildNumberedRows(4_000, { board: '', year: '', level: '' })),
    );

    expect(problems.at(-1)).toBe('Too many problems: later rows were not checked');
  });
});
