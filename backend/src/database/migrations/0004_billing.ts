import { sql, type Kysely } from 'kysely';

async function createBillingTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table subscriptions (
      store text not null,
      purchase_id text not null,
      user_id uuid not null references profiles on delete cascade,
      is_active boolean not null,
      expires_at timestamptz,
      replaced_purchase_id text,
      verified_at timestamptz not null,
      checked_at timestamptz not null,
      primary key (store, purchase_id)
    );
    create index on subscriptions (user_id);
    create index on subscriptions (replaced_purchase_id) where replaced_purchase_id is not null;

    create table premium_grants (
      user_id uuid primary key references profiles on delete cascade,
      expires_at timestamptz not null
    );
  `.execute(database);
}

export { createBillingTables as up };
