import { ERROR_STATUS_BY_CODE, type ServerErrorCode } from '@certame/contract';

/** An error that is sent to the client as `{ code, message }`. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly code: ServerErrorCode;
  readonly statusCode: number;

  constructor(code: ServerErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = ERROR_STATUS_BY_CODE[code];
  }
}
