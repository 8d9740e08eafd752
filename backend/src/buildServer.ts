import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';

import { MAX_REQUEST_BODY_BYTES, type OperatorContact } from '@certame/contract';

import { accountRoutes } from './account/accountRoutes';
import { signInRoutes, signOutRoutes } from './auth/authRoutes';
import { requireBearerToken } from './auth/requireBearerToken';
import type { SignInDependencies } from './auth/signInDependencies';
import { entitlementRoutes } from './billing/entitlementRoutes';
import type { ReceiptVerifiers } from './billing/receiptVerifier';
import { contentRoutes } from './content/contentRoutes';
import { addSecurityHeaders } from './http/addSecurityHeaders';
import { compileValidator } from './http/compileValidator';
import { handleClientError, handleError, handleUnknownRoute } from './http/errorHandlers';
import { healthRoutes } from './http/healthRoutes';
import { buildLoggerOptions, type LoggerSettings } from './http/loggerOptions';
import { OPEN_API_OPTIONS } from './http/openApiOptions';
import { requireJsonBodies } from './http/requireJsonBodies';
import { SingleLineLogController } from './http/singleLineLogController';
import { legalRoutes } from './legal/legalRoutes';
import { progressRoutes } from './progress/progressRoutes';
import { scheduleCleanup } from './scheduleCleanup';

const REQUEST_RECEIVE_TIMEOUT_MS = 60_000;
/** On a sync page, the default level of 6 takes twice as long to save 5% more. */
const GZIP_LEVEL = 3;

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
    logController: new SingleLineLogController(),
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
  addSecurityHeaders(server);

  server.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: GZIP_LEVEL },
  });
  server.register(swagger, OPEN_API_OPTIONS);
  registerRoutes(server, dependencies);
  scheduleCleanup(server, dependencies.database);
  return server;
}
