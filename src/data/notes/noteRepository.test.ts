import { describe, expect, it } from 'vitest';

import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { startDataFixture, syncDevices } from '../../../test/support/dataFixture';
import type { TestDevice } from '../../../test/support/testDevice';

function saveNote(device: TestDevice, text: string, questionId = 'q1'): Promise<void> {
  return device.getUserData().notes.saveNote(buildQuestion({ id: questionId }), text);
}

async function listTexts(device: TestDevice): Promise<string[]> {
  return (await device.getUserData().notes.listNotes()).map(({ text }) => text);
}

describe('notes on one device', () => {
  it('lists the most recently edited note first after a restart', async () => {
    const { clock, launchDevice, disconnectDevice } = await startDataFixture();
    const device = await launchDevice();
    disconnectDevice(device);
    await saveNote(device, 'Antiga', 'crase-1');
    clock.advanceTime({ minutes: 1 });
    await saveNote(device, 'Nova', 'crase-2');

    await device.launchApp();

    expect(await listTexts(device)).toEqual(['Nova', 'Antiga']);
  });

  it('deletes a note that is saved blank', async () => {
    const device = await (await startDataFixture()).launchDevice();
    await saveNote(device, 'Rever');

    await saveNote(device, ' \n');

    expect(await device.getUserData().notes.getNote('q1')).toBeNull();
  });

  it('refuses a note of 2,001 characters', async () => {
    const device = await (await startDataFixture()).launchDevice();

    await expect(saveNote(device, 'a'.repeat(2_001))).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('removes the NUL character from pasted text', async () => {
    const device = await (await startDataFixture()).launchDevice();

    await saveNote(device, 'art.\u0000 37');

    expect(await listTexts(device)).toEqual(['art. 37']);
  });

  it("loads 5,000 notes of 2,000 characters under Android's value limit", async () => {
    const { launchDevice, disconnectDevice } = await startDataFixture();
    const device = await launchDevice();
    disconnectDevice(device);
    for (const { id } of buildQuestions(5_000)) await saveNote(device, 'ç'.repeat(2_000), id);

    await device.launchApp();

    expect(await listTexts(device)).toHaveLength(5_000);
  });

  it('reads no note at launch', async () => {
    const device = await (await startDataFixture()).launchDevice();
    await saveNote(device, 'Rever');
    await syncDevices(device);
    const readKeys: string[] = [];
    device.services.storage.onRead = (key) => readKeys.push(key);

    await device.launchApp();

    expect(readKeys.filter((key) => key.includes('/notes/'))).toEqual([
      expect.stringMatching(/uploadQueue$/),
    ]);
  });
});

describe('notes on two devices', () => {
  it('propagates a deletion', async () => {
    const { launchDevice } = await startDataFixture();
    const [phone, tablet] = [await launchDevice(), await launchDevice()];
    await saveNote(phone, 'Rever');
    await syncDevices(phone, tablet);

    await tablet.getUserData().notes.deleteNote('q1');
    await syncDevices(tablet, phone);

    expect(await listTexts(phone)).toEqual([]);
  });

  it('takes the later edit although the earlier one is uploaded last', async () => {
    const { clock, launchDevice } = await startDataFixture();
    const [phone, tablet] = [await launchDevice(), await launchDevice()];
    await saveNote(phone, 'Antiga');
    clock.advanceTime({ minutes: 1 });
    await saveNote(tablet, 'Nova');

    await syncDevices(tablet, phone);

    expect(await listTexts(phone)).toEqual(['Nova']);
  });

  it('takes an edit from a device whose clock is a year slow', async () => {
    const { launchDevice } = await startDataFixture();
    const phone = await launchDevice();
    const tablet = await launchDevice(createFakeClock('2026-01-11T15:00:00.000Z'));
    await saveNote(phone, 'Antiga');
    await syncDevices(phone, tablet);

    await saveNote(tablet, 'Nova');
    await syncDevices(tablet, phone);

    expect(await listTexts(phone)).toEqual(['Nova']);
  });

  it('takes an edit made while the previous text was uploading', async () => {
    const { server, launchDevice } = await startDataFixture();
    const [phone, tablet] = [await launchDevice(), await launchDevice()];
    const fault = server.injectFault({ type: 'holdResponse', route: 'PUT /notes/:id' });
    await saveNote(phone, 'Antiga');
    const upload = phone.getUserData().sync.uploadNow();
    await fault.waitForRequest();

    await saveNote(phone, 'Nova');
    fault.removeFault();
    await upload;
    await syncDevices(phone, tablet);

    expect([await listTexts(phone), await listTexts(tablet)]).toEqual([['Nova'], ['Nova']]);
  });
});
