import type { Database } from '../../database/createDatabase';
import type { UpdatedSubject } from '../publishing/publication';
import { runPublication } from '../publishing/runPublication';
import { saveQuestions } from '../publishing/saveQuestions';

export function setQuestionStatus(
  database: Database,
  questionId: string,
  status: 'annulled' | 'removed',
): Promise<UpdatedSubject[]> {
  return runPublication(database, async (publication) => {
    const published = await publication.database
      .selectFrom('questions')
      .selectAll()
      .where('id', '=', questionId.toLowerCase())
      .executeTakeFirst();
    if (!published) {
      throw new Error(
        `No question has question_id "${questionId}"; export-questions lists the ids`,
      );
    }
    if (published.status === status) return;
    if (published.status === 'removed') {
      throw new Error(
        `Question ${published.id} is removed; to restore it, import its row with a status and --restore`,
      );
    }
    await saveQuestions(publication, [{ published, draft: { ...published, status } }]);
  });
}
