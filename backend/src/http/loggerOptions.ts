import type { FastifyLoggerOptions, FastifyRequest } from 'fastify';

const EMAIL_ADDRESS_PATTERN = /[^\s@]{1,64}@[^\s@]+/g;

export type LoggerSettings = false | Pick<FastifyLoggerOptions, 'level' | 'stream'>;

type LoggedError = {
  type: string;
  code?: string;
  message: string;
  stack: string;
  cause?: LoggedError;
};

/** Copies named fields only: the other fields of a pg error quote the values of the row. */
function serializeError(error: NodeJS.ErrnoException): LoggedError {
  const stackFrames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return {
    type: error.name,
    code: error.code,
    message: error.message.replace(EMAIL_ADDRESS_PATTERN, '[redacted]'),
    stack: stackFrames.join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route pattern, because a URL holds ids and search terms. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export function buildLoggerOptions(settings: LoggerSettings): FastifyLoggerOptions | false {
  return settings && { ...settings, serializers: { err: serializeError, req: serializeRequest } };
}
