import type { Static, TSchema } from 'typebox';
import { Check, Errors } from 'typebox/schema';

import { ERROR_STATUS_BY_CODE, type ServerErrorCode } from '@certame/contract';

export type RouteName =
  | 'GET /health'
  | 'GET /legal/operator'
  | 'POST /auth/request-code'
  | 'POST /auth/verify'
  | 'POST /auth/sign-out'
  | 'GET /profile'
  | 'PUT /profile'
  | 'DELETE /account'
  | 'GET /subjects'
  | 'GET /subjects/:id/pack'
  | 'GET /chunks'
  | 'GET /questions/search'
  | 'POST /attempts/batch'
  | 'PUT /notes/:id'
  | 'PUT /mock-exams/:id'
  | 'POST /reports'
  | 'GET /sync'
  | 'GET /entitlement'
  | 'POST /entitlement/receipts';

export type ApiRequest = {
  /** Method and path pattern; a `RouteName` unless the route does not exist. */
  route: string;
  /** The value of `:id`, or an empty string. */
  pathId: string;
  query: Record<string, string>;
  /** Undefined when the body is absent or is not JSON. */
  body: unknown;
  bodyBytes: number;
  token: string;
  ifNoneMatch: string | undefined;
};

export type ApiResponse = { status: number; headers: Record<string, string>; body: string };

/** A handler returns the body of a 200 response or throws a `RouteError`. */
export type PublicRoutes = Partial<Record<RouteName, (request: ApiRequest) => object>>;
export type ProtectedRoutes = Partial<
  Record<RouteName, (request: ApiRequest, userId: string) => object>
>;

export class RouteError extends Error {
  readonly code: ServerErrorCode;

  constructor(code: ServerErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function validateInput<Schema extends TSchema>(schema: Schema, input: unknown) {
  if (Check(schema, input)) return input as Static<Schema>;
  const [, errors] = Errors(schema, input);
  const messages = errors.map((error) => `${error.instancePath} ${error.message}`);
  throw new RouteError('invalid_request', messages.join('; '));
}

export function buildJsonResponse(status: number, body: object): ApiResponse {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

export function buildErrorResponse(code: ServerErrorCode, message: string): ApiResponse {
  return buildJsonResponse(ERROR_STATUS_BY_CODE[code], { code, message });
}
