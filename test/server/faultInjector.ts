import { EventEmitter, once } from 'node:events';

import type { ServerErrorCode } from '@certame/contract';

import { buildErrorResponse, type ApiResponse, type RouteName } from './routing';

type FaultBehavior =
  /** Closes the connection without running the route. */
  | { type: 'unreachable' }
  /** Responds with an API error, such as `email_delivery_failed` or `store_unavailable`. */
  | { type: 'apiError'; code: ServerErrorCode }
  /** Responds with an HTML page, as a reverse proxy does. */
  | { type: 'proxyError'; status: number }
  /** Responds 200 with an HTML page. */
  | { type: 'captivePortal' }
  /** Runs the route, then closes the connection. */
  | { type: 'dropResponse' }
  /** Runs the route, and sends its response when the fault is removed. */
  | { type: 'holdResponse' }
  /** Never runs the route, and closes the connection when the fault is removed. */
  | { type: 'hang' };

export type Fault = FaultBehavior & {
  /** Defaults to every route. */
  route?: RouteName;
  /** How many matching requests succeed before the fault applies. */
  skipCount?: number;
  /** How many requests the fault applies to. Defaults to all until it is removed. */
  requestCount?: number;
};

type ActiveFault = { fault: Fault; matchCount: number; events: EventEmitter };

function buildHtmlResponse(status: number): ApiResponse {
  return { status, headers: { 'content-type': 'text/html' }, body: '<html>Not the API</html>' };
}

export function createFaultInjector() {
  const activeFaults = new Set<ActiveFault>();

  function removeFault(activeFault: ActiveFault): void {
    activeFaults.delete(activeFault);
    activeFault.events.emit('remove');
  }

  function injectFault(fault: Fault) {
    const activeFault = { fault, matchCount: 0, events: new EventEmitter().setMaxListeners(0) };
    const firstRequest = once(activeFault.events, 'request');
    activeFaults.add(activeFault);
    return {
      /** Resolves once the fault has been applied to a request. */
      waitForRequest: () => firstRequest,
      removeFault: () => removeFault(activeFault),
    };
  }

  function selectFault(route: string): ActiveFault | undefined {
    for (const activeFault of activeFaults) {
      const {
        route: faultRoute = route,
        skipCount = 0,
        requestCount = Infinity,
      } = activeFault.fault;
      if (faultRoute !== route) continue;
      activeFault.matchCount += 1;
      const applicationCount = activeFault.matchCount - skipCount;
      if (applicationCount >= 1 && applicationCount <= requestCount) return activeFault;
    }
  }

  /** Resolves to the response to send, or to null to close the connection. */
  async function applyFaults(
    route: string,
    runRoute: () => ApiResponse,
  ): Promise<ApiResponse | null> {
    const activeFault = selectFault(route);
    if (!activeFault) return runRoute();
    const { fault, events } = activeFault;
    events.emit('request');
    switch (fault.type) {
      case 'unreachable':
        return null;
      case 'apiError':
        return buildErrorResponse(fault.code, `Injected fault: ${fault.code}`);
      case 'proxyError':
        return buildHtmlResponse(fault.status);
      case 'captivePortal':
        return buildHtmlResponse(200);
      case 'dropResponse':
        runRoute();
        return null;
      case 'holdResponse': {
        const response = runRoute();
        await once(events, 'remove');
        return response;
      }
      case 'hang':
        await once(events, 'remove');
        return null;
    }
  }

  return { injectFault, applyFaults, removeAllFaults: () => activeFaults.forEach(removeFault) };
}
