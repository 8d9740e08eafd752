import { describe, expect, it } from 'vitest';

import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import { buildAttempt } from '../../../test/builders/progressBuilders';
import {
  answerQuestions,
  getStatistics,
  getSyncState,
  startDataFixture,
  syncDevices,
} from '../../../test/support/dataFixture';

describe.each([
  { code: 'question_not_found', overrides: { questionId: 'unknown' } },
  { code: 'invalid_request', overrides: { answeredAt: '3027-01-11T15:00:00.000Z' } },
])('an attempt refused with $code', ({ code, overrides }) => {
  async function syncWithInvalidAttempt() {
    const fixture = await startDataFixture();
    const device = await fixture.launchDevice();
    await device
      .getUserData()
      .progress.recordAttempt(buildAttempt({ id: 'invalid', ...overrides }));
    await answerQuestions(device, buildQuestions(9));
    await syncDevices(device);
    return { ...fixture, device };
  }

  it('does not block the rest of its batch', async () => {
    const { server, userId } = await syncWithInvalidAttempt();

    expect(server.progress.listAttempts(userId)).toHaveLength(9);
  });

  it('leaves the queue, with a reason that survives a restart', async () => {
    const { device } = await syncWithInvalidAttempt();

    await device.launchApp();

    expect(getSyncState(device)).toMatchObject({
      unsentItemCount: 0,
      rejections: [{ resource: 'attempt', id: 'invalid', code }],
    });
  });

  it('stays dismissed after a restart', async () => {
    const { device } = await syncWithInvalidAttempt();
    await device.getUserData().sync.dismissRejections();

    await device.launchApp();

    expect(getSyncState(device).rejections).toEqual([]);
  });

  it('stays on the device', async () => {
    const { device } = await syncWithInvalidAttempt();

    expect(getStatistics(device).attemptCount).toBe(10);
  });
});

describe('a refused note', () => {
  async function syncWithInvalidNote() {
    const fixture = await startDataFixture();
    const device = await fixture.launchDevice();
    await device.getUserData().notes.saveNote(buildQuestion({ id: 'unknown' }), 'Recusada');
    await device.getUserData().notes.saveNote(buildQuestion(), 'Aceita');
    await syncDevices(device);
    return { ...fixture, device };
  }

  it('does not block the next note', async () => {
    const { server, userId } = await syncWithInvalidNote();

    expect(server.progress.listNotes(userId)).toMatchObject([{ text: 'Aceita' }]);
  });

  it('leaves the queue, with its reason', async () => {
    const { device } = await syncWithInvalidNote();

    expect(getSyncState(device)).toMatchObject({
      unsentItemCount: 0,
      rejections: [{ resource: 'note', id: 'unknown', code: 'question_not_found' }],
    });
  });

  it('is reported again when an edit is refused after a dismissal', async () => {
    const { device } = await syncWithInvalidNote();
    await device.getUserData().sync.dismissRejections();
    await device.getUserData().notes.saveNote(buildQuestion({ id: 'unknown' }), 'Editada');

    await syncDevices(device);

    expect(getSyncState(device).rejections).toMatchObject([{ id: 'unknown' }]);
  });

  it('stays on the device', async () => {
    const { device } = await syncWithInvalidNote();

    expect((await device.getUserData().notes.getNote('unknown'))?.text).toBe('Recusada');
  });
});
