import type { NetworkMonitor } from '../../src/lib/services/dataServices';

export type FakeNetworkMonitor = NetworkMonitor & {
  /** Changes what the device reports. To make requests fail too, inject a fault in the server. */
  setConnected: (isConnected: boolean) => void;
};

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    addListener(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
