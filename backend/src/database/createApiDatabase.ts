import { hash } from 'node:crypto';

import pg from 'pg';

import { createDatabase, type Database } from './createDatabase';

/** With the 5 s connection timeout, a 503 arrives before the app's own timeout of 15 s. */
const QUERY_TIMEOUT_MS = 8_000;
/** Ends a connection's cached plans, which can date from when a table was much smaller. */
const MAX_CONNECTION_LIFETIME_SECONDS = 60;

/** Names each statement, so that PostgreSQL parses it once per connection and can reuse its plan. */
class PreparedStatementClient extends pg.Client {
  // @ts-expect-error -- Kysely calls only this one of the method's overloads.
  override query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    return super.query({ name: hash('sha256', text, 'base64'), text, values });
  }
}

/** The API's pool. Unlike `createDatabase`, it runs no cursor, multi-statement text or long query. */
export function createApiDatabase(
  databaseUrl: string,
  queryTimeoutMs = QUERY_TIMEOUT_MS,
): Database {
  return createDatabase(databaseUrl, {
    Client: PreparedStatementClient as typeof pg.Client,
    maxLifetimeSeconds: MAX_CONNECTION_LIFETIME_SECONDS,
    // Search and sync have high cost estimates, but run in less time than JIT compilation takes.
    options: '-c jit=off',
    // PostgreSQL enforces the first. pg enforces the second, also when PostgreSQL does not respond.
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs,
    // In this mode pg closes a connection that timed out. Otherwise the pool would reuse it.
    pipeline: true,
  });
}
