import type { Socket } from 'node:net';

import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { MAX_REQUEST_BODY_BYTES, type ErrorResponse } from '@certame/contract';

import { buildDeletedAccountError } from '../account/profiles';
import { isDatabaseUnavailableError, isDeletedUserError } from '../database/databaseErrors';
import { HttpError } from './httpError';

function convertToHttpError(error: FastifyError): HttpError {
  const { statusCode = 500, message } = error;
  if (error instanceof HttpError) return error;
  if (statusCode === 413) {
    return new HttpError('payload_too_large', `body exceeds ${MAX_REQUEST_BODY_BYTES} bytes`);
  }
  if (statusCode === 415) {
    return new HttpError('invalid_request', 'Content-Type must be application/json');
  }
  if (statusCode < 500) return new HttpError('invalid_request', message);
  if (isDeletedUserError(error)) return buildDeletedAccountError();
  if (isDatabaseUnavailableError(error)) {
    return new HttpError('service_unavailable', 'The database is unavailable; retry the request');
  }
  return new HttpError('internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  reply.status(statusCode).send({ code, message });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new HttpError('route_not_found', `No route matches ${request.method} ${request.url}`);
}

/** Answers a request that Node's HTTP parser rejected, such as one with an oversized URL. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  const body = JSON.stringify({
    code: 'invalid_request',
    message: `The HTTP request is malformed, incomplete or has oversized headers: ${error.code}`,
  } satisfies ErrorResponse);
  // The app retries a 408, but not a 400.
  const status =
    error.code === 'ERR_HTTP_REQUEST_TIMEOUT' ? '408 Request Timeout' : '400 Bad Request';
  const headerLines = [
    `HTTP/1.1 ${status}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  if (socket.writable) socket.write([...headerLines, '', body].join('\r\n'));
  socket.destroy();
}
