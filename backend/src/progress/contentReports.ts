import { sql } from 'kysely';

import type { ContentReport } from '@certame/contract';

import type { Database } from '../database/createDatabase';
import { requireQuestions } from './requireQuestions';

export async function saveReport(
  database: Database,
  userId: string,
  report: ContentReport,
): Promise<void> {
  await requireQuestions(database, [report.questionId]);
  await database
    .insertInto('content_reports')
    .values({
      user_id: userId,
      id: report.id,
      question_id: report.questionId,
      reason: report.reason,
      created_at: sql`least(${report.createdAt}, now())`,
    })
    .onConflict((conflict) => conflict.columns(['user_id', 'id']).doNothing())
    .execute();
}

/** Lists reports in order of arrival. */
export function listReports(database: Database, options: { includeResolved: boolean }) {
  return database
    .selectFrom('content_reports')
    .innerJoin('questions', 'questions.id', 'question_id')
    .select(['report_number', 'question_id', 'reason', 'created_at', 'resolved_at'])
    .select(['stem', 'answer_key', 'status'])
    .$if(!options.includeResolved, (query) => query.where('resolved_at', 'is', null))
    .orderBy('report_number')
    .execute();
}

export type ListedReport = Awaited<ReturnType<typeof listReports>>[number];

export async function resolveReport(database: Database, reportNumber: number): Promise<void> {
  await database
    .updateTable('content_reports')
    .set({ resolved_at: sql`coalesce(resolved_at, now())` })
    .where('report_number', '=', reportNumber)
    .returning('report_number')
    .executeTakeFirstOrThrow(() => new Error(`Report ${reportNumber} does not exist`));
}
