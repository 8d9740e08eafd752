import type { FastifyPluginCallbackTypebox } from '@fastify/type-provider-typebox';

import type { Database } from '../database/createDatabase';

declare module 'fastify' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- Only interfaces merge.
  interface FastifyRequest {
    /** The profile id of the bearer token. Set on protected routes only. */
    userId: string;
  }
}

/** A group of routes, typed by their schemas. `Options` lists its dependencies. */
export type RoutePlugin<Options extends object = { database: Database }> =
  FastifyPluginCallbackTypebox<Options>;
