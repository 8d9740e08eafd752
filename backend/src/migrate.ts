import { readDatabaseUrl } from './configuration';
import { applyMigrations } from './database/applyMigrations';
import { createDatabase } from './database/createDatabase';
import { exitWithError } from './exitWithError';

async function main(): Promise<void> {
  const database = createDatabase(readDatabaseUrl(process.env));
  const appliedNames = await applyMigrations(database);
  for (const name of appliedNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
  await database.destroy();
}

main().catch(exitWithError);
