import { Type } from 'typebox';

import { LEGAL_DOCUMENTS, LEGAL_DOCUMENT_IDS, type OperatorContact } from '@certame/contract';
import { OperatorContactSchema } from '@certame/contract/schemas';

import type { RoutePlugin } from '../http/routePlugin';
import { renderLegalPage } from './renderLegalPage';

const PageQuerySchema = Type.Object({
  lang: Type.Optional(Type.String({ description: '`en` for English; otherwise pt-BR' })),
});

export const legalRoutes: RoutePlugin<{ operator: OperatorContact }> = (server, { operator }) => {
  server.get(
    '/legal/operator',
    {
      schema: {
        summary: "Get the operator's name and contact address",
        response: { 200: OperatorContactSchema },
      },
    },
    () => operator,
  );

  for (const documentId of LEGAL_DOCUMENT_IDS) {
    server.get(
      `/legal/${documentId}`,
      {
        schema: {
          summary: `Get the page "${LEGAL_DOCUMENTS[documentId].en.title}"`,
          querystring: PageQuerySchema,
          response: { 200: { content: { 'text/html': { schema: Type.String() } } } },
        },
      },
      (request, reply) => {
        const language = request.query.lang === 'en' ? 'en' : 'pt-BR';
        reply.type('text/html; charset=utf-8');
        return renderLegalPage(documentId, language, operator);
      },
    );
  }
};
