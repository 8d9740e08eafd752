import { Mutex } from 'async-mutex';

import { ignoreError } from '../../lib/appError';
import type { ContentContext } from './contentContext';

const CATALOG_KEY = 'catalog';

/** Publishes the stored catalog to `state`. */
export async function openCatalog({ state, records, client }: ContentContext) {
  const initialCatalog = await records.catalogs.readDocument(CATALOG_KEY);
  state.setState({ catalog: initialCatalog?.body ?? null });
  const mutex = new Mutex();

  async function updateCatalog(): Promise<void> {
    const storedCatalog = await records.catalogs.readDocument(CATALOG_KEY);
    const catalog = await client.fetchCatalog(storedCatalog?.etag);
    if (!catalog) return;
    // After a failed write the stored ETag is unchanged, so the next update retries it.
    await records.catalogs.writeDocument(CATALOG_KEY, catalog).catch(ignoreError);
    state.setState({ catalog: catalog.body });
  }

  return { updateCatalog: () => mutex.runExclusive(updateCatalog) };
}
