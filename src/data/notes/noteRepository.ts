import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_NOTE_LENGTH, buildNoteId, type Note, type QuestionReference } from '@certame/contract';

import { getEditTimestamp, isLastWrite } from '../../domain/editTime';
import { sanitizeText } from '../../domain/sanitizeText';
import { assertLength } from '../assertLength';
import type { RepositoryDependencies } from '../repositoryDependencies';
import { openSyncedRecords, type Uploader } from '../sync/syncedRecords';

export type NoteRepository = {
  /** `revision` increases whenever a note changes, on this device or through sync. */
  state: StoreApi<{ revision: number }>;
  getNote: (questionId: string) => Promise<Note | null>;
  /** Most recently edited first. */
  listNotes: () => Promise<Note[]>;
  /** Blank `text` deletes the note. */
  saveNote: (question: QuestionReference, text: string) => Promise<void>;
  deleteNote: (questionId: string) => Promise<void>;
};

type NoteSync = { uploader: Uploader; mergeNote: (note: Note) => Promise<void> };

export async function openNoteRepository(
  dependencies: RepositoryDependencies,
): Promise<NoteRepository & NoteSync> {
  const { userId, storage, api, clock, scheduleUpload } = dependencies;
  const state = createStore(() => ({ revision: 0 }));
  const records = await openSyncedRecords<Note>({
    storage: storage.createScope('notes'),
    sendRecord: ({ id, questionId, text, isDeleted, updatedAt }) =>
      api.sync.putNote(id, { questionId, text, isDeleted, updatedAt }),
    onAfterWrite: () => state.setState(({ revision }) => ({ revision: revision + 1 })),
  });

  async function saveNote(question: QuestionReference, rawText: string): Promise<void> {
    const text = sanitizeText(rawText);
    assertLength('text', text, 0, MAX_NOTE_LENGTH);
    await records.editRecord(question.id, (stored) => {
      if (text === (stored?.text ?? '')) return stored;
      return {
        questionId: question.id,
        text,
        isDeleted: text === '',
        updatedAt: getEditTimestamp(clock.getNow(), stored?.updatedAt),
        id: buildNoteId(userId, question.id),
        subjectId: question.subjectId,
        topicId: question.topicId,
      };
    });
    scheduleUpload();
  }

  async function getNote(questionId: string): Promise<Note | null> {
    const note = await records.getRecord(questionId);
    return note?.isDeleted ? null : note;
  }

  return {
    state,
    getNote,
    async listNotes() {
      const notes = (await records.listRecords()).filter((note) => !note.isDeleted);
      return notes.sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
    },
    saveNote,
    async deleteNote(questionId) {
      const note = await getNote(questionId);
      if (note) await saveNote({ ...note, id: questionId }, '');
    },
    uploader: records.uploader,
    mergeNote: (note) => records.mergeRecord(note.questionId, note, isLastWrite),
  };
}
