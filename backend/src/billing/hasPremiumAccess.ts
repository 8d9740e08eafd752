import type { Database } from '../database/createDatabase';
import { readEntitlement } from './readEntitlement';

export async function hasPremiumAccess(database: Database, userId: string): Promise<boolean> {
  return (await readEntitlement(database, userId)).premium;
}
