import { isDeepStrictEqual } from 'node:util';

import { listMockAttempts, resolveMockExamConflict, type MockExam } from '@certame/contract';

import { lockProfile } from '../account/profiles';
import type { Database } from '../database/createDatabase';
import { requireQuestions } from './requireQuestions';
import { saveAttempts } from './saveAttempts';
import { allocateSyncNumber } from './syncCounter';

async function findMockExam(transaction: Database, userId: string, examId: string) {
  const row = await transaction
    .selectFrom('mock_exams')
    .select('exam')
    .where('user_id', '=', userId)
    .where('id', '=', examId)
    .executeTakeFirst();
  return row?.exam;
}

async function upsertMockExam(transaction: Database, userId: string, exam: MockExam) {
  const questionIds = exam.questions.map((question) => question.id);
  await requireQuestions(transaction, questionIds);
  const row = {
    user_id: userId,
    id: exam.id,
    sync_number: await allocateSyncNumber(transaction, userId),
    question_ids: questionIds,
    exam,
  };
  await transaction
    .insertInto('mock_exams')
    .values(row)
    .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(row))
    .execute();
}

async function deleteMockAttempts(transaction: Database, userId: string, exam: MockExam) {
  const attemptIds = listMockAttempts(exam).map((attempt) => attempt.id);
  if (attemptIds.length === 0) return;
  await transaction
    .deleteFrom('attempts')
    .where('user_id', '=', userId)
    .where('id', 'in', attemptIds)
    .execute();
}

/** Resolves `incomingExam` against the stored copy, and stores the result with its attempts. */
export function saveMockExam(
  database: Database,
  userId: string,
  incomingExam: MockExam,
): Promise<MockExam> {
  return database.transaction().execute(async (transaction) => {
    await lockProfile(transaction, userId);
    const storedExam = await findMockExam(transaction, userId, incomingExam.id);
    const exam = storedExam ? resolveMockExamConflict(storedExam, incomingExam) : incomingExam;
    if (isDeepStrictEqual(exam, storedExam)) return exam;

    if (storedExam) await deleteMockAttempts(transaction, userId, storedExam);
    await upsertMockExam(transaction, userId, exam);
    await saveAttempts(transaction, userId, listMockAttempts(exam));
    return exam;
  });
}
