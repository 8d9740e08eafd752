import MarkdownIt from 'markdown-it';

const markdownParser = new MarkdownIt();

export function parseMarkdownBlocks(markdown: string) {
  return markdownParser.parse(markdown, {});
}

/** The app reads a single line as inline text, so "80." and "> 5" are not a list or a quote. */
function parseDisplayedBlocks(markdown: string) {
  return markdown.includes('\n')
    ? parseMarkdownBlocks(markdown)
    : markdownParser.parseInline(markdown, {});
}

export function parseMarkdownInlines(markdown: string) {
  return parseDisplayedBlocks(markdown).flatMap((block) => block.children ?? []);
}

/** Returns the words of `markdown` without its markup and figures. */
export function extractMarkdownText(markdown: string): string {
  const blockTexts = parseDisplayedBlocks(markdown).map((block) => {
    if (!block.children) return block.content;
    return block.children
      .filter((token) => token.type !== 'image')
      .map((token) => (token.type.endsWith('break') ? ' ' : token.content))
      .join('');
  });
  return blockTexts.join(' ').replace(/\+\+(\S(?:[^+]*\S)?)\+\+/g, '$1');
}
