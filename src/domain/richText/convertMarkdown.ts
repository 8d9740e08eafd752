import MarkdownIt, { type StateCore } from 'markdown-it';
import registerInsRule from 'markdown-it-ins';

import { preventCurrencyBreaks } from './preventCurrencyBreaks';

export const CALLOUT_STRONG_CLASS = 'calloutStrong';

/** The HTML renderer has no descendant selectors, so bold text in a block quote gets a class. */
function addCalloutClasses({ tokens }: StateCore): void {
  let quoteDepth = 0;
  for (const { tag, nesting, children } of tokens) {
    if (tag === 'blockquote') quoteDepth += nesting;
    if (quoteDepth === 0 || !children) continue;
    for (const child of children) {
      if (child.type === 'strong_open') child.attrSet('class', CALLOUT_STRONG_CLASS);
    }
  }
}

// `html: false` keeps raw HTML as text. `++text++` is underline.
const markdown = new MarkdownIt({ html: false, breaks: true }).use(registerInsRule);
markdown.core.ruler.push('calloutClasses', addCalloutClasses);

/** A single line is never a list or a quote, so an option such as "80." or "> 5" stays text. */
function hasBlockSyntax(text: string): boolean {
  return text.includes('\n');
}

export function convertMarkdownToHtml(text: string): string {
  return preventCurrencyBreaks(
    hasBlockSyntax(text) ? markdown.render(text) : `<p>${markdown.renderInline(text)}</p>\n`,
  );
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
