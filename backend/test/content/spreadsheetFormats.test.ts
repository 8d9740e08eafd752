import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile, { type SheetData } from 'write-excel-file/node';

import { listProblems, setUpContentFixture } from './contentFixture';

const { importFiles, listQuestions, listSubjects } = setUpContentFixture();

const defaults = {
  subject: 'Direito',
  board: 'Alfa',
  year: '2024',
  exam_name: 'TJ',
  level: 'médio',
};

const SEMICOLON_CSV = [
  'enunciado;alternativa_a;alternativa_b;gabarito',
  'A ação é “pública” – sempre?;Sim;Não;A',
  'Leia o § 1º, do art. 5.;Sim;Não;B',
  '"Primeira linha;\r\nsegunda linha.";Sim;Não;A',
].join('\r\n');

const SEMICOLON_STEMS = [
  'A ação é “pública” – sempre?',
  'Leia o § 1º, do art. 5.',
  'Primeira linha;\nsegunda linha.',
];

/** Windows-1252 is Latin-1 with typographic characters in the range 0x80 to 0x9F. */
const WINDOWS_1252_CSV = Buffer.from(
  SEMICOLON_CSV.replace('“', '\x93').replace('”', '\x94').replace('–', '\x96'),
  'latin1',
);

function importCsv(content: string | Buffer, encoding?: string) {
  return importFiles({ 'a.csv': content }, { defaults, encoding });
}

