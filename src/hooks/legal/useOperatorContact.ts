import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAppData } from '../../store/appContext';

/** Returns the stored contact at once, and refreshes it in the background. */
export function useOperatorContact() {
  const { state, refreshContact } = useAppData().operatorContact;
  const { contact } = useStore(state);
  const { isFetching, refetch } = useQuery({
    queryKey: ['operatorContact'],
    // A query cannot resolve to undefined.
    queryFn: () => refreshContact().then(() => null),
  });
  return { contact, isRefreshing: isFetching, retryRefresh: () => void refetch() };
}
