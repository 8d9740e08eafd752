import { randomBytes } from 'node:crypto';

import { sql, type RawBuilder } from 'kysely';

import { applyMigrations } from '../../src/database/applyMigrations';
import { createDatabase, type Database } from '../../src/database/createDatabase';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres';

export type TemporaryDatabase = {
  name: string;
  url: string;
  database: Database;
  dropDatabase: () => Promise<void>;
};

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeOnServer(statement: RawBuilder<unknown>): Promise<void> {
  const maintenanceDatabase = createDatabase(buildDatabaseUrl('postgres'));
  try {
    await statement.execute(maintenanceDatabase);
  } finally {
    await maintenanceDatabase.destroy();
  }
}

/** Creates a migrated database on the server of `DATABASE_URL`, as a copy of `templateName`. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `certame_test_${randomBytes(6).toString('hex')}`;
  await executeOnServer(
    sql`create database ${sql.id(name)} template ${sql.id(templateName)} encoding 'UTF8'`,
  );
  const url = buildDatabaseUrl(name);
  const database = createDatabase(url);
  await applyMigrations(database);

  async function dropDatabase(): Promise<void> {
    await database.destroy();
    await executeOnServer(sql`drop database ${sql.id(name)} with (force)`);
  }

  return { name, url, database, dropDatabase };
}
