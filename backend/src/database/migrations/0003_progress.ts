import { sql, type Kysely } from 'kysely';

async function createProgressTables(database: Kysely<unknown>): Promise<void> {
  // question_id has no foreign key: question rows are never deleted, and the key's row lock would
  // make uploads wait for a publication.
  await sql`
    create table attempts (
      user_id uuid not null references profiles on delete cascade,
      id text not null,
      sync_number bigint not null,
      question_id text not null,
      subject_id text not null,
      topic_id text not null,
      board_id text not null,
      chosen text not null,
      correct boolean not null,
      seconds integer not null,
      context text not null,
      session_id text,
      answered_at timestamptz not null,
      local_date date not null,
      is_premium boolean not null,
      primary key (user_id, id)
    );
    create index attempts_sync_index on attempts (user_id, sync_number);
    create index attempts_question_index on attempts (user_id, question_id);

    create table notes (
      user_id uuid not null references profiles on delete cascade,
      id text not null,
      sync_number bigint not null,
      question_id text not null,
      subject_id text not null,
      topic_id text not null,
      text text not null,
      is_deleted boolean not null,
      updated_at timestamptz(3) not null,
      primary key (user_id, question_id)
    );
    create index notes_sync_index on notes (user_id, sync_number);

    create table mock_exams (
      user_id uuid not null references profiles on delete cascade,
      id text not null,
      sync_number bigint not null,
      question_ids text[] not null,
      exam json not null,
      primary key (user_id, id)
    );
    create index mock_exams_sync_index on mock_exams (user_id, sync_number);

    create table clamped_edits (
      user_id uuid not null references profiles on delete cascade,
      edit_hash bytea not null,
      clamped_at timestamptz(3) not null,
      primary key (user_id, edit_hash)
    );

    create table content_reports (
      report_number integer generated always as identity primary key,
      user_id uuid not null references profiles on delete cascade,
      id text not null,
      question_id text not null,
      reason text not null,
      created_at timestamptz not null,
      resolved_at timestamptz,
      unique (user_id, id)
    );

    -- Lets a sync page skip its unchanged questions without reading their rows.
    create index changed_questions_index on questions (id) where change_revision is not null;
  `.execute(database);
}

export { createProgressTables as up };
