import type { ScopedStorage } from '../storage/scopedStorage';
import { readNumberedValues } from './readNumberedValues';

/** Keeps a shard near 4 kB at 50,000 attempts, so that an answer reads and writes very little. */
const SHARD_COUNT = 1021;

type Row = { id: string };
type Shard<TableRow> = Map<string, TableRow>;

/** Field names are stored once per shard, which makes it less than half as large. */
type StoredShard<TableRow> = { fieldNames: (keyof TableRow)[]; rows: unknown[][] };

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

function encodeShard<TableRow extends Row>(shard: Shard<TableRow>): StoredShard<TableRow> {
  const rows = [...shard.values()];
  const fieldNames = Object.keys(rows[0] ?? {}) as (keyof TableRow)[];
  return { fieldNames, rows: rows.map((row) => fieldNames.map((fieldName) => row[fieldName])) };
}

function decodeShard<TableRow extends Row>({ fieldNames, rows }: StoredShard<TableRow>) {
  const shard: Shard<TableRow> = new Map();
  for (const values of rows) {
    const row = {} as TableRow;
    fieldNames.forEach((fieldName, index) => {
      row[fieldName] = values[index] as TableRow[keyof TableRow];
    });
    shard.set(row.id, row);
  }
  return shard;
}

/** A shard absent from `storedShardNumbers` is empty, whatever `storage` holds at its key. */
export function openShardedTable<TableRow extends Row>(
  storage: ScopedStorage,
  storedShardNumbers: number[],
): ShardedTable<TableRow> {
  const unreadShardNumbers = new Set(storedShardNumbers);
  const loadedShards = new Map<number, Shard<TableRow>>();
  const modifiedShards = new Map<number, Shard<TableRow>>();

  async function loadShards(shardNumbers: Set<number>): Promise<void> {
    const numbersToRead = [...shardNumbers].filter((number) => unreadShardNumbers.has(number));
    const storedShards = await readNumberedValues<StoredShard<TableRow>>(storage, numbersToRead);
    for (const [shardNumber, storedShard] of storedShards) {
      loadedShards.set(shardNumber, decodeShard(storedShard));
      unreadShardNumbers.delete(shardNumber);
    }
  }

  return {
    async loadRows(ids) {
      await loadShards(new Set(ids.map(getShardNumber)));
      const rowsById = new Map<string, TableRow>();
      for (const id of ids) {
        const row = loadedShards.get(getShardNumber(id))?.get(id);
        if (row) rowsById.set(id, row);
      }
      return rowsById;
    },
    async loadAllRows() {
      await loadShards(unreadShardNumbers);
      return [...loadedShards.values()].flatMap((shard) => [...shard.values()]);
    },
    setRow(row) {
      const shardNumber = getShardNumber(row.id);
      const shard = loadedShards.get(shardNumber) ?? new Map<string, TableRow>();
      shard.set(row.id, row);
      loadedShards.set(shardNumber, shard);
      modifiedShards.set(shardNumber, shard);
    },
    async saveModifiedShards() {
      await storage.writeTextBatch(
        [...modifiedShards].map(([shardNumber, shard]) => [
          String(shardNumber),
          JSON.stringify(encodeShard(shard)),
        ]),
      );
      modifiedShards.clear();
      return [...unreadShardNumbers, ...loadedShards.keys()];
    },
  };
}
