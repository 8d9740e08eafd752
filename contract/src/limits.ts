export const MAX_REQUEST_BODY_BYTES = 1_000_000;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const RESEND_COOLDOWN_SECONDS = 60;
export const MAX_EMAIL_LENGTH = 254;

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MIN_DAILY_GOAL = 5;
export const MAX_DAILY_GOAL = 200;
export const DEFAULT_DAILY_GOAL = 30;

export const MAX_QUESTIONS_PER_SUBJECT = 100_000;
export const MAX_TEXT_FIELD_LENGTH = 20_000;
export const MAX_FIGURE_BYTES = 300_000;
export const FREE_GUIDE_SECTION_COUNT = 3;

/** A chunk's hash is this many leading hex digits of the SHA-256 of its UTF-8 content. */
export const CHUNK_HASH_LENGTH = 20;
export const MAX_CHUNK_BYTES = 512_000;
export const MAX_QUESTIONS_PER_CHUNK = 25;
export const MAX_ROWS_PER_INDEX_CHUNK = 500;
/** About 10 s at 0.5 Mbit/s, which leaves a margin under the 15 s request timeout. */
export const MAX_CHUNK_BATCH_BYTES = 600_000;
export const MAX_CHUNKS_PER_BATCH = 100;

export const MIN_SEARCH_QUERY_LENGTH = 3;
export const MAX_SEARCH_QUERY_LENGTH = 200;

export const MAX_ATTEMPTS_PER_BATCH = 500;
export const MAX_ATTEMPT_SECONDS = 1_800;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_REPORT_REASON_LENGTH = 1_000;

export const MIN_MOCK_QUESTION_COUNT = 5;
export const MAX_MOCK_QUESTION_COUNT = 120;
export const MAX_MOCK_TIME_LIMIT_MINUTES = 600;
