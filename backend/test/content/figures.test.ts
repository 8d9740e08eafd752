import { randomBytes } from 'node:crypto';
import { symlink } from 'node:fs/promises';
import path from 'node:path';

import type { FigureChunk } from '@certame/contract';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { convertFigure, getFigureBytes } from '../../src/content/figures/convertFigure';
import { importQuestions } from '../../src/content/questions/importQuestions';
import { setQuestionStatus } from '../../src/content/questions/setQuestionStatus';
import { runWithFiles, type TestFiles } from '../support/publishTestContent';
import {
  buildNumberedRows,
  buildPng,
  buildRowsCsv,
  listProblems,
  setUpContentFixture,
} from './contentFixture';

const { getChunkContent, getDatabase, getFirstTopic, importFiles, listQuestions } =
  setUpContentFixture();

function buildMarkdownFiles(stem: string, figures: TestFiles): TestFiles {
  return { 'bank/a.csv': buildRowsCsv([{ stem, text_format: 'markdown' }]), ...figures };
}

function importMarkdown(stem: string, figures: TestFiles = {}) {
  return importFiles(buildMarkdownFiles(stem, figures));
}

describe('conversion', () => {
  it('scales a wide image to 1,200 pixels', async () => {
    const figure = await convertFigure(await buildPng({ width: 2_400, height: 600 }));

    expect(await sharp(getFigureBytes(figure)).metadata()).toMatchObject({
      format: 'webp',
      width: 1_200,
      height: 300,
    });
  });

  it('replaces transparency with white', async () => {
    const figure = await convertFigure(await buildPng({ background: 'transparent' }));

    const pixelValues = await sharp(getFigureBytes(figure)).raw().toBuffer();
    expect(new Set(pixelValues)).toEqual(new Set([255]));
  });

  it('refuses an image that stays over 300 kB', async () => {
    const raw = { width: 1_000, height: 1_000, channels: 3 } as const;
    const noise = await sharp(randomBytes(3_000_000), { raw }).png().toBuffer();

    await expect(convertFigure(noise)).rejects.toThrow('exceeds 300000 bytes after conversion');
  });
});

describe('publication', () => {
  async function getFirstFigureHash(): Promise<string> {
    const { questionChunks } = await getFirstTopic();
    return questionChunks[0]?.figureChunks?.[0]?.hash ?? '';
  }

  it('lists a figure only under the question chunk that uses it', async () => {
    const figureRow = { id: 'figure', stem: '![Mapa](a.png)', text_format: 'markdown' };
    await importFiles({
      'a.csv': buildRowsCsv([figureRow, ...buildNumberedRows(25)]),
      'a.png': await buildPng(),
    });

    const { questionChunks } = await getFirstTopic();

    expect(questionChunks.map((chunk) => chunk.figureChunks?.length)).toEqual([1, undefined]);
  });

  it('replaces the path with the hash of a figure chunk in the manifest', async () => {
    await importMarkdown('Veja ![Mapa](figures/mapa (2).png).', {
      'bank/figures/mapa (2).png': await buildPng(),
    });

    const hash = await getFirstFigureHash();
    expect(await listQuestions()).toMatchObject([
      { stem: `Veja ![Mapa](figure:${hash}).`, figureHashes: [hash] },
    ]);
  });

  it('serves a figure as a data URI with its dimensions', async () => {
    await importMarkdown('![Mapa](a.png)', {
      'bank/a.png': await buildPng({ width: 40, height: 20 }),
    });

    const content = await getChunkContent(await getFirstFigureHash());

    expect(JSON.parse(content) as FigureChunk).toEqual({
      width: 40,
      height: 20,
      dataUri: expect.stringMatching(/^data:image\/webp;base64,UklGR/),
    });
  });

  it('refuses an unimported figure in one line that starts like a code block', async () => {
    expect(await listProblems(importMarkdown('~~~ ![Mapa [1]](a.png)'))).toEqual([
      expect.stringContaining('write figure "a.png" as'),
    ]);
  });

  it('leaves image syntax inside code alone', async () => {
    await importMarkdown('O que faz `![alt](a.png)`?');

    expect(await listQuestions()).toMatchObject([{ stem: 'O que faz `![alt](a.png)`?' }]);
  });

  it('keeps a figure referenced while another subject still uses it', async () => {
    const row = { stem: '![Mapa](a.png)', text_format: 'markdown' };
    await importFiles({
      'a.csv': buildRowsCsv([
        { ...row, id: '1' },
        { ...row, id: '2', subject: 'Geografia' },
      ]),
      'a.png': await buildPng(),
    });
    const hash = await getFirstFigureHash();

    await setQuestionStatus(getDatabase(), 'q1', 'removed');

    const chunks = await getDatabase()
      .selectFrom('chunks')
      .selectAll()
      .where('hash', '=', hash)
      .execute();
    expect(chunks).toMatchObject([{ unreferenced_at: null }]);
  });
});

describe('refusals', () => {
  it.each([
    ['a missing file', '![a](b.png)', 'row 2, column stem: figure "b.png": no such file'],
    ['a path outside the directory', '![a](../outside.png)', 'outside the directory'],
    ['a web address', '![a](https://example.com/a.png)', 'no such file in the directory'],
    ['a file that is not an image', '![a](a.csv)', 'unsupported image format'],
    ['a reference link', '![a][b]\n\n[b]: c.png', 'write figure "c.png" as ![description]'],
  ])('refuses %s', async (_description, stem, expectedMessage) => {
    const problems = await listProblems(importMarkdown(stem, { 'outside.png': await buildPng() }));

    expect(problems).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('refuses to restore a question without the column whose figure has expired', async () => {
    const row = { id: '1', text_format: 'markdown' };
    await importFiles({
      'a.csv': buildRowsCsv([{ ...row, commentary: '![a](a.png)', status: 'removed' }]),
      'a.png': await buildPng(),
    });
    await getDatabase().deleteFrom('chunks').execute();

    const pendingImport = importFiles(
      { 'a.csv': buildRowsCsv([{ ...row, status: 'active' }]) },
      { restore: true },
    );

    await expect(pendingImport).rejects.toThrow('is no longer stored');
  });

  it('refuses a symbolic link to a file outside the directory', async () => {
    const files = buildMarkdownFiles('![a](link.png)', { 'outside.png': await buildPng() });

    const pendingImport = runWithFiles(files, async (directory) => {
      await symlink(path.join(directory, 'outside.png'), path.join(directory, 'bank/link.png'));
      return importQuestions(getDatabase(), [path.join(directory, 'bank/a.csv')]);
    });

    expect(await listProblems(pendingImport)).toEqual([
      expect.stringContaining('outside the directory'),
    ]);
  });
});
