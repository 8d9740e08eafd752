import MarkdownIt from 'markdown-it';

const markdownParser = new MarkdownIt();

export function parseMarkdownBlocks(markdown: string) {
  return markdownParser.parse(markdown, {});
}

export function parseMarkdownInlines(markdown: string) {
  return parseMarkdownBlocks(markdown).flatMap((block) => block.children ?? []);
}

/** Returns the words of `markdown` without its markup and figures. */
export function extractMarkdownText(markdown: string): string {
  const blockTexts = parseMarkdownBlocks(markdown).map((block) => {
    if (!block.children) return block.content;
    return block.children
      .filter((token) => token.type !== 'image')
      .map((token) => (token.type.endsWith('break') ? ' ' : token.content))
      .join('');
  });
  return blockTexts.join(' ').replace(/\+\+(\S(?:[^+]*\S)?)\+\+/g, '$1');
}
