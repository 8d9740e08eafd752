import type { Generated } from 'kysely';

import type { AttemptContext, LocalDate, MockExam, OptionKey } from '@certame/contract';

type SyncedRecordColumns = {
  user_id: string;
  /** Assigned by the device, and unique only within one user's records. */
  id: string;
  /** Taken from `profiles.sync_counter` at each write. */
  sync_number: number;
};

export type ProgressTables = {
  attempts: SyncedRecordColumns & {
    question_id: string;
    subject_id: string;
    topic_id: string;
    board_id: string;
    chosen: OptionKey;
    correct: boolean;
    seconds: number;
    context: AttemptContext;
    session_id: string | null;
    answered_at: Date;
    local_date: LocalDate;
    is_premium: boolean;
  };
  notes: SyncedRecordColumns & {
    question_id: string;
    subject_id: string;
    topic_id: string;
    text: string;
    is_deleted: boolean;
    updated_at: Date;
  };
  mock_exams: SyncedRecordColumns & {
    question_ids: string[];
    exam: MockExam;
  };
  /** The time assigned to each note or profile edit that arrived with a future time. */
  clamped_edits: {
    user_id: string;
    edit_hash: Buffer;
    clamped_at: Date;
  };
  content_reports: {
    /** Identifies the report to the operator, since `id` is unique only within one user. */
    report_number: Generated<number>;
    user_id: string;
    id: string;
    question_id: string;
    reason: string;
    created_at: Date;
    resolved_at: Date | null;
  };
};
