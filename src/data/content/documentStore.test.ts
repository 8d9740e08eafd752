import { expect, it } from 'vitest';

import { createMemoryStorage, type MemoryStorage } from '../../../test/fakes/memoryStorage';
import { createScopedStorage } from '../storage/scopedStorage';
import { createDocumentStore } from './documentStore';

function openStore(storage: MemoryStorage) {
  return createDocumentStore<string>(createScopedStorage(storage, 'test'));
}

it('keeps the previous document when a write is interrupted', async () => {
  const storage = createMemoryStorage(700_000);
  await openStore(storage).writeDocument('key', 'previous');

  await expect(openStore(storage).writeDocument('key', 'x'.repeat(900_000))).rejects.toThrow();

  expect(await openStore(storage).readDocument('key')).toBe('previous');
});

it('never splits a surrogate pair between parts', async () => {
  const storage = createMemoryStorage();

  await openStore(storage).writeDocument('key', `${'x'.repeat(499_998)}📚`);

  expect(storage.values.get('test/key/a0')?.slice(-2)).toBe('📚');
});

it('leaves no key after a document is replaced and removed', async () => {
  const storage = createMemoryStorage();
  const store = openStore(storage);
  await store.writeDocument('key', 'x'.repeat(900_000));
  await store.writeDocument('key', 'next');

  await store.removeDocument('key');

  expect([...storage.values.keys()]).toEqual([]);
});

it('rejects when a part is missing', async () => {
  const storage = createMemoryStorage();
  await openStore(storage).writeDocument('key', 'text');
  storage.values.delete('test/key/a0');

  await expect(openStore(storage).readDocument('key')).rejects.toMatchObject({
    code: 'storage_failed',
  });
});
