import MarkdownIt from 'markdown-it';
import registerInsRule from 'markdown-it-ins';

// `html: false` keeps raw HTML as text. `++text++` is underline.
const markdown = new MarkdownIt({ html: false, breaks: true }).use(registerInsRule);

/** A single line is never a list or a quote, so an option such as "80." or "> 5" stays text. */
function hasBlockSyntax(text: string): boolean {
  return text.includes('\n');
}

export function convertMarkdownToHtml(text: string): string {
  return hasBlockSyntax(text) ? markdown.render(text) : `<p>${markdown.renderInline(text)}</p>\n`;
}

/** Drops the formatting, for excerpts and screen reader labels. A figure becomes its alt text. */
export function convertMarkdownToPlainText(text: string): string {
  const tokens = hasBlockSyntax(text) ? markdown.parse(text, {}) : markdown.parseInline(text, {});
  return tokens
    .map(({ children, content }) => {
      if (!children) return content;
      return children.map((token) => (token.type.endsWith('break') ? ' ' : token.content)).join('');
    })
    .filter((blockText) => blockText !== '')
    .join(' ');
}
