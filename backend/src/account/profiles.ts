import type { Selectable } from 'kysely';

import { DEFAULT_DAILY_GOAL, type Profile, type ProfileEdit } from '@certame/contract';

import { parseEmailAddress } from '../auth/parseEmailAddress';
import type { Database, Tables } from '../database/createDatabase';
import { HttpError } from '../http/httpError';
import { clampEditTime } from '../progress/clampEditTime';

function convertProfileRow(row: Selectable<Tables['profiles']>): Profile {
  return {
    id: row.id,
    email: row.email,
    displayName: row.display_name,
    level: row.level,
    examDate: row.exam_date,
    dailyGoal: row.daily_goal,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}

function selectProfile(database: Database, userId: string) {
  return database.selectFrom('profiles').selectAll().where('id', '=', userId);
}

export function buildDeletedAccountError(): HttpError {
  return new HttpError('account_deleted', 'The account was deleted');
}

export async function getProfile(database: Database, userId: string): Promise<Profile> {
  const row = await selectProfile(database, userId).executeTakeFirstOrThrow(
    buildDeletedAccountError,
  );
  return convertProfileRow(row);
}

export async function getUserIdByEmail(database: Database, email: string): Promise<string> {
  const row = await database
    .selectFrom('profiles')
    .select('id')
    .where('email', '=', parseEmailAddress(email))
    .executeTakeFirstOrThrow(() => new Error(`No account has the email ${email}`));
  return row.id;
}

/** Returns the profile, and blocks the user's other writes until `transaction` ends. */
export async function lockProfile(transaction: Database, userId: string): Promise<Profile> {
  const row = await selectProfile(transaction, userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(buildDeletedAccountError);
  return convertProfileRow(row);
}

export async function findOrCreateProfile(database: Database, email: string): Promise<Profile> {
  const row = await database
    .insertInto('profiles')
    .values({ email, daily_goal: DEFAULT_DAILY_GOAL })
    // `do nothing` would return no row for an existing profile.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return convertProfileRow(row);
}

/** Applies `edit` unless the stored profile is newer, and returns the profile that was kept. */
export function saveProfile(
  database: Database,
  userId: string,
  edit: ProfileEdit,
): Promise<Profile> {
  const values = {
    display_name: edit.displayName,
    level: edit.level,
    exam_date: edit.examDate,
    daily_goal: edit.dailyGoal,
  };
  const updatedAt = edit.updatedAt ?? new Date().toISOString();

  return database.transaction().execute(async (transaction) => {
    const storedProfile = await lockProfile(transaction, userId);
    const editTime = await clampEditTime(transaction, userId, { values, updatedAt });
    // Before onboarding, the stored time is the sign-up time, which a slow device clock precedes.
    const isOnboarded = storedProfile.level !== null;
    if (isOnboarded && editTime <= new Date(storedProfile.updatedAt)) return storedProfile;

    const row = await transaction
      .updateTable('profiles')
      .set({ ...values, updated_at: editTime })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return convertProfileRow(row);
  });
}
