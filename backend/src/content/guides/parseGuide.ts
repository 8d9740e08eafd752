import type { GuideSectionKind } from '@certame/contract';
import parseFrontMatter from 'gray-matter';

import { InvalidValueError, getErrorMessage } from '../contentErrors';
import { createKeywordParser } from '../keywords';
import { parseMarkdownBlocks } from '../markdownParser';
import { cleanText, parseName, parseText } from '../textValues';

const QUESTION_LIST_PATTERN = /^(?:quest[õo]es|questions)\s*:(.*)$/i;

const parseSectionKind = createKeywordParser<GuideSectionKind>({
  theory: ['teoria'],
  quickCheck: ['teste rápido'],
  exercises: ['exercícios'],
});

/** A `##` heading and the Markdown below it. */
export type SectionSource = { heading: string; markdown: string };

type GuideSource = { subject: string; topic: string; title: string; sections: SectionSource[] };

type ParsedSection = {
  kind: GuideSectionKind;
  title: string;
  body: string;
  /** Each is a `question_id` or an operator's `id`. */
  references: string[];
};

function splitFrontMatter(text: string): { data: Record<string, unknown>; content: string } {
  // gray-matter would evaluate a block that opens with `---js` as code.
  if (!/^--- *\n/.test(text)) {
    throw new InvalidValueError(
      'the file must start with front matter: subject, topic and title between two --- lines',
    );
  }
  try {
    // Passing options disables a cache that hides the error when the same text is parsed again.
    return parseFrontMatter(text, {});
  } catch (error) {
    const [reason] = getErrorMessage(error).split(':\n');
    throw new InvalidValueError(
      `invalid front matter (${reason}); put quotes around a value that contains a colon`,
    );
  }
}

function readField(frontMatter: Record<string, unknown>, field: string): string {
  const value = frontMatter[field];
  if (typeof value !== 'string' || value.trim() === '') {
    throw new InvalidValueError(`front matter needs "${field}" with a text value`);
  }
  return parseName(value);
}

function splitSections(markdown: string): SectionSource[] {
  const lines = markdown.split('\n');
  const headingIndexes = parseMarkdownBlocks(markdown)
    .filter((token) => token.type === 'heading_open' && token.markup === '##' && token.level === 0)
    .flatMap((token) => token.map?.[0] ?? []);
  if (headingIndexes[0] !== 0) {
    throw new InvalidValueError(
      'a heading such as "## Teoria: <title>" must follow the front matter',
    );
  }
  return headingIndexes.map((lineIndex, sectionIndex) => {
    const [headingLine = '', ...bodyLines] = lines.slice(
      lineIndex,
      headingIndexes[sectionIndex + 1],
    );
    return { heading: headingLine.replace('##', '').trim(), markdown: bodyLines.join('\n') };
  });
}

export function parseGuide(text: string): GuideSource {
  const { data, content } = splitFrontMatter(cleanText(text));
  return {
    subject: readField(data, 'subject'),
    topic: readField(data, 'topic'),
    title: readField(data, 'title'),
    sections: splitSections(content.trim()),
  };
}

function extractReferences(markdown: string): Pick<ParsedSection, 'body' | 'references'> {
  const bodyLines: string[] = [];
  const references: string[] = [];
  for (const line of markdown.split('\n')) {
    const list = QUESTION_LIST_PATTERN.exec(line.trim())?.[1];
    if (list === undefined) bodyLines.push(line);
    else references.push(...list.split(/[,;]/).map((reference) => reference.trim()));
  }
  return { body: bodyLines.join('\n').trim(), references: references.filter(Boolean) };
}

export function parseSection({ heading, markdown }: SectionSource): ParsedSection {
  const [, kindText = '', title = ''] = /^([^:]*):(.+)$/.exec(heading) ?? [];
  const kind = parseSectionKind(kindText);
  if (!kind) {
    throw new InvalidValueError(
      'expected "Teoria:", "Teste rápido:" or "Exercícios:" and a title; use ### for a heading inside a section',
    );
  }
  const { body, references } = extractReferences(markdown);
  if (kind === 'theory' && body === '') throw new InvalidValueError('the section has no text');
  if (kind !== 'theory' && references.length === 0) {
    throw new InvalidValueError('the section needs a line such as "Questões: q12, q13"');
  }
  return { kind, title: parseName(title), body: body && parseText(body), references };
}
