import { useAppData } from '../../store/appContext';
import { useAction } from '../useAction';

export function useDeleteAccount() {
  return useAction(useAppData().deleteAccount);
}