async function importWorkbook(dataBySheetName: Record<string, SheetData>) {
  const sheets = Object.entries(dataBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return importFiles({ 'a.xlsx': await writeExcelFile(sheets).toBuffer() }, { defaults });
}

async function listStems(): Promise<string[]> {
  return (await listQuestions()).map((question) => question.stem);
}

describe('CSV encodings', () => {
  it('imports the exact text of a semicolon file in UTF-8 with a BOM', async () => {
    await importCsv(`\uFEFF${SEMICOLON_CSV}`);

    expect(await listStems()).toEqual(SEMICOLON_STEMS);
  });

  it('changes nothing on a second import of the same file', async () => {
    await importCsv(`\uFEFF${SEMICOLON_CSV}`);

    const summary = await importCsv(`\uFEFF${SEMICOLON_CSV}`);

    expect(summary).toMatchObject({ addedCount: 0, changedCount: 0, unchangedCount: 3 });
    expect(await listSubjects()).toMatchObject([{ version: 1, questionCount: 3 }]);
  });

  it('imports the exact text of a Windows-1252 file when given that encoding', async () => {
    await importCsv(WINDOWS_1252_CSV, 'windows-1252');

    expect(await listStems()).toEqual(SEMICOLON_STEMS);
  });

  it('names the encoding option when a file is not UTF-8', async () => {
    const problems = await listProblems(importCsv(WINDOWS_1252_CSV));

    expect(problems).toEqual([expect.stringContaining('--encoding windows-1252')]);
  });

  it('refuses a file whose only invalid byte is the last', async () => {
    const csv = Buffer.from('gabarito;enunciado\nC;Tome café', 'latin1');

    expect(await listProblems(importCsv(csv))).toEqual([
      expect.stringContaining('not valid utf-8'),
    ]);
  });

  it('refuses to read a UTF-8 file as Windows-1252', async () => {
    const problems = await listProblems(importCsv(SEMICOLON_CSV, 'windows-1252'));

    expect(problems).toEqual([
      'a.csv: the text is UTF-8, not windows-1252. Import it without --encoding',
    ]);
  });
});

describe('CSV layouts', () => {
  it.each([
    ['commas', 'stem,answer_key\n"Um, dois; três",C'],
    ['tabs and an empty cell', 'topic\tstem\tid\tanswer_key\n\tUm, dois; três\t\tC'],
    ['title rows', 'Simulado, 2024;\n;\nenunciado;gabarito\n"Um, dois; três";C'],
    ['empty rows', 'enunciado;gabarito\n\n;\n"Um, dois; três";C\n;\n'],
    ['stray spaces', ' Enunciado ; GABARITO \n " Um, dois; três " ; certo '],
    ['a repeated header', 'stem,answer_key\nstem,answer_key\n"Um, dois; três",C'],
    ['decomposed accents', 'stem,answer_key\n"Um, dois; tre\u0302s",C'],
    ['control characters', 'stem,answer_key\n"Um, dois;\0 três\x02",C'],
  ])('reads a file with %s', async (_layout, csv) => {
    await importCsv(csv);

    expect(await listQuestions()).toMatchObject([{ stem: 'Um, dois; três', answerKey: 'C' }]);
  });

  it('lists the columns that it ignores', async () => {
    const { notices } = await importCsv('enunciado;gabarito;dificuldade;autor\nUm;C;fácil;Ana');

    expect(notices).toEqual([expect.stringContaining('ignored columns: dificuldade, autor')]);
  });

  it('uses a default for an empty cell but not for a filled one', async () => {
    await importCsv('enunciado;gabarito;ano\nUm;C;2019\nDois;E;');

    expect(await listQuestions()).toMatchObject([{ year: 2019 }, { year: 2024 }]);
  });

  it('numbers rows as a spreadsheet does, despite titles, empty rows and line breaks', async () => {
    const problems = await listProblems(
      importCsv('Título\nenunciado;gabarito\n\n"a\nb";C\nDois;Z'),
    );

    expect(problems).toEqual([expect.stringContaining('a.csv, row 5, column gabarito')]);
  });

  it.each([
    ['no header row', 'Um;Sim;Não;A', 'no header row was found. It needs the columns stem'],
    ['no content', '', 'no header row was found'],
    ['no key column', 'enunciado;tema\nUm;Atos', 'column answer_key is missing'],
    ['two topic columns', 'tema;assunto;stem;gabarito', '"tema" and "assunto" both mean topic'],
    [
      'an unquoted delimiter',
      'gabarito,stem\nC,Um, dois',
      'row 2, column 3: the cell has no header',
    ],
    ['an unclosed quote', 'stem,gabarito\n"a\nb",C\n"Um,C\nDois,E', 'row 3, column 1: a quote'],
  ])('refuses a file with %s', async (_fault, csv, expectedMessage) => {
    expect(await listProblems(importCsv(csv))).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('names the option that supplies a missing column', async () => {
    const pendingImport = importFiles(
      { 'a.csv': SEMICOLON_CSV },
      { defaults: { ...defaults, exam_name: undefined } },
    );

    expect(await listProblems(pendingImport)).toEqual([
      'a.csv: column exam_name is missing; add it or pass --exam-name',
    ]);
  });
});

describe('XLSX workbooks', () => {
  const header = ['Enunciado', 'Alternativa A', 'Alternativa B', 'Gabarito'];

  it('imports every sheet that has a header row, and skips the others', async () => {
    const { notices } = await importWorkbook({
      Instruções: [['Preencha o enunciado e o gabarito.']],
      Manhã: [header, ['Um', 'Sim', 'Não', 'A']],
      Tarde: [header, ['Dois', 'Sim', 'Não', 'B']],
    });

    expect(await listStems()).toEqual(['Um', 'Dois']);
    expect(notices).toEqual([expect.stringContaining('sheet "Instruções": skipped')]);
  });

  it('reads a number without a format as Excel shows it in Brazil', async () => {
    await importWorkbook({ Prova: [header, ['Quanto é 2 - 2?', 0, 1234.5, 'A']] });

    expect(await listQuestions()).toMatchObject([{ options: [{ text: '0' }, { text: '1234,5' }] }]);
  });

  it('reads a year that has a number format', async () => {
    await importWorkbook({
      Prova: [
        ['Enunciado', 'Gabarito', 'Ano'],
        ['Um', 'Certo', { value: 2019, format: '#,##0' }],
      ],
    });

    expect(await listQuestions()).toMatchObject([{ year: 2019 }]);
  });

  it('refuses a cell that holds a formula error', async () => {
    const files = unzipSync(await writeExcelFile([header, ['Um', 'Sim', 7, 'A']]).toBuffer());
    const sheetPath = 'xl/worksheets/sheet1.xml';
    const sheetXml = strFromU8(files[sheetPath] ?? new Uint8Array());
    files[sheetPath] = strToU8(
      sheetXml.replace(/<c r="C2".*?<\/c>/, '<c r="C2" t="e"><v>#NAME?</v></c>'),
    );

    const pendingImport = importFiles({ 'a.xlsx': Buffer.from(zipSync(files)) }, { defaults });

    expect(await listProblems(pendingImport)).toEqual([
      expect.stringContaining('a.xlsx: cell C2 holds a formula error'),
    ]);
  });

  it.each([
    ['currency', { value: 20, format: '"R$" 0.00' }],
    ['percentage', { value: 1, format: '0%' }],
    ['date', { value: new Date('2024-02-01'), format: 'd/m' }],
  ])('refuses a %s cell, whose displayed text is unknown', async (_kind, cell) => {
    const pendingImport = importWorkbook({ Prova: [header, [], ['Metade?', cell, 'Não', 'A']] });

    expect(await listProblems(pendingImport)).toEqual([
      expect.stringContaining('a.xlsx, sheet "Prova", row 3, column Alternativa A: the cell holds'),
    ]);
  });

  it('refuses a file that is not a workbook', async () => {
    const problems = await listProblems(importFiles({ 'a.xlsx': SEMICOLON_CSV }));

    expect(problems).toEqual([expect.stringContaining('a.xlsx: the file is not a valid XLSX')]);
  });
});
