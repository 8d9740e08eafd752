import { EmptyResponseSchema, ProfileEditSchema, ProfileSchema } from '@certame/contract/schemas';

import type { RoutePlugin } from '../http/routePlugin';
import { deleteAccount } from './deleteAccount';
import { getProfile, saveProfile } from './profiles';

export const accountRoutes: RoutePlugin = (server, { database }) => {
  server.get(
    '/profile',
    { schema: { summary: 'Get the profile', response: { 200: ProfileSchema } } },
    ({ userId }) => getProfile(database, userId),
  );

  server.put(
    '/profile',
    {
      schema: {
        summary: 'Edit the profile, and get the copy that was kept',
        body: ProfileEditSchema,
        response: { 200: ProfileSchema },
      },
    },
    ({ userId, body }) => saveProfile(database, userId, body),
  );

  server.delete(
    '/account',
    {
      schema: {
        summary: 'Delete every record of the user',
        response: { 200: EmptyResponseSchema },
      },
    },
    async ({ userId }) => {
      await deleteAccount(database, userId);
      return {};
    },
  );
};
