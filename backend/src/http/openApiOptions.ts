import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';

import { ErrorResponseSchema } from '@certame/contract/schemas';

export const OPEN_API_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Certame API', version: '1.0.0' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
  },
  transform: ({ schema = {}, url }) => ({
    url,
    schema: {
      ...schema,
      response: { ...(schema.response as object | undefined), default: ErrorResponseSchema },
    },
  }),
};
