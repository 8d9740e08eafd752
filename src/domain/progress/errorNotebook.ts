import { compareStrings } from './attemptOrder';
import type { QuestionProgress } from './questionProgress';

/** A null field matches every entry. */
export type NotebookFilter = { subjectId: string | null; boardId: string | null };

function compareNotebookEntries(left: QuestionProgress, right: QuestionProgress): number {
  return (
    right.wrongCount - left.wrongCount ||
    right.lastAnsweredAtMs - left.lastAnsweredAtMs ||
    compareStrings(left.id, right.id)
  );
}

/** Returns the questions whose latest attempt is wrong, by wrong count and then by recency. */
export function listNotebookEntries(questions: QuestionProgress[]): QuestionProgress[] {
  return questions
    .filter(({ status, isLastCorrect }) => status === 'active' && !isLastCorrect)
    .sort(compareNotebookEntries);
}

export function filterNotebookEntries(
  entries: QuestionProgress[],
  { subjectId, boardId }: NotebookFilter,
): QuestionProgress[] {
  return entries.filter(
    (entry) =>
      (subjectId === null || entry.subjectId === subjectId) &&
      (boardId === null || entry.boardId === boardId),
  );
}
