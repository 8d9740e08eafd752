import { describe, expect, it } from 'vitest';

import { buildQuestions } from '../../test/builders/contentBuilders';
import { buildMockExamDefinition } from '../../test/builders/mockExamBuilders';
import { answerQuestions, getStatistics, startDataFixture } from '../../test/support/dataFixture';

describe('openAppData', () => {
  it('opens a new install signed out', async () => {
    const { createDevice } = await startDataFixture();

    const appData = await createDevice().launchApp();

    expect(appData.state.getState()).toEqual({
      userData: null,
      pendingCode: null,
      signOutReason: null,
    });
  });

  it("opens the signed-in user's data while the server hangs", async () => {
    const { server, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    await answerQuestions(device, buildQuestions(3));
    server.injectFault({ type: 'hang' });

    await device.launchApp();

    expect(getStatistics(device).attemptCount).toBe(3);
  });

  it('opens with full storage and an expired exam', async () => {
    const { clock, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    await answerQuestions(device, buildQuestions(3));
    await device.getUserData().mockExams.startExam(buildMockExamDefinition());
    clock.advanceTime({ days: 1 });
    device.failWrites(/./);

    await device.launchApp();

    expect(getStatistics(device).attemptCount).toBe(3);
  });

  it('refuses a newer storage format without changing storage', async () => {
    const { launchDevice } = await startDataFixture();
    const device = await launchDevice();
    await device.killApp();
    const { values } = device.services.storage;
    values.set('device/formatVersion', '2');
    const expectedValues = new Map(values);

    await expect(device.launchApp()).rejects.toMatchObject({ code: 'storage_format_unsupported' });

    expect(values).toEqual(expectedValues);
  });

  it('rejects when the upload queue cannot be read', async () => {
    const { launchDevice } = await startDataFixture();
    const device = await launchDevice();
    device.services.storage.onRead = (key) => {
      if (key.endsWith('notes/uploadQueue')) throw new Error('I/O error');
    };

    await expect(device.launchApp()).rejects.toMatchObject({ code: 'storage_failed' });
  });

  it('discards a token that survived a reinstall', async () => {
    const { launchDevice } = await startDataFixture();
    const device = await launchDevice();
    await device.killApp();
    device.services.storage.values.clear();

    const appData = await device.launchApp();

    expect(appData.state.getState().userData).toBeNull();
    expect(device.services.tokenStorage.token).toBeNull();
  });

  it('keeps the operator contact across launches while signed out', async () => {
    const { createDevice } = await startDataFixture();
    const device = createDevice();
    await (await device.launchApp()).operatorContact.refreshContact();

    const { operatorContact } = await device.launchApp();

    expect(operatorContact.state.getState().contact).toEqual({
      name: 'Editora Exemplo',
      email: 'contato@example.com',
    });
  });
});
