import type { Config } from '@errand/core';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { queryClient } from './query-client';

const configQuery = queryOptions({
  queryKey: keys.config,
  queryFn: () => api.get<Config>('/config'),
  staleTime: 30_000,
});

export function prefetchConfig(): void {
  void queryClient.prefetchQuery(configQuery);
}

export function useConfig(): UseQueryResult<Config> {
  return useQuery(configQuery);
}
