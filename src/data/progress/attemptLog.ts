import { MAX_ATTEMPTS_PER_BATCH, type Attempt, type QuestionUpdate } from '@certame/contract';

import { AppError } from '../../lib/appError';
import type { ScopedStorage } from '../storage/scopedStorage';
import {
  appendIndex,
  countIndexes,
  listIndexes,
  removeIndexes,
  type IndexRanges,
} from './indexRanges';
import { readNumberedValues } from './readNumberedValues';

const FORMAT_VERSION = 1;
const HEAD_KEY = 'head';
const ENTRIES_PER_PAGE = 100;

export type LogEntry = Attempt | QuestionUpdate;
export type IndexedEntry = { index: number; entry: LogEntry };

/** The log's only mutable value. Writing it commits an operation. */
type LogHead = {
  formatVersion: number;
  fullPageCount: number;
  /** The entries that do not fill a page yet. */
  tailEntries: LogEntry[];
  unsentRanges: IndexRanges;
  /** The attempts of mock submissions that another device's submission replaced. */
  discardedIndexes: number[];
};

const EMPTY_HEAD: LogHead = {
  formatVersion: FORMAT_VERSION,
  fullPageCount: 0,
  tailEntries: [],
  unsentRanges: [],
  discardedIndexes: [],
};

/** An append-only log in arrival order. Each write is atomic; callers must not overlap them. */
export type AttemptLog = {
  countEntries: () => number;
  countDiscardedEntries: () => number;
  countUnsentAttempts: () => number;
  /** Omits discarded entries. */
  readEntries: (indexes: number[]) => Promise<IndexedEntry[]>;
  readAttempts: (indexes: number[]) => Promise<Attempt[]>;
  listUnsentAttempts: () => Promise<Attempt[]>;
  appendEntries: (entries: LogEntry[]) => Promise<void>;
  appendUnsentAttempt: (attempt: Attempt) => Promise<void>;
  replaceEntries: (discardedIndexes: number[], entries: LogEntry[]) => Promise<void>;
  markAttemptsUploaded: (attemptIds: string[]) => Promise<void>;
};

export function isAttempt(entry: LogEntry): entry is Attempt {
  return 'questionId' in entry;
}

async function readHead(storage: ScopedStorage): Promise<LogHead> {
  const head = (await storage.readJson<LogHead>(HEAD_KEY)) ?? EMPTY_HEAD;
  if (head.formatVersion !== FORMAT_VERSION) {
    throw new AppError(
      'storage_format_unsupported',
      `Attempt log formatVersion is ${head.formatVersion}: expected ${FORMAT_VERSION}`,
    );
  }
  return head;
}

/** Moves every full page out of `head.tailEntries`, and returns the head that refers to them. */
async function writeFullPages(storage: ScopedStorage, head: LogHead): Promise<LogHead> {
  const tailEntries = [...head.tailEntries];
  const pages: [key: string, text: string][] = [];
  while (tailEntries.length >= ENTRIES_PER_PAGE) {
    const pageNumber = head.fullPageCount + pages.length;
    pages.push([String(pageNumber), JSON.stringify(tailEntries.splice(0, ENTRIES_PER_PAGE))]);
  }
  await storage.writeTextBatch(pages);
  return { ...head, fullPageCount: head.fullPageCount + pages.length, tailEntries };
}

function getPageNumber(index: number): number {
  return Math.floor(index / ENTRIES_PER_PAGE);
}

export async function openAttemptLog(storage: ScopedStorage): Promise<AttemptLog> {
  let head = await readHead(storage);

  const countEntries = () => head.fullPageCount * ENTRIES_PER_PAGE + head.tailEntries.length;
  const listUploadBatchIndexes = () => listIndexes(head.unsentRanges, MAX_ATTEMPTS_PER_BATCH);

  async function commitChanges(newEntries: LogEntry[], changes?: Partial<LogHead>): Promise<void> {
    const tailEntries = [...head.tailEntries, ...newEntries];
    const nextHead = await writeFullPages(storage, { ...head, ...changes, tailEntries });
    // Until this write succeeds the new pages are unreferenced, and the next commit overwrites them.
    await storage.writeJson(HEAD_KEY, nextHead);
    head = nextHead;
  }

  async function readEntries(indexes: number[]): Promise<IndexedEntry[]> {
    const pageNumbers = new Set(indexes.map(getPageNumber));
    pageNumbers.delete(head.fullPageCount);
    const pages = await readNumberedValues<LogEntry[]>(storage, [...pageNumbers]);
    pages.set(head.fullPageCount, head.tailEntries);

    const discardedIndexes = new Set(head.discardedIndexes);
    return indexes
      .filter((index) => !discardedIndexes.has(index))
      .map((index) => {
        const entry = pages.get(getPageNumber(index))?.[index % ENTRIES_PER_PAGE];
        if (!entry) {
          throw new AppError('storage_failed', `Attempt log has no entry at index ${index}`);
        }
        return { index, entry };
      });
  }

  async function readAttempts(indexes: number[]): Promise<Attempt[]> {
    const indexedEntries = await readEntries(indexes);
    return indexedEntries.map(({ entry }) => entry).filter(isAttempt);
  }

  return {
    countEntries,
    countDiscardedEntries: () => head.discardedIndexes.length,
    countUnsentAttempts: () => countIndexes(head.unsentRanges),
    readEntries,
    readAttempts,
    listUnsentAttempts: () => readAttempts(listUploadBatchIndexes()),
    appendEntries: (entries) => commitChanges(entries),
    appendUnsentAttempt: (attempt) =>
      commitChanges([attempt], { unsentRanges: appendIndex(head.unsentRanges, countEntries()) }),
    replaceEntries: (discardedIndexes, entries) =>
      commitChanges(entries, { discardedIndexes: [...head.discardedIndexes, ...discardedIndexes] }),
    async markAttemptsUploaded(attemptIds) {
      const uploadedIds = new Set(attemptIds);
      const uploadBatch = await readEntries(listUploadBatchIndexes());
      const uploadedIndexes = uploadBatch
        .filter(({ entry }) => uploadedIds.has(entry.id))
        .map(({ index }) => index);
      await commitChanges([], { unsentRanges: removeIndexes(head.unsentRanges, uploadedIndexes) });
    },
  };
}
