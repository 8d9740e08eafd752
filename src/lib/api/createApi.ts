import { createAccountEndpoints } from './accountEndpoints';
import { createContentEndpoints } from './contentEndpoints';
import { createHttpClient, type HttpClientOptions } from './httpClient';
import { createSyncEndpoints } from './syncEndpoints';

export function createApi(options: HttpClientOptions) {
  const httpClient = createHttpClient(options);
  return {
    account: createAccountEndpoints(httpClient),
    content: createContentEndpoints(httpClient),
    sync: createSyncEndpoints(httpClient),
  };
}

export type Api = ReturnType<typeof createApi>;
