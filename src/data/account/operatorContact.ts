import type { StoreApi } from 'zustand/vanilla';

import type { OperatorContact } from '@certame/contract';

import { createApi } from '../../lib/api/createApi';
import type { DataServices } from '../../lib/services/dataServices';
import { createDeviceScope } from '../storage/storageScopes';
import { openStoredValue } from '../storage/storedValue';

/** `contact` is null until the first successful refresh on this device. */
type OperatorContactState = { contact: OperatorContact | null };

export type OperatorContactCache = {
  state: StoreApi<OperatorContactState>;
  /** Call it when a legal page opens. If it rejects, `state` keeps the cached contact. */
  refreshContact: () => Promise<void>;
};

export async function openOperatorContactCache({
  apiUrl,
  storage,
}: DataServices): Promise<OperatorContactCache> {
  const api = createApi({ baseUrl: apiUrl });
  const { state, updateValue } = await openStoredValue<OperatorContactState>(
    createDeviceScope(storage),
    'operatorContact',
    { contact: null },
  );

  return {
    state,
    refreshContact: () =>
      updateValue(async () => ({ contact: await api.account.getOperatorContact() })),
  };
}
