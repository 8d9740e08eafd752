import { AppState, BackHandler, type AppStateStatus } from 'react-native';
import { act } from '@testing-library/react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners = new Set<BackListener>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function resetPlatformState(): void {
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => addListener(appStateListeners, listener);
  BackHandler.addEventListener = (_type, listener) => addListener(backListeners, listener);
}

export function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
}

/** Offers the press to the newest listener first, as Android does. */
export function pressHardwareBack(): void {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  act(() => void [...backListeners].reverse().some((listener) => listener(event)));
}
