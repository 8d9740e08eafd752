import { HttpError } from '../../http/httpError';

const CURSOR_PATTERN = /^(\d{1,15})_(\d{1,15})(?:_(.+))?$/;

export type SyncCursor = {
  /** The `sync_number` of the last record delivered. */
  syncNumber: number;
  /** The `change_revision` up to which question updates were delivered. */
  contentRevision: number;
  /** Set when a page ended within the updates of `contentRevision`, which are ordered by id. */
  lastQuestionId?: string;
};

export function formatSyncCursor(cursor: SyncCursor): string {
  const prefix = `${cursor.syncNumber}_${cursor.contentRevision}`;
  return cursor.lastQuestionId ? `${prefix}_${cursor.lastQuestionId}` : prefix;
}

export function parseSyncCursor(since: string): SyncCursor {
  const match = CURSOR_PATTERN.exec(since);
  if (!match) {
    throw new HttpError(
      'invalid_request',
      `querystring/since must be a cursor returned by GET /sync, received ${since}`,
    );
  }
  const [, syncNumber, contentRevision, lastQuestionId] = match;
  return {
    syncNumber: Number(syncNumber),
    contentRevision: Number(contentRevision),
    lastQuestionId,
  };
}
