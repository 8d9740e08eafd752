import { subDays } from 'date-fns/subDays';

import { findOrCreateProfile, saveProfile } from '../../backend/src/account/profiles';
import { grantPremium } from '../../backend/src/billing/grantPremium';
import type { Database } from '../../backend/src/database/createDatabase';
import { saveAttempts } from '../../backend/src/progress/saveAttempts';
import { saveMockExam } from '../../backend/src/progress/saveMockExam';
import { saveNote } from '../../backend/src/progress/saveNote';
import { addCalendarDays, getLocalDate } from '../../src/domain/localDate';
import { buildSampleAttempts, buildSampleExam } from './sampleHistory';
import { PREMIUM_LOGIN } from './testLogins';

const PREMIUM_DAY_COUNT = 365;
const DAYS_UNTIL_EXAM = 58;
const MOCK_EXAM_AGES_DAYS = [6, 19];

/** By the `id` column of the sample spreadsheets. */
const SAMPLE_NOTES = {
  'por-006': 'Trocar por palavra masculina: se virar "ao", tem crase. Antes de verbo, nunca.',
  'adm-001': 'Nome ou foto de autoridade em publicidade oficial fere a impessoalidade.',
  'mat-012': 'M = C × (1 + i)^n. Conferir se a taxa e o prazo estão na mesma unidade.',
  'inf-002': 'Dois-pontos é "até"; ponto e vírgula é "e".',
};

async function seedNotes(database: Database, userId: string, now: Date): Promise<void> {
  for (const [index, [operatorId, text]] of Object.entries(SAMPLE_NOTES).entries()) {
    const question = await database
      .selectFrom('questions')
      .select('id')
      .where('operator_id', '=', operatorId)
      .executeTakeFirstOrThrow();
    const updatedAt = subDays(now, index).toISOString();
    await saveNote(database, userId, {
      questionId: question.id,
      text,
      isDeleted: false,
      updatedAt,
    });
  }
}

/** Gives the premium login a month of answers, two mock exams and some notes. */
export async function seedPremiumAccount(database: Database): Promise<void> {
  const now = new Date();
  const { id: userId } = await findOrCreateProfile(database, PREMIUM_LOGIN);
  await grantPremium(database, PREMIUM_LOGIN, PREMIUM_DAY_COUNT);
  await saveProfile(database, userId, {
    displayName: 'Marina',
    level: 'middle',
    examDate: addCalendarDays(getLocalDate(now), DAYS_UNTIL_EXAM),
    dailyGoal: 30,
  });

  // Every second question is left unanswered.
  const activeQuestions = await database
    .selectFrom('questions')
    .selectAll()
    .where('status', '=', 'active')
    .execute();
  const questions = activeQuestions.filter((question) => question.number % 2 === 0);

  await saveAttempts(database, userId, buildSampleAttempts(questions, now));
  for (const ageDays of MOCK_EXAM_AGES_DAYS) {
    await saveMockExam(database, userId, buildSampleExam(questions, now, ageDays));
  }
  await seedNotes(database, userId, now);
}
