import type { ServerErrorCode } from '@certame/contract';

type DeviceErrorCode =
  | 'network_unavailable'
  | 'invalid_response'
  | 'request_cancelled'
  | 'storage_full'
  | 'storage_failed'
  | 'storage_format_unsupported'
  | 'unexpected_error';

export type AppErrorCode = ServerErrorCode | DeviceErrorCode;

/** The app's only error class. Screens translate `code`; `message` is for developers. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: AppErrorCode;
  /** The HTTP status, when the API itself refused the request. */
  readonly status: number | undefined;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions & { status?: number }) {
    super(message, options);
    this.code = code;
    this.status = options?.status;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected_error';
}

/** True when the API was not reached: no signal, a timeout or a captive portal. */
export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network_unavailable' || code === 'invalid_response';
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
/** The operator can fix these, after which the same request succeeds. */
const SERVER_CONFIGURATION_CODES: AppErrorCode[] = ['route_not_found', 'store_not_configured'];

/** True when the API refused the request's content, so that a retry would be refused too. */
export function isRejectionError(error: unknown): error is AppError {
  if (!(error instanceof AppError) || error.status === undefined) return false;
  if (SERVER_CONFIGURATION_CODES.includes(error.code)) return false;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** The `catch` handler of a best-effort operation. */
export function ignoreError(): null {
  return null;
}
