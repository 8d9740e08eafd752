import { sql } from 'kysely';

import { EmptyResponseSchema } from '@certame/contract/schemas';

import type { RoutePlugin } from './routePlugin';

export const healthRoutes: RoutePlugin = (server, { database }) => {
  server.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Check that the database answers',
        response: { 200: EmptyResponseSchema },
      },
    },
    async () => {
      await sql`select 1`.execute(database);
      return {};
    },
  );
};
