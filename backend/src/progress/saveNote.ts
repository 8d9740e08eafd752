import type { Selectable } from 'kysely';

import { buildNoteId, type Note, type NoteEdit } from '@certame/contract';

import { lockProfile } from '../account/profiles';
import type { Database, Tables } from '../database/createDatabase';
import { clampEditTime } from './clampEditTime';
import { buildUnknownQuestionError } from './requireQuestions';
import { allocateSyncNumber } from './syncCounter';

function convertNoteRow(row: Selectable<Tables['notes']>): Note {
  return {
    id: row.id,
    questionId: row.question_id,
    subjectId: row.subject_id,
    topicId: row.topic_id,
    text: row.text,
    isDeleted: row.is_deleted,
    updatedAt: row.updated_at.toISOString(),
  };
}

async function upsertNote(transaction: Database, userId: string, edit: NoteEdit, editTime: Date) {
  const question = await transaction
    .selectFrom('questions')
    .select(['subject_id', 'topic_id'])
    .where('id', '=', edit.questionId)
    .executeTakeFirstOrThrow(() => buildUnknownQuestionError(edit.questionId));
  const row = {
    ...question,
    user_id: userId,
    id: buildNoteId(userId, edit.questionId),
    sync_number: await allocateSyncNumber(transaction, userId),
    question_id: edit.questionId,
    text: edit.isDeleted ? '' : edit.text,
    is_deleted: edit.isDeleted,
    updated_at: editTime,
  };
  await transaction
    .insertInto('notes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['user_id', 'question_id']).doUpdateSet(row))
    .execute();
  return row;
}

/** Applies `edit` unless the stored note is newer, and returns the note that was kept. */
export function saveNote(database: Database, userId: string, edit: NoteEdit): Promise<Note> {
  const { questionId, text, isDeleted, updatedAt } = edit;
  return database.transaction().execute(async (transaction) => {
    await lockProfile(transaction, userId);
    const editTime = await clampEditTime(transaction, userId, {
      values: { questionId, text, isDeleted },
      updatedAt,
    });
    const storedRow = await transaction
      .selectFrom('notes')
      .selectAll()
      .where('user_id', '=', userId)
      .where('question_id', '=', questionId)
      .executeTakeFirst();
    if (storedRow && editTime <= storedRow.updated_at) return convertNoteRow(storedRow);
    return convertNoteRow(await upsertNote(transaction, userId, edit, editTime));
  });
}
