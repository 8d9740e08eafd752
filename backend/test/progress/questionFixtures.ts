import { sql } from 'kysely';

import type { OptionKey } from '@certame/contract';

import type { Database } from '../../src/database/createDatabase';

/** Returns q1, q2 and so on. */
export function listQuestionIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `q${index + 1}`);
}

/** Inserts active questions with key A directly, because a publication would choose their ids. */
export async function insertQuestions(database: Database, count: number): Promise<void> {
  await sql`
    insert into boards (id, name) values ('aurora', 'Aurora');
    insert into subjects (id, name, sort_order, icon) values ('portugues', 'Português', 1, 'book');
    insert into topics (id, subject_id, name, sort_order) values ('crase', 'portugues', 'Crase', 1);
    insert into questions (
      id, number, subject_id, topic_id, board_id, year, exam_name, level, type, stem, options,
      answer_key, status, text_format, exam_hash, text_hash, chunk_number, updated_at
    )
    select
      'q' || number, number, 'portugues', 'crase', 'aurora', 2024, 'Analista', 'higher', 'multiple',
      'Enunciado ' || number, '["Um","Dois","Três"]', 'A', 'active', 'plain', '', number, 0, now()
    from generate_series(1, ${sql.lit(count)}) as number;
  `.execute(database);
}

/** Changes the keys under one new content revision, as a publication does. */
export async function correctKeys(
  database: Database,
  questionIds: string[],
  answerKey: OptionKey,
): Promise<void> {
  await sql`
    with publication as (update content_state set revision = revision + 1 returning revision)
    update questions set answer_key = ${answerKey}, change_revision = revision, updated_at = now()
    from publication
    where id = any(${questionIds})
  `.execute(database);
}
