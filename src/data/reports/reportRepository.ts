import { MAX_REPORT_REASON_LENGTH, type ContentReport } from '@certame/contract';

import { sanitizeText } from '../../domain/sanitizeText';
import { assertLength } from '../assertLength';
import type { RepositoryDependencies } from '../repositoryDependencies';
import { openSyncedRecords, type Uploader } from '../sync/syncedRecords';

export type ReportRepository = {
  /** Resolves once the report is stored; it is uploaded when there is a connection. */
  reportQuestion: (questionId: string, reason: string) => Promise<void>;
};

export async function openReportRepository(
  dependencies: RepositoryDependencies,
): Promise<ReportRepository & { uploader: Uploader }> {
  const { storage, api, clock, crypto, scheduleUpload } = dependencies;
  const records = await openSyncedRecords<ContentReport>({
    storage: storage.createScope('reports'),
    async sendRecord(report) {
      await api.sync.postReport(report);
      return report;
    },
  });

  return {
    async reportQuestion(questionId, rawReason) {
      const reason = sanitizeText(rawReason);
      assertLength('reason', reason, 1, MAX_REPORT_REASON_LENGTH);
      const id = crypto.createUuid();
      const createdAt = clock.getNow().toISOString();
      await records.editRecord(id, () => ({ id, questionId, reason, createdAt }));
      scheduleUpload();
    },
    uploader: records.uploader,
  };
}
