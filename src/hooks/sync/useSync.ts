import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { SyncState } from '../../data/sync/syncState';
import { useUserData } from '../../store/appContext';
import { useFocusedStore } from '../useFocusedStore';

export function useSyncState(): SyncState {
  return useFocusedStore(useUserData().sync.state, (state) => state);
}

/** The action of "sync now" and of every pull to refresh. Failures go to the sync state. */
export function useSyncNow(): () => Promise<void> {
  return useUserData().sync.syncNow;
}

export function useSyncOnAppStateChange(): void {
  const { sync } = useUserData();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void sync.syncNow();
      // Android suspends timers in the background, so a scheduled upload would not run.
      if (appState === 'background') void sync.uploadNow();
    });
    return () => subscription.remove();
  }, [sync]);
}
