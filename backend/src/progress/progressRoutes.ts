import { buildNoteId } from '@certame/contract';
import {
  AttemptBatchResultSchema,
  AttemptBatchSchema,
  ContentReportSchema,
  EmptyResponseSchema,
  IdParamsSchema,
  MockExamSchema,
  NoteEditSchema,
  NoteSchema,
  SyncPageSchema,
  SyncQuerySchema,
} from '@certame/contract/schemas';

import { HttpError } from '../http/httpError';
import type { RoutePlugin } from '../http/routePlugin';
import { saveReport } from './contentReports';
import { parseMockExam } from './parseMockExam';
import { saveAttempts } from './saveAttempts';
import { saveMockExam } from './saveMockExam';
import { saveNote } from './saveNote';
import { readSyncPage } from './sync/readSyncPage';

function requirePathId(actualId: string, expectedId: string): void {
  if (actualId !== expectedId) {
    throw new HttpError('invalid_request', `params/id must be ${expectedId}, received ${actualId}`);
  }
}

export const progressRoutes: RoutePlugin = (server, { database }) => {
  server.post(
    '/attempts/batch',
    {
      schema: {
        summary: 'Append attempts',
        body: AttemptBatchSchema,
        response: { 200: AttemptBatchResultSchema },
      },
    },
    ({ userId, body }) => saveAttempts(database, userId, body.attempts),
  );

  server.put(
    '/notes/:id',
    {
      schema: {
        summary: 'Create, edit or delete a note, and get the copy that was kept',
        params: IdParamsSchema,
        body: NoteEditSchema,
        response: { 200: NoteSchema },
      },
    },
    ({ userId, params, body }) => {
      requirePathId(params.id, buildNoteId(userId, body.questionId));
      return saveNote(database, userId, body);
    },
  );

  server.put(
    '/mock-exams/:id',
    {
      schema: {
        summary: 'Store a mock exam with its attempts, and get the copy that was kept',
        params: IdParamsSchema,
        body: MockExamSchema,
        response: { 200: MockExamSchema },
      },
    },
    ({ userId, params, body }) => {
      requirePathId(params.id, body.id);
      return saveMockExam(database, userId, parseMockExam(body));
    },
  );

  server.post(
    '/reports',
    {
      schema: {
        summary: 'Report a problem in a question',
        body: ContentReportSchema,
        response: { 200: EmptyResponseSchema },
      },
    },
    async ({ userId, body }) => {
      await saveReport(database, userId, body);
      return {};
    },
  );

  server.get(
    '/sync',
    {
      schema: {
        summary: 'Get one page of the changes after a cursor',
        querystring: SyncQuerySchema,
        response: { 200: SyncPageSchema },
      },
    },
    ({ userId, query }) => readSyncPage(database, userId, query.since),
  );
};
