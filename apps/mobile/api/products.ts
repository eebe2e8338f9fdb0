import type { Page, Product, ProductQuery } from '@errand/core';
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './query-client';

type ProductSearch = Partial<Omit<ProductQuery, 'tags' | 'cursor'>> & { tags?: string[] };

export function useProducts({ q, tags, ...rest }: ProductSearch = {}): PagedQuery<Product> {
  const params = { ...rest, q: q?.trim() || undefined, tags: tags?.join(',') || undefined };
  return usePagedQuery(keys.productList(params), '/products', params, { keepPrevious: true });
}

function listedProduct(id: string): Product | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Product>>>({ queryKey: keys.productList({}) })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((product) => product.id === id);
}

/** Opens at once, and offline, when a list has already shown it. */
export function useProduct(id: string): UseQueryResult<Product> {
  return useQuery({
    queryKey: keys.product(id),
    queryFn: () => api.get<Product>(`/products/${encodeURIComponent(id)}`),
    initialData: () => listedProduct(id),
    initialDataUpdatedAt: 0,
  });
}

export function useTags(): UseQueryResult<string[]> {
  return useQuery({ queryKey: keys.tags, queryFn: async () => (await api.get<Page<string>>('/tags')).items });
}
