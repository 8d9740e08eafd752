import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { QuestionReference } from '@certame/contract';
import { stringify } from 'csv-stringify/sync';

import { importGuides } from '../../src/content/guides/importGuides';
import { importQuestions, type ImportOptions } from '../../src/content/questions/importQuestions';
import type { Cells } from '../../src/content/spreadsheets/columns';
import type { Database } from '../../src/database/createDatabase';

/** File contents by relative path. */
export type TestFiles = Record<string, string | Buffer>;
export type PublishedQuestion = QuestionReference & { boardId: string };

/** A valid multiple-choice row whose key is A. */
export function buildQuestionRow(overrides: Cells = {}): Cells {
  return {
    subject: 'Direito Administrativo',
    topic: 'Licitações',
    board: 'Banca Alfa',
    year: '2024',
    exam_name: 'Prefeitura de Exemplo',
    level: 'middle',
    stem: 'Assinale a opção correta.',
    option_a: 'Primeira',
    option_b: 'Segunda',
    option_c: 'Terceira',
    option_d: 'Quarta',
    option_e: 'Quinta',
    answer_key: 'A',
    ...overrides,
  };
}

/** A column that is undefined in every row is omitted from the file. */
export function buildCsv(rows: Cells[]): string {
  const entries = rows.flatMap(Object.entries).filter(([, text]) => text !== undefined);
  const columns = [...new Set(entries.map(([column]) => column))];
  return stringify(rows, { header: true, columns });
}

/** Runs `operation` on a temporary directory that holds `files`. */
export async function runWithFiles<Result>(
  files: TestFiles,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'certame-content-'));
  try {
    for (const [relativePath, content] of Object.entries(files)) {
      const filePath = path.join(directory, relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
    }
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Imports the CSV and XLSX files among `files`; the others are figures. */
export function importTestFiles(database: Database, files: TestFiles, options?: ImportOptions) {
  const fileNames = Object.keys(files).filter((fileName) => /\.(csv|xlsx)$/.test(fileName));
  return runWithFiles(files, (directory) => {
    const filePaths = fileNames.map((fileName) => path.join(directory, fileName));
    return importQuestions(database, filePaths, options);
  });
}

/**
 * Publishes one row per entry of `overrides` and returns the questions in the same order. An entry
 * with a `question_id` edits that question.
 */
export async function publishTestQuestions(
  database: Database,
  overrides: Cells[],
): Promise<PublishedQuestion[]> {
  const rows = overrides.map((cells) => ({ id: randomUUID(), ...buildQuestionRow(cells) }));
  await importTestFiles(database, { 'questions.csv': buildCsv(rows) });
  const operatorIds = rows.map((row) => row.id);
  const questions = await database
    .selectFrom('questions')
    .select(['operator_id', 'id', 'subject_id as subjectId'])
    .select(['topic_id as topicId', 'board_id as boardId'])
    .where('operator_id', 'in', operatorIds)
    .orderBy('updated_at')
    .execute();
  const questionsByOperatorId = new Map(
    questions.map(({ operator_id: operatorId, ...question }) => [operatorId, question]),
  );
  return operatorIds.flatMap((operatorId) => questionsByOperatorId.get(operatorId) ?? []);
}

export async function publishTestQuestion(
  database: Database,
  overrides: Cells = {},
): Promise<PublishedQuestion> {
  const [question] = await publishTestQuestions(database, [overrides]);
  if (!question) throw new Error('The import published no question');
  return question;
}

/** Publishes a guide for the subject and topic of `buildQuestionRow`, which must exist. */
export function publishTestGuide(database: Database, sections: string[], figures: TestFiles = {}) {
  const { subject, topic } = buildQuestionRow();
  const frontMatter = `---\nsubject: ${subject}\ntopic: ${topic}\ntitle: Guia\n---`;
  const files = { 'guide.md': [frontMatter, ...sections].join('\n\n'), ...figures };
  return runWithFiles(files, (directory) => importGuides(database, directory));
}
