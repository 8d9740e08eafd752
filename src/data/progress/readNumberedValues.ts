import { AppError } from '../../lib/appError';
import type { ScopedStorage } from '../storage/scopedStorage';

/** Reads values whose keys are `numbers`. Each one is known to exist, so absence is an error. */
export async function readNumberedValues<Value>(
  storage: ScopedStorage,
  numbers: number[],
): Promise<Map<number, Value>> {
  const values = await storage.readJsonBatch<Value>(numbers.map(String));
  const valuesByNumber = new Map<number, Value>();
  numbers.forEach((key, index) => {
    const value = values[index];
    if (!value) throw new AppError('storage_failed', `Progress storage has no value at key ${key}`);
    valuesByNumber.set(key, value);
  });
  return valuesByNumber;
}
