import { Migrator } from 'kysely';

import type { Database } from './createDatabase';
import * as content from './migrations/0001_content';
import * as accounts from './migrations/0002_accounts';
import * as progress from './migrations/0003_progress';
import * as billing from './migrations/0004_billing';

// A static list, so that the bundled backend needs no migration files on disk.
const MIGRATIONS = {
  '0001_content': content,
  '0002_accounts': accounts,
  '0003_progress': progress,
  '0004_billing': billing,
};

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
}

export async function listPendingMigrations(database: Database): Promise<string[]> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations.filter((migration) => !migration.executedAt).map(({ name }) => name);
}

/** Applies the pending migrations and returns their names. */
export async function applyMigrations(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
  return results.map((result) => result.migrationName);
}
