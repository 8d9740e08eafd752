import { useUserData } from '../../store/appContext';
import { useFocusedStore } from '../useFocusedStore';

export function useIsOffline(): boolean {
  return useFocusedStore(useUserData().sync.state, (state) => state.status === 'offline');
}
