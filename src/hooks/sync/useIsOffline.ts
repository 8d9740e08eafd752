import { useState } from 'react';

import { useUserData } from '../../store/appContext';
import { useFocusedStore } from '../useFocusedStore';

/** Keeps its value while a sync is running: with a weak signal, each retry lasts until a timeout. */
export function useIsOffline(): boolean {
  const status = useFocusedStore(useUserData().sync.state, (state) => state.status);
  const [settledStatus, setSettledStatus] = useState(status);
  if (status !== 'syncing' && status !== settledStatus) setSettledStatus(status);
  return settledStatus === 'offline';
}
