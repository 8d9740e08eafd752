import type { QuestionReference } from '@certame/contract';

import { usePrefetchFigures } from '../../hooks/content/useFigure';
import { useQuestion } from '../../hooks/content/useQuestion';

/** Keeps a question and its figures in memory, so that it opens without a loading state. */
export function QuestionPrefetcher({ reference }: { reference: QuestionReference | undefined }) {
  const { data: question } = useQuestion(reference);
  usePrefetchFigures(question?.figureHashes ?? []);
  return null;
}
