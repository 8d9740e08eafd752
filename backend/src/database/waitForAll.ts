/**
 * `Promise.all` for work that shares a transaction. It rejects only once every promise has settled,
 * so that no query runs after the rollback.
 */
export async function waitForAll<const Promises extends Promise<unknown>[]>(promises: Promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
