/** HTTP status of each `code` in an error response. The app translates the code. */
export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  code_expired: 400,
  chunk_batch_too_large: 400,
  unauthorized: 401,
  account_deleted: 401,
  premium_required: 403,
  route_not_found: 404,
  subject_not_found: 404,
  chunk_not_found: 404,
  question_not_found: 404,
  receipt_in_use: 409,
  payload_too_large: 413,
  invalid_receipt: 422,
  store_not_configured: 422,
  rate_limited: 429,
  resend_cooldown: 429,
  too_many_codes: 429,
  too_many_failed_codes: 429,
  internal_error: 500,
  service_unavailable: 503,
  email_delivery_failed: 503,
  store_unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUS_BY_CODE;
