import { expect } from 'vitest';

import { buildNoteId, type NoteEdit } from '@certame/contract';

import type { Api } from '../../src/lib/api/createApi';
import { describeContract, signInUser } from './describeContract';

const EARLIER_TIME = '2026-03-01T12:00:00.000Z';
const EDIT_TIME = '2026-03-02T12:00:00.000Z';
const LATER_TIME = '2026-03-03T12:00:00.000Z';
const FUTURE_TIME = '2099-01-01T00:00:00.000Z';

function putNote(
  user: { id: string; api: Api },
  questionId: string,
  overrides: Partial<NoteEdit> = {},
) {
  const edit = { questionId, text: 'Original', isDeleted: false, updatedAt: EDIT_TIME };
  return user.api.sync.putNote(buildNoteId(user.id, questionId), { ...edit, ...overrides });
}

describeContract('notes', (it) => {
  it("syncs a note with its question's subject and topic", async ({ api, user, question }) => {
    await putNote(user, question.id);

    expect((await api.sync.getSyncPage()).notes).toEqual([
      {
        id: `${user.id}_${question.id}`,
        questionId: question.id,
        subjectId: question.subjectId,
        topicId: question.topicId,
        text: 'Original',
        isDeleted: false,
        updatedAt: EDIT_TIME,
      },
    ]);
  });

  it.for([
    ['applies a later edit', LATER_TIME, 'Editada'],
    ['ignores an edit with the same time', EDIT_TIME, 'Original'],
    ['ignores an earlier edit', EARLIER_TIME, 'Original'],
  ])('%s', async ([, updatedAt, expectedText], { user, question }) => {
    await putNote(user, question.id);

    const note = await putNote(user, question.id, { text: 'Editada', updatedAt });

    expect(note.text).toBe(expectedText);
  });

  it('clamps a future edit time', async ({ user, question }) => {
    const note = await putNote(user, question.id, { updatedAt: FUTURE_TIME });

    expect(Date.parse(note.updatedAt)).toBeLessThan(Date.parse(FUTURE_TIME));
  });

  it('keeps the clamped time when an edit is retried', async ({ user, question }) => {
    const note = await putNote(user, question.id, { updatedAt: FUTURE_TIME });

    expect(await putNote(user, question.id, { updatedAt: FUTURE_TIME })).toEqual(note);
  });

  it('syncs a deletion as a tombstone without text', async ({ api, user, question }) => {
    await putNote(user, question.id);
    const { cursor } = await api.sync.getSyncPage();

    await putNote(user, question.id, { isDeleted: true, updatedAt: LATER_TIME });

    expect((await api.sync.getSyncPage(cursor)).notes).toMatchObject([
      { isDeleted: true, text: '' },
    ]);
  });

  it("refuses another user's note id", async ({ server, api, question }) => {
    const otherUser = await signInUser(server);

    const request = putNote({ id: otherUser.id, api }, question.id);

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('refuses a text of 2,001 characters', async ({ user, question }) => {
    const request = putNote(user, question.id, { text: 'a'.repeat(2_001) });

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('refuses an unknown question', async ({ user }) => {
    await expect(putNote(user, 'unknown')).rejects.toMatchObject({ code: 'question_not_found' });
  });
});
