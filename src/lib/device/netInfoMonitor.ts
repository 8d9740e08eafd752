import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/dataServices';

export function createNetInfoMonitor(): NetworkMonitor {
  // The reachability check polls a third-party host. Requests to the API show reachability anyway.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    addListener: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
