import type { ScopedStorage } from '../storage/scopedStorage';
import { readNumberedValues } from './readNumberedValues';

/** A prime, for an even distribution. A shard is about 4 kB at 50,000 attempts. */
const SHARD_COUNT = 1021;

type Row = { id: string };

/** One array per field. It is half the size of an array of rows, and faster to parse. */
type Shard = { id: string[] } & Record<string, unknown[]>;

/** Rows by id. A shard is read on first use, and changes stay in memory until it is saved. */
export type ShardedTable<TableRow> = {
  loadRows: (ids: string[]) => Promise<Map<string, TableRow>>;
  loadAllRows: () => Promise<TableRow[]>;
  /** Requires an earlier `loadRows` call with `row.id`. */
  setRow: (row: TableRow) => void;
  /** Not atomic. Resolves to the `storedShardNumbers` with which to reopen the table. */
  saveModifiedShards: () => Promise<number[]>;
};

function getShardNumber(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % SHARD_COUNT;
  }
  return hash;
}

function readRow(shard: Shard, rowIndex: number): Record<string, unknown> {
  const row: Record<string, unknown> = {};
  for (const fieldName in shard) row[fieldName] = shard[fieldName]?.[rowIndex];
  return row;
}

function writeRow(shard: Shard, row: Row & Record<string, unknown>): void {
  const existingIndex = shard.id.indexOf(row.id);
  const rowIndex = existingIndex === -1 ? shard.id.length : existingIndex;
  for (const fieldName in row) {
    shard[fieldName] ??= [];
    shard[fieldName][rowIndex] = row[fieldName];
  }
}

/** A shard absent from `storedShardNumbers` is empty, whatever `storage` holds at its key. */
export function openShardedTable<TableRow extends Row>(
  storage: ScopedStorage,
  storedShardNumbers: number[],
): ShardedTable<TableRow> {
  const unreadShardNumbers = new Set(storedShardNumbers);
  const loadedShards = new Map<number, Shard>();
  const modifiedShards = new Map<number, Shard>();
  let allRowsById: Map<string, TableRow> | undefined;

  async function loadShards(shardNumbers: number[]): Promise<void> {
    const numbersToRead = new Set(shardNumbers.filter((number) => unreadShardNumbers.has(number)));
    const shards = await readNumberedValues<Shard>(storage, [...numbersToRead]);
    for (const [shardNumber, shard] of shards) {
      loadedShards.set(shardNumber, shard);
      unreadShardNumbers.delete(shardNumber);
    }
  }

  async function readAllRows(): Promise<Map<string, TableRow>> {
    await loadShards([...unreadShardNumbers]);
    const rowsById = new Map<string, TableRow>();
    for (const shard of loadedShards.values()) {
      shard.id.forEach((id, rowIndex) => rowsById.set(id, readRow(shard, rowIndex) as TableRow));
    }
    return rowsById;
  }

  return {
    async loadRows(ids) {
      if (unreadShardNumbers.size > 0) await loadShards(ids.map(getShardNumber));
      const rowsById = new Map<string, TableRow>();
      for (const id of ids) {
        const shard = loadedShards.get(getShardNumber(id));
        if (!shard) continue;
        const rowIndex = shard.id.indexOf(id);
        if (rowIndex !== -1) rowsById.set(id, readRow(shard, rowIndex) as TableRow);
      }
      return rowsById;
    },
    async loadAllRows() {
      allRowsById ??= await readAllRows();
      return [...allRowsById.values()];
    },
    setRow(row) {
      const shardNumber = getShardNumber(row.id);
      const shard = loadedShards.get(shardNumber) ?? { id: [] };
      writeRow(shard, row);
      loadedShards.set(shardNumber, shard);
      modifiedShards.set(shardNumber, shard);
      allRowsById?.set(row.id, row);
    },
    async saveModifiedShards() {
      await storage.writeTextBatch(
        [...modifiedShards].map(([number, shard]) => [String(number), JSON.stringify(shard)]),
      );
      modifiedShards.clear();
      return [...unreadShardNumbers, ...loadedShards.keys()];
    },
  };
}
