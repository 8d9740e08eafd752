import { sql, type Kysely } from 'kysely';

async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table profiles (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null default '',
      level text,
      exam_date date,
      daily_goal integer not null default 30,
      created_at timestamptz(3) not null default now(),
      updated_at timestamptz(3) not null default now(),
      sync_counter bigint not null default 0
    );

    create table session_tokens (
      token_hash bytea primary key,
      user_id uuid not null references profiles on delete cascade,
      last_used_at timestamptz not null default now()
    );
    create index session_tokens_user_index on session_tokens (user_id);

    create table deleted_account_tokens (
      token_hash bytea primary key,
      deleted_at timestamptz not null default now()
    );

    create table sign_in_codes (
      id bigint generated always as identity primary key,
      email text not null,
      code_hash bytea not null,
      status text not null check (status in ('sending', 'outstanding', 'closed')),
      failure_count integer not null default 0,
      created_at timestamptz not null default now()
    );
    create index sign_in_codes_email_index on sign_in_codes (email, created_at);
  `.execute(database);
}

export { createAccountTables as up };
