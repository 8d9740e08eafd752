import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { SyncState } from '../../data/sync/syncState';
import { waitWithTimeout } from '../../data/waitWithTimeout';
import { REQUEST_TIMEOUT_MS } from '../../lib/api/httpClient';
import { useUserData } from '../../store/appContext';
import { useFocusedStore } from '../useFocusedStore';

/** On a connection that hangs, a sync lasts several request timeouts, but the first sets the status. */
const SYNC_WAIT_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 2_000;

export function useSyncState(): SyncState {
  return useFocusedStore(useUserData().sync.state, (state) => state);
}

/** Returns a sync to show a spinner for. It continues in the background after the timeout. */
export function useSyncNow(): () => Promise<void> {
  const { sync } = useUserData();
  return () => waitWithTimeout(sync.syncNow(), SYNC_WAIT_TIMEOUT_MS);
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
