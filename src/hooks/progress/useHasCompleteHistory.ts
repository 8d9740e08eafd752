import { useStore } from 'zustand';

import { useUserData } from '../../store/appContext';

/** False until the first sync on this device has pulled its last page of attempts and notes. */
export function useHasCompleteHistory(): boolean {
  return useStore(useUserData().sync.state, (state) => state.lastSyncedAt !== null);
}
