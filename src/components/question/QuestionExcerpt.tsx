import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import { getPlainText } from '../../domain/richText/getPlainText';
import { useQuestion } from '../../hooks/content/useQuestion';
import { Typography } from '../ui/Typography';

/** Exceeds the capacity of two lines. Laying out a whole stem would slow down scrolling. */
const MAX_EXCERPT_LENGTH = 200;

/** The first two lines of a question's stem. It loads the question when its list row mounts. */
export function QuestionExcerpt({ reference }: { reference: QuestionReference }) {
  const { t } = useTranslation();
  const { data: question, isError } = useQuestion(reference);

  function getExcerpt(): string {
    if (isError) return t('question.excerptUnavailable');
    if (question === undefined) return t('common.loading');
    if (question === null) return t('question.removedTitle');
    const stem = getPlainText(question.stem, question.textFormat);
    return stem.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  }

  return (
    <Typography variant="excerpt" tone={question ? undefined : 'neutral'} numberOfLines={2}>
      {getExcerpt()}
    </Typography>
  );
}
