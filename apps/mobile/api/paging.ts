import type { Page } from '@errand/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { api } from './client';
import { queryClient } from './query-client';

/** Its `data` is every loaded item, in order. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface Options {
  enabled?: boolean;
  /** Keeps the last results on screen while new parameters load. */
  keepPrevious?: boolean;
  persist?: boolean;
  refetchInterval?: number;
  /** Runs once a page has arrived, which is shown only when this has succeeded. */
  beforeShowing?: () => Promise<void>;
}

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** The items of every loaded list under a key. */
export function listedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, list]) => (list ? allItems(list) : []));
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  path: string,
  params: object = {},
  { keepPrevious, persist, beforeShowing, ...options }: Options = {},
): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: async ({ pageParam, signal }) => {
      const page = await api.get<Page<Item>>(path, { params: { ...params, cursor: pageParam }, signal });
      await beforeShowing?.();
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { persist },
  });
}
