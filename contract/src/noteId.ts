/** A user has one note per question, so every device derives the same id for it. */
export function buildNoteId(userId: string, questionId: string): string {
  return `${userId}_${questionId}`;
}
