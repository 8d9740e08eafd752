import { createHash } from 'node:crypto';

import { MAX_REQUEST_BODY_BYTES } from '@certame/contract';

import type { Clock } from '../../src/lib/services/dataServices';
import { createContentPublisher } from './contentPublisher';
import { createContentRoutes } from './contentRoutes';
import { createContentState } from './contentState';
import { createFaultInjector } from './faultInjector';
import { createMemoryAccounts } from './memoryAccounts';
import { createMemoryEntitlements } from './memoryEntitlements';
import { createMemoryProgress } from './memoryProgress';
import { readRequest } from './readRequest';
import {
  RouteError,
  buildErrorResponse,
  buildJsonResponse,
  type ApiRequest,
  type ApiResponse,
  type PublicRoutes,
  type RouteName,
} from './routing';
import { startLoopbackServer } from './startLoopbackServer';

const SYSTEM_CLOCK: Clock = { getNow: () => new Date() };
const ROUTES_WITH_ETAG = ['GET /subjects', 'GET /subjects/:id/pack'];

function applyEtag(request: ApiRequest, response: ApiResponse): ApiResponse {
  const etag = `"${createHash('sha1').update(response.body).digest('hex')}"`;
  if (request.ifNoneMatch === etag) return { status: 304, headers: { etag }, body: '' };
  return { ...response, headers: { ...response.headers, etag } };
}

function createMemoryApi(clock: Clock) {
  const content = createContentState();
  const entitlements = createMemoryEntitlements(clock);
  const progress = createMemoryProgress(content, clock);
  const accounts = createMemoryAccounts(clock, (userId) => {
    progress.deleteRecords(userId);
    entitlements.controls.revokePremium(userId);
  });
  const publicRoutes: PublicRoutes = {
    'GET /health': () => ({}),
    'GET /legal/operator': () => ({ name: 'Editora Exemplo', email: 'contato@example.com' }),
    ...accounts.publicRoutes,
  };
  const protectedRoutes = {
    ...accounts.routes,
    ...createContentRoutes(content, entitlements.hasPremiumAccess),
    ...entitlements.routes,
    ...progress.routes,
  };

  function dispatchRequest(request: ApiRequest): object {
    if (request.bodyBytes > MAX_REQUEST_BODY_BYTES) {
      throw new RouteError('payload_too_large', `The body has ${request.bodyBytes} bytes`);
    }
    const publicHandler = publicRoutes[request.route as RouteName];
    if (publicHandler) return publicHandler(request);
    const handler = protectedRoutes[request.route as RouteName];
    if (!handler) throw new RouteError('route_not_found', `Unknown route ${request.route}`);
    return handler(request, accounts.authenticateToken(request.token));
  }

  function handleRequest(request: ApiRequest): ApiResponse {
    try {
      const response = buildJsonResponse(200, dispatchRequest(request));
      return ROUTES_WITH_ETAG.includes(request.route) ? applyEtag(request, response) : response;
    } catch (error) {
      if (error instanceof RouteError) return buildErrorResponse(error.code, error.message);
      throw error;
    }
  }

  return {
    handleRequest,
    accounts: accounts.controls,
    content: createContentPublisher(content, clock),
    entitlements: entitlements.controls,
    progress: progress.controls,
  };
}

/**
 * Starts an in-memory implementation of the API on a loopback port. A test that moves the device's
 * clock passes the same `clock`, because the server clamps edit times that are in its future.
 */
export async function startMemoryServer({ clock = SYSTEM_CLOCK }: { clock?: Clock } = {}) {
  const { handleRequest, ...controls } = createMemoryApi(clock);
  const { applyFaults, ...faultControls } = createFaultInjector();
  /** Every request received, in order, including those that a fault applied to. */
  const requestLog: ApiRequest[] = [];

  const { url, stopServer } = await startLoopbackServer(async (message, serverResponse) => {
    // Reading rejects when the client aborts its request.
    const request = await readRequest(message).catch(() => null);
    if (!request) return;
    requestLog.push(request);
    const response = await applyFaults(request.route, () => handleRequest(request));
    if (response) serverResponse.writeHead(response.status, response.headers).end(response.body);
    else serverResponse.destroy();
  });

  return {
    url,
    stopServer,
    requestLog,
    listRequests: (route: RouteName) => requestLog.filter((request) => request.route === route),
    ...controls,
    ...faultControls,
  };
}

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;
