import { existsSync } from 'node:fs';
import { readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';

import { FIGURE_URL_PREFIX } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import { encodeFigureChunk } from '../chunks/encodeChunks';
import { InvalidValueError, getErrorMessage } from '../contentErrors';
import { parseMarkdownInlines } from '../markdownParser';
import { storeChunks } from '../publishing/chunkStore';
import { convertFigure } from './convertFigure';

const MAX_SOURCE_FILE_BYTES = 20_000_000;

/** Code and escaped characters match first, so that image syntax inside them is ignored. */
const LITERAL_PATTERN = /\\.|(?<!`)(?<ticks>`+)(?!`)[\s\S]*?\k<ticks>/;
/** The path may contain spaces and parentheses, as in `figures/mapa (2).png`. */
const IMAGE_PATTERN = /!\[(?<altText>[^[\]]*)\]\((?<destination>(?:[^()\n]|\([^()\n]*\))+)\)/;
const TOKEN_PATTERN = new RegExp(`${LITERAL_PATTERN.source}|${IMAGE_PATTERN.source}`, 'g');

export type FigureImporter = ReturnType<typeof createFigureImporter>;

function assertInsideDirectory(directory: string, filePath: string): void {
  if (!filePath.startsWith(path.join(directory, path.sep))) {
    throw new Error(`it is outside the directory ${directory}`);
  }
}

async function readFigureFile(directory: string, filePath: string): Promise<Buffer> {
  assertInsideDirectory(path.resolve(directory), filePath);
  if (!existsSync(filePath)) throw new Error(`no such file in the directory ${directory}`);
  // A symbolic link inside the directory can point outside it.
  assertInsideDirectory(await realpath(directory), await realpath(filePath));
  const { size } = await stat(filePath);
  if (size > MAX_SOURCE_FILE_BYTES) {
    throw new Error(`the file has ${size} bytes; the limit is ${MAX_SOURCE_FILE_BYTES}`);
  }
  return readFile(filePath);
}

/** Rejects image syntax that `IMAGE_PATTERN` does not cover, such as reference links. */
function assertOnlyPublishedFigures(markdown: string): void {
  for (const token of parseMarkdownInlines(markdown)) {
    const source = String(token.attrGet('src'));
    if (token.type === 'image' && !source.startsWith(FIGURE_URL_PREFIX)) {
      throw new InvalidValueError(`write figure "${source}" as ![description](figures/name.png)`);
    }
  }
}

export function createFigureImporter(database: Database) {
  const hashesByFilePath = new Map<string, string>();

  async function importFigure(directory: string, relativePath: string): Promise<string> {
    const filePath = path.resolve(directory, relativePath.replaceAll('\\', '/'));
    const knownHash = hashesByFilePath.get(filePath);
    if (knownHash) return knownHash;

    const figure = await readFigureFile(directory, filePath)
      .then(convertFigure)
      .catch((error: unknown) => {
        throw new InvalidValueError(`figure "${relativePath}": ${getErrorMessage(error)}`);
      });
    const chunk = encodeFigureChunk(figure);
    await storeChunks(database, [chunk]);
    hashesByFilePath.set(filePath, chunk.hash);
    return chunk.hash;
  }

  /** Stores the figures of `markdown`, and returns it with `figure:<hash>` destinations. */
  async function importFigures(markdown: string, directory: string): Promise<string> {
    if (!markdown.includes('![')) return markdown;
    let publishedMarkdown = '';
    let copiedLength = 0;
    for (const match of markdown.matchAll(TOKEN_PATTERN)) {
      const { altText, destination } = match.groups ?? {};
      if (destination === undefined) continue;
      const hash = await importFigure(directory, destination.trim());
      publishedMarkdown += markdown.slice(copiedLength, match.index);
      publishedMarkdown += `![${altText}](${FIGURE_URL_PREFIX}${hash})`;
      copiedLength = match.index + match[0].length;
    }
    publishedMarkdown += markdown.slice(copiedLength);
    assertOnlyPublishedFigures(publishedMarkdown);
    return publishedMarkdown;
  }

  return { importFigures };
}
