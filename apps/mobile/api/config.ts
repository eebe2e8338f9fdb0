import type { Config } from '@errand/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';

export function useConfig(): UseQueryResult<Config> {
  return useQuery({ queryKey: keys.config, queryFn: () => api.get<Config>('/config'), staleTime: 30_000 });
}
