import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { importGuides } from '../../backend/src/content/guides/importGuides';
import { importQuestions } from '../../backend/src/content/questions/importQuestions';
import type { Database } from '../../backend/src/database/createDatabase';
import { seedPremiumAccount } from './seedPremiumAccount';

const QUESTIONS_DIRECTORY = path.join(__dirname, '../content/questions');
const GUIDES_DIRECTORY = path.join(__dirname, '../content/guides');

/** Publishes the sample content and creates the premium login, unless the database has questions. */
export async function seedDatabase(database: Database): Promise<void> {
  if (await database.selectFrom('questions').select('id').limit(1).executeTakeFirst()) return;

  const fileNames = await readdir(QUESTIONS_DIRECTORY);
  const filePaths = fileNames
    .filter((fileName) => fileName.endsWith('.csv'))
    .map((fileName) => path.join(QUESTIONS_DIRECTORY, fileName));
  await importQuestions(database, filePaths);
  await importGuides(database, GUIDES_DIRECTORY);
  await seedPremiumAccount(database);
}
