import type { ReactNode } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

type Props<Data> = {
  query: UseQueryResult<Data>;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
};

/** Shows the loading, offline or error state until the query has data. */
export function QueryContent<Data>({ query, offlineMessage, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return <ErrorState error={query.error} onRetry={query.refetch} offlineMessage={offlineMessage} />;
}
