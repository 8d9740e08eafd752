import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';

import type { AccountTables } from './tables/accountTables';
import type { BillingTables } from './tables/billingTables';
import type { ContentTables } from './tables/contentTables';
import type { ProgressTables } from './tables/progressTables';

const CONNECTION_TIMEOUT_MS = 5_000;

export type Tables = AccountTables & BillingTables & ContentTables & ProgressTables;
/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

// The default parser converts `date` to a Date in the server's time zone, and `bigint` to a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createDatabase(databaseUrl: string, poolOptions?: pg.PoolConfig): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolOptions,
  });
  // An `error` event without a listener ends the process. The pool replaces a lost connection, and
  // a query that was using it rejects with the same error.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });
}
