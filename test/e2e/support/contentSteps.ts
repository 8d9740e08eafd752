import { writeFile } from 'node:fs/promises';

import { test } from './fixtures';
import type { Backend } from './startBackend';

/**
 * Imports the subject Arquivologia. Its stems are "Item 1.", "Item 2." and so on across the topics,
 * and every key is Certo.
 */
export async function importSubject(
  backend: Backend,
  questionCountByTopicName: Record<string, number>,
): Promise<void> {
  const filePath = test.info().outputPath('questions.csv');
  const header = 'subject,topic,board,year,exam_name,level,stem,answer_key';
  const rows = Object.entries(questionCountByTopicName)
    .flatMap(([topicName, questionCount]) => Array<string>(questionCount).fill(topicName))
    .map(
      (topicName, index) =>
        `Arquivologia,${topicName},Banca Sul,2025,Técnico,middle,Item ${index + 1}.,Certo`,
    );
  await writeFile(filePath, [header, ...rows].join('\n'));
  await backend.runAdminCommand('import-questions', filePath);
}

export async function annulQuestion(backend: Backend, stem: string): Promise<void> {
  const question = await backend.database
    .selectFrom('questions')
    .select('id')
    .where('stem', '=', stem)
    .executeTakeFirstOrThrow();
  await backend.runAdminCommand('annul-question', question.id);
}
