import { useAppData } from '../../store/appContext';
import { useAction } from '../useAction';

/** Its `data` is the number of items that could not be uploaded. */
export function usePrepareSignOut() {
  return useAction(useAppData().prepareSignOut);
}

export function useSignOut() {
  return useAction(useAppData().signOut);
}
