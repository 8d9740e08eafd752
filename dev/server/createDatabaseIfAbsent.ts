import { sql } from 'kysely';

import { createDatabase } from '../../backend/src/database/createDatabase';

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const maintenanceDatabase = createDatabase(url.href);
  try {
    const { rows } = await sql`select from pg_database where datname = ${databaseName}`.execute(
      maintenanceDatabase,
    );
    if (rows.length > 0) return;
    await sql`create database ${sql.id(databaseName)} template template0 encoding 'UTF8'`.execute(
      maintenanceDatabase,
    );
  } catch (cause) {
    throw new Error(`Start PostgreSQL at ${url.host} or set DATABASE_URL`, { cause });
  } finally {
    await maintenanceDatabase.destroy();
  }
}
