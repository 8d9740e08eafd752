import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';

import { MAX_REQUEST_BODY_BYTES, type OperatorContact } from '@certame/contract';

import { accountRoutes } from './account/accountRoutes';
import { signInRoutes, signOutRoutes } from './auth/authRoutes';
import { requireBearerToken } from './auth/requireBearerToken';
import { scheduleSignInCleanup } from './auth/scheduleSignInCleanup';
import type { SignInDependencies } from './auth/signInDependencies';
import { entitlementRoutes } from './billing/entitlementRoutes';
import type { ReceiptVerifiers } from './billing/receiptVerifier';
import { contentRoutes } from './content/contentRoutes';
import { compileValidator } from './http/compileValidator';
import { handleClientError, handleError, handleUnknownRoute } from './http/errorHandlers';
import { healthRoutes } from './http/healthRoutes';
import { buildLoggerOptions, type LoggerSettings } from './http/loggerOptions';
import { OPEN_API_OPTIONS } from './http/openApiOptions';
import { requireJsonBodies } from './http/requireJsonBodies';
import { legalRoutes } from './legal/legalRoutes';
import { progressRoutes } from './progress/progressRoutes';

const REQUEST_RECEIVE_TIMEOUT_MS = 60_000;

export type ServerDependencies = SignInDependencies & {
  receiptVerifiers: ReceiptVerifiers;
  operator: OperatorContact;
  trustProxy: FastifyServerOptions['trustProxy'];
  logger: LoggerSettings;
};

function registerRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  server.register(healthRoutes, dependencies);
  server.register(legalRoutes, dependencies);
  server.register(signInRoutes, dependencies);

  server.register((protectedScope) => {
    requireBearerToken(protectedScope, dependencies.database);
    protectedScope.register(signOutRoutes, dependencies);
    protectedScope.register(accountRoutes, dependencies);
    protectedScope.register(contentRoutes, dependencies);
    protectedScope.register(progressRoutes, dependencies);
    protectedScope.register(entitlementRoutes, dependencies);
  });
}

/** Returns an instance that is not yet ready, so that the caller can register more plugins. */
export function buildServer(dependencies: ServerDependencies): FastifyInstance {
  const server = fastify({
    logger: buildLoggerOptions(dependencies.logger),
    trustProxy: dependencies.trustProxy,
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    // The database stays open until the server has closed, so late requests can still be served.
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
  });
  server.setValidatorCompiler(compileValidator);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  requireJsonBodies(server);

  server.register(helmet);
  server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  server.register(swagger, OPEN_API_OPTIONS);
  registerRoutes(server, dependencies);
  scheduleSignInCleanup(server, dependencies.database);
  return server;
}
