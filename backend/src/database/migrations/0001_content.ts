import { sql, type Kysely } from 'kysely';

async function createContentTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table content_state (
      revision bigint not null,
      last_question_number integer not null
    );
    create unique index content_state_single_row on content_state ((true));
    insert into content_state values (0, 0);

    create table boards (
      id text primary key,
      name text not null
    );

    create table subjects (
      id text primary key,
      name text not null,
      former_names text[] not null default '{}',
      sort_order integer not null,
      icon text not null
    );

    create table topics (
      id text primary key,
      subject_id text not null references subjects,
      name text not null,
      former_names text[] not null default '{}',
      sort_order integer not null,
      unique (subject_id, id)
    );

    create table questions (
      id text primary key,
      number integer not null,
      subject_id text not null,
      topic_id text not null,
      board_id text not null references boards,
      operator_id text,
      year integer not null,
      exam_name text not null,
      level text not null,
      type text not null,
      passage text,
      stem text not null,
      -- pg parses json much faster than text[].
      options json not null,
      answer_key text,
      status text not null,
      commentary text,
      legal_ref text,
      source_url text,
      text_format text not null,
      exam_hash text collate "C" not null,
      text_hash text collate "C" not null,
      chunk_number integer,
      updated_at timestamptz not null,
      change_revision bigint,
      foreign key (subject_id, topic_id) references topics (subject_id, id),
      check (status <> 'active' or answer_key is not null),
      check ((status = 'removed') = (chunk_number is null))
    );
    create index questions_by_operator_id on questions (operator_id, subject_id, exam_hash)
      where operator_id is not null;
    create index questions_by_text on questions (text_hash);
    create index questions_by_chunk on questions (topic_id, chunk_number);
    create index questions_by_change_revision on questions (change_revision, id)
      where change_revision is not null;

    create table published_exams (exam_hash text collate "C" primary key);

    create table search_entries (
      question_id text primary key,
      question_number integer not null,
      segment integer not null,
      lexemes tsvector not null
    );
    create index search_entries_by_lexeme on search_entries using gin (lexemes, (array[segment]));

    create table guides (
      topic_id text primary key references topics,
      title text not null,
      sections jsonb not null
    );

    create table chunks (
      hash text primary key,
      content text not null,
      size integer not null,
      is_premium boolean not null default true,
      unreferenced_at timestamptz default now()
    );
    -- Most content is already compressed, so TOAST compression would only cost time.
    alter table chunks alter content set storage external;
    create index chunks_by_unreferenced_at on chunks (unreferenced_at)
      where unreferenced_at is not null;

    create table topic_chunks (
      topic_id text not null references topics,
      kind text not null,
      number integer not null,
      hash text not null,
      size integer not null,
      question_count integer not null,
      figure_hashes text[] not null,
      primary key (topic_id, kind, number)
    );

    create table packs (
      subject_id text primary key references subjects,
      version integer not null,
      updated_at timestamptz not null,
      size_bytes bigint not null,
      topics json not null,
      body bytea not null,
      etag text not null
    );

    create table pack_chunks (
      hash text not null references chunks,
      subject_id text not null references subjects,
      is_premium boolean not null,
      primary key (hash, subject_id)
    );
    create index pack_chunks_by_subject on pack_chunks (subject_id);

    create table catalog (body bytea not null, etag text not null);
    create unique index catalog_single_row on catalog ((true));
    insert into catalog values ('{"subjects":[],"boards":[]}', '"empty"');
  `.execute(database);
}

export { createContentTables as up };
