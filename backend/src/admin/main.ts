import pg from 'pg';

import { readDatabaseUrl } from '../configuration';
import { createDatabase, type Database } from '../database/createDatabase';
import { isDatabaseUnavailableError } from '../database/databaseErrors';
import { createProgram } from './createProgram';

const UNDEFINED_TABLE_CODE = '42P01';

function describeError(error: NodeJS.ErrnoException): string {
  if (isDatabaseUnavailableError(error)) {
    return `The database at DATABASE_URL is unavailable: ${error.message || error.code}`;
  }
  if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE) {
    return 'The database at DATABASE_URL is not migrated; run npm run db:migrate';
  }
  return error.message;
}

async function main(): Promise<void> {
  let database: Database | undefined;
  const program = createProgram({
    getDatabase: () => (database ??= createDatabase(readDatabaseUrl(process.env))),
    printLine: console.log,
  });
  try {
    await program.parseAsync();
  } finally {
    await database?.destroy();
  }
}

main().catch((error: Error) => {
  console.error(`error: ${describeError(error)}`);
  // `process.exit` would truncate a long list of problems that is written to a pipe.
  process.exitCode = 1;
});
