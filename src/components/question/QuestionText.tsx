import type { TextFormat } from '@certame/contract';

import { preventCurrencyBreaks } from '../../domain/richText/preventCurrencyBreaks';
import { useReadingTextStyle } from '../../hooks/useSettings';
import { MarkdownView } from '../richText/MarkdownView';
import { Typography, type TypographyProps } from '../ui/Typography';

type Props = Pick<TypographyProps, 'weight' | 'tone' | 'style'> & {
  text: string;
  format: TextFormat;
};

/** A text field of a question. Plain text is literal, and only it takes the style props. */
export function QuestionText({ text, format, style, ...typographyProps }: Props) {
  const { fontSize, lineHeight } = useReadingTextStyle();
  if (format === 'markdown') return <MarkdownView text={text} />;
  return (
    <Typography style={[{ fontSize, lineHeight }, style]} {...typographyProps}>
      {preventCurrencyBreaks(text)}
    </Typography>
  );
}
