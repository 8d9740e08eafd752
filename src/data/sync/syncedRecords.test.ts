import { EventEmitter, once } from 'node:events';

import { describe, expect, it, vi } from 'vitest';

import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { createScopedStorage } from '../storage/scopedStorage';
import { openSyncedRecords } from './syncedRecords';

function createFixture() {
  const storage = createMemoryStorage();
  const sendRecord = vi.fn(async (record: string) => record);
  const openRecords = () =>
    openSyncedRecords<string>({ storage: createScopedStorage(storage, 'test'), sendRecord });

  function failWrite(failingKey: string): void {
    storage.onWrite = (key) => {
      if (key === failingKey) throw new Error(`Write to ${key} failed`);
    };
  }

  return { sendRecord, openRecords, failWrite };
}

describe('synced records', () => {
  it('stores no edit that could not be queued', async () => {
    const { openRecords, failWrite } = createFixture();
    failWrite('test/uploadQueue');

    await expect((await openRecords()).editRecord('id1', () => 'edited')).rejects.toThrow();

    expect(await (await openRecords()).getRecord('id1')).toBeNull();
  });

  it('dequeues an id whose record was never stored', async () => {
    const { openRecords, failWrite } = createFixture();
    failWrite('test/records/id1');
    await expect((await openRecords()).editRecord('id1', () => 'edited')).rejects.toThrow();
    const { uploader } = await openRecords();

    await uploader.uploadRecords();

    expect(uploader.queueState.getState().unsentIds).toEqual([]);
  });

  it('uploads the other records on the retry after one keeps failing', async () => {
    const { openRecords, sendRecord } = createFixture();
    const { editRecord, uploader } = await openRecords();
    await editRecord('id1', () => 'failing');
    await editRecord('id2', () => 'valid');
    sendRecord.mockImplementation(async (record) => {
      if (record === 'failing') throw new Error('Status 500');
      return record;
    });

    await expect(uploader.uploadRecords()).rejects.toThrow();
    await expect(uploader.uploadRecords()).rejects.toThrow();

    expect(uploader.queueState.getState().unsentIds).toEqual(['id1']);
  });

  it("keeps an unsent edit over the server's copy", async () => {
    const records = await createFixture().openRecords();
    await records.editRecord('id1', () => 'local');

    await records.mergeRecord('id1', 'remote', () => true);

    expect(await records.getRecord('id1')).toBe('local');
  });

  it("stores a newer server copy that arrives before an upload's response", async () => {
    const { openRecords, sendRecord } = createFixture();
    const records = await openRecords();
    const events = new EventEmitter();
    const response = once(events, 'response');
    sendRecord.mockImplementation((record) => response.then(() => record));
    await records.editRecord('id1', () => 'local');
    const upload = records.uploader.uploadRecords();

    const merge = records.mergeRecord('id1', 'remote', () => true);
    events.emit('response');
    await Promise.all([upload, merge]);

    expect(await records.getRecord('id1')).toBe('remote');
  });
});
