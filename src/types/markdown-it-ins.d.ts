declare module 'markdown-it-ins' {
  import type { MarkdownIt } from 'markdown-it';

  export default function registerInsRule(markdown: MarkdownIt): void;
}
