import { useQuery } from '@tanstack/react-query';

import { useUserData } from '../../store/appContext';

/** Fetches the catalog on mount and reports how that went. `useCatalog` has the result. */
export function useCatalogRefresh() {
  const { content } = useUserData();
  return useQuery({
    queryKey: ['catalog'],
    queryFn: async () => {
      await content.refreshCatalog();
      return content.state.getState().catalog;
    },
  });
}
