import { useEffect, useState, type PropsWithChildren } from 'react';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { useServices } from './appContext';

function createQueryClient(): QueryClient {
  // Queries read the device first, so they must run offline too. The data layer has its own caches
  // and retries, so a result is kept only while a screen uses it.
  const sharedOptions = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, staleTime: Infinity, structuralSharing: false },
      mutations: sharedOptions,
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      network.addListener((isConnected) => {
        if (!isConnected) return;
        void queryClient.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
      }),
    [network, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
