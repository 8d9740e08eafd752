import { Mutex } from 'async-mutex';

import { AppError, ignoreError } from '../../lib/appError';
import type { ScopedStorage } from '../storage/scopedStorage';

/** At 3 UTF-8 bytes per UTF-16 code unit at most, a part is under Android's 2 MB value limit. */
const MAX_PART_LENGTH = 500_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

type DocumentHeader = { slot: 'a' | 'b'; partCount: number };

function splitIntoParts(text: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_PART_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8 in native storage.
    if ((text.codePointAt(endIndex - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) endIndex++;
    parts.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return parts;
}

function buildPartKey(key: string, header: DocumentHeader, partIndex: number): string {
  return `${key}/${header.slot}${partIndex}`;
}

function listPartKeys(key: string, header: DocumentHeader | null): string[] {
  if (!header) return [];
  return Array.from({ length: header.partCount }, (_value, index) =>
    buildPartKey(key, header, index),
  );
}

/** JSON documents of any size, replaced atomically and parsed once per launch. */
export function createDocumentStore<Value>(storage: ScopedStorage) {
  const parsedDocuments = new Map<string, Value | null>();
  const mutex = new Mutex();

  async function readDocument(key: string): Promise<Value | null> {
    if (!parsedDocuments.has(key)) {
      const header = await storage.readJson<DocumentHeader>(key);
      const parts = await storage.readTextBatch(listPartKeys(key, header));
      if (parts.includes(null))
        throw new AppError('storage_failed', `Document ${key} lacks a part`);
      parsedDocuments.set(key, header && (JSON.parse(parts.join('')) as Value));
    }
    return parsedDocuments.get(key) ?? null;
  }

  /** The parts go to the unused slot, so the previous document is intact until the header changes. */
  async function writeDocument(key: string, value: Value): Promise<void> {
    const previousHeader = await storage.readJson<DocumentHeader>(key);
    const parts = splitIntoParts(JSON.stringify(value));
    const slot = previousHeader?.slot === 'a' ? 'b' : 'a';
    const header: DocumentHeader = { slot, partCount: parts.length };
    await storage.writeTextBatch(
      parts.map((part, index) => [buildPartKey(key, header, index), part]),
    );
    await storage.writeJson(key, header);
    parsedDocuments.set(key, value);
    await storage.removeKeys(listPartKeys(key, previousHeader)).catch(ignoreError);
  }

  async function removeDocument(key: string): Promise<void> {
    const header = await storage.readJson<DocumentHeader>(key);
    if (!header) return;
    await storage.removeKeys([key]);
    parsedDocuments.set(key, null);
    await storage.removeKeys(listPartKeys(key, header));
  }

  return {
    readDocument: (key: string) => mutex.runExclusive(() => readDocument(key)),
    writeDocument: (key: string, value: Value) =>
      mutex.runExclusive(() => writeDocument(key, value)),
    removeDocument: (key: string) => mutex.runExclusive(() => removeDocument(key)),
  };
}
