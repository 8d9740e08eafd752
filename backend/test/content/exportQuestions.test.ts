import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

import { exportQuestions, type ExportOptions } from '../../src/content/questions/exportQuestions';
import { importQuestions } from '../../src/content/questions/importQuestions';
import type { Cells } from '../../src/content/spreadsheets/columns';
import { runWithFiles } from '../support/publishTestContent';
import { buildPng, buildRowsCsv, setUpContentFixture } from './contentFixture';

const { getDatabase, importFiles, importRows } = setUpContentFixture();

function exportAndImport(fileName: string) {
  return runWithFiles({}, async (directory) => {
    const filePath = path.join(directory, fileName);
    await exportQuestions(getDatabase(), filePath);
    return importQuestions(getDatabase(), [filePath]);
  });
}

function exportCsvRows(options?: ExportOptions): Promise<Cells[]> {
  return runWithFiles({}, async (directory) => {
    const filePath = path.join(directory, 'bank.csv');
    await exportQuestions(getDatabase(), filePath, options);
    return parse<Cells>(await readFile(filePath), { bom: true, delimiter: ';', columns: true });
  });
}

describe.each(['bank.csv', 'bank.xlsx'])('round trip through %s', (fileName) => {
  it.each<[string, Cells]>([
    [
      'every optional column',
      {
        id: '007',
        passage: 'a',
        commentary: 'b',
        legal_ref: 'c',
        source_url: 'https://example.com',
      },
    ],
    ['quotes, markup and line breaks', { stem: '"a";\n\n  <b> &amp;\t😀' }],
    ['formula characters', { stem: '=SOMA(A1)', option_a: '-5', option_b: "'=1", option_c: '@a' }],
    ['text that resembles an XLSX escape', { stem: 'a_x000D_b' }],
    ['an annulled question without a key', { answer_key: 'X' }],
  ])('preserves %s', async (_description, cells) => {
    await importRows([cells]);

    expect(await exportAndImport(fileName)).toMatchObject({
      unchangedCount: 1,
      updatedSubjects: [],
    });
  });

  it('preserves figures', async () => {
    await importFiles({
      'a.csv': buildRowsCsv([{ option_a: '![Mapa](a.png)', text_format: 'markdown' }]),
      'a.png': await buildPng(),
    });

    expect(await exportAndImport(fileName)).toMatchObject({
      unchangedCount: 1,
      updatedSubjects: [],
    });
  });
});

it('prefixes an apostrophe to CSV cells that would be formulas', async () => {
  await importRows([{ stem: '=1+1', option_a: '+1', option_b: '-1', option_c: '@a' }]);

  expect(await exportCsvRows()).toMatchObject([
    { stem: "'=1+1", option_a: "'+1", option_b: "'-1", option_c: "'@a" },
  ]);
});

it.each([{ subject: 'etica' }, { board: 'BETA' }, { year: 2020 }])(
  'filters by %o',
  async (filter) => {
    await importRows([{}, { subject: 'Ética', board: 'Beta', year: '2020' }]);

    expect(await exportCsvRows(filter)).toMatchObject([{ question_id: 'q2' }]);
  },
);

it('omits removed questions', async () => {
  await importRows([{ stem: 'Um', status: 'removed' }, { stem: 'Dois' }]);

  expect(await exportCsvRows()).toMatchObject([{ stem: 'Dois' }]);
});

it('refuses to overwrite a file', async () => {
  const pendingExport = runWithFiles({ 'bank.csv': 'edits' }, (directory) =>
    exportQuestions(getDatabase(), path.join(directory, 'bank.csv')),
  );

  await expect(pendingExport).rejects.toThrow(
    'already exists; choose another name or pass --overwrite',
  );
});

it('leaves no file after a failed export', async () => {
  await runWithFiles({}, async (directory) => {
    const pendingExport = exportQuestions(getDatabase(), path.join(directory, 'bank.csv'), {
      subject: 'Ética',
    });

    await expect(pendingExport).rejects.toThrow('No subject is named "Ética"');
    expect(await readdir(directory)).toEqual([]);
  });
});
