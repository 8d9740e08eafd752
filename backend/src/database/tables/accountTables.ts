import type { Generated } from 'kysely';

import type { EducationLevel, LocalDate } from '@certame/contract';

export type AccountTables = {
  profiles: {
    id: Generated<string>;
    email: string;
    display_name: Generated<string>;
    /** Null until onboarding has been saved. */
    level: EducationLevel | null;
    exam_date: LocalDate | null;
    daily_goal: Generated<number>;
    created_at: Generated<Date>;
    updated_at: Generated<Date>;
    /** The last `sync_number` assigned to a record of this user. */
    sync_counter: Generated<number>;
  };
  session_tokens: {
    token_hash: Buffer;
    user_id: string;
    last_used_at: Generated<Date>;
  };
  /** Lets the API tell a device to erase its copy. A row has no link to the deleted user. */
  deleted_account_tokens: {
    token_hash: Buffer;
    deleted_at: Generated<Date>;
  };
  /** One row per code. Closed rows remain for a day, because the sign-in limits count them. */
  sign_in_codes: {
    id: Generated<number>;
    email: string;
    code_hash: Buffer;
    /** A code is `closed` once it is used, replaced or out of tries. */
    status: 'sending' | 'outstanding' | 'closed';
    failure_count: Generated<number>;
    created_at: Generated<Date>;
  };
};
