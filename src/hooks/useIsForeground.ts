import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False in the background, and in the `inactive` state of iOS (app switcher, incoming call). */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}
