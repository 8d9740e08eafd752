import type {
  AttemptBatchResult,
  AttemptUpload,
  ContentReport,
  MockExam,
  Note,
  NoteEdit,
  SyncPage,
} from '@certame/contract';

import type { HttpClient } from './httpClient';

export function createSyncEndpoints({ sendRequest }: HttpClient) {
  return {
    postAttempts: (attempts: AttemptUpload[]) =>
      sendRequest<AttemptBatchResult>({
        method: 'POST',
        url: '/attempts/batch',
        data: { attempts },
      }),
    /** Resolves to the copy that the server kept. */
    putNote: (noteId: string, data: NoteEdit) =>
      sendRequest<Note>({ method: 'PUT', url: `/notes/${noteId}`, data }),
    /** Resolves to the copy that the server kept. */
    putMockExam: (data: MockExam) =>
      sendRequest<MockExam>({ method: 'PUT', url: `/mock-exams/${data.id}`, data }),
    postReport: (data: ContentReport) => sendRequest({ method: 'POST', url: '/reports', data }),
    getSyncPage: (since?: string) => sendRequest<SyncPage>({ url: '/sync', params: { since } }),
  };
}
