import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';

import {
  CodeRequestSchema,
  CodeVerificationSchema,
  EmptyResponseSchema,
  SignInResponseSchema,
} from '@certame/contract/schemas';

import { HttpError } from '../http/httpError';
import type { RoutePlugin } from '../http/routePlugin';
import { parseEmailAddress } from './parseEmailAddress';
import { readBearerToken } from './requireBearerToken';
import { sendSignInCode } from './sendSignInCode';
import { revokeSessionToken } from './sessionTokens';
import type { SignInDependencies } from './signInDependencies';
import { verifySignInCode } from './verifySignInCode';

// Carrier NAT puts thousands of phones behind one IP address, so this limit only stops bulk
// requests. The limits per e-mail address are what protect an account.
const MAX_HOURLY_REQUESTS_PER_IP = 1_000;

export const signInRoutes: FastifyPluginAsyncTypebox<SignInDependencies> = async (
  server,
  dependencies,
) => {
  await server.register(rateLimit, {
    max: MAX_HOURLY_REQUESTS_PER_IP,
    timeWindow: '1 hour',
    errorResponseBuilder: (_request, { after }) =>
      new HttpError('rate_limited', `Too many sign-in requests from this IP; retry in ${after}`),
  });

  server.post(
    '/auth/request-code',
    {
      schema: {
        summary: 'Send a sign-in code by e-mail',
        body: CodeRequestSchema,
        response: { 200: EmptyResponseSchema },
      },
    },
    async ({ body }) => {
      await sendSignInCode(dependencies, parseEmailAddress(body.email), body.language ?? 'pt-BR');
      return {};
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a sign-in code for a bearer token',
        body: CodeVerificationSchema,
        response: { 200: SignInResponseSchema },
      },
    },
    ({ body }) => verifySignInCode(dependencies, parseEmailAddress(body.email), body.code),
  );
};

export const signOutRoutes: RoutePlugin = (server, { database }) => {
  server.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke the bearer token', response: { 200: EmptyResponseSchema } } },
    async (request) => {
      await revokeSessionToken(database, readBearerToken(request));
      return {};
    },
  );
};
