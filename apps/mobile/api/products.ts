import { GIFT_TAG, wordsOf, type Page, type Product, type ProductQuery } from '@errand/core';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { isUnreachable } from './errors';
import { keys } from './keys';
import { listedItems, usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './query-client';

type ProductSearch = Partial<Omit<ProductQuery, 'tags' | 'cursor' | 'supplierId'>> & { tags?: string[] };

function listedProducts(): Product[] {
  const listed = listedItems<Product>(keys.productList({}));
  return [...new Map(listed.map((product) => [product.id, product])).values()];
}

function matches(
  product: Product,
  { q = '', tags = [], minPrice = 0, maxPrice = Infinity }: ProductSearch,
): boolean {
  const { name, nameEn, description, descriptionEn, price } = product;
  const words = wordsOf([name, nameEn, description, descriptionEn, ...product.tags].join(' '));
  return (
    price >= minPrice &&
    price <= maxPrice &&
    tags.every((tag) => (tag === GIFT_TAG ? product.giftable : product.tags.includes(tag))) &&
    wordsOf(q).every((typed) => words.some((word) => word.startsWith(typed)))
  );
}

/** Without a connection, a search that was never made is answered from the products already loaded. */
export function useProducts(search: ProductSearch = {}): PagedQuery<Product> {
  const { q, tags, ...rest } = search;
  const params = { ...rest, q: q?.trim() || undefined, tags: tags?.join(',') || undefined };
  const query = usePagedQuery<Product>(keys.productList(params), '/products', params, { keepPrevious: true });
  if (!query.isLoadingError || !isUnreachable(query.error)) return query;
  const data = listedProducts()
    .filter((product) => matches(product, search))
    .slice(0, rest.limit);
  return data.length > 0 ? Object.assign({}, query as PagedQuery<Product>, { data }) : query;
}

function loadProduct(id: string): Promise<Product> {
  return api.get(`/products/${encodeURIComponent(id)}`);
}

/** As it was last seen, or else from the server. */
export async function findProduct(id: string): Promise<Product> {
  const seen = listedProducts().find((product) => product.id === id);
  return seen ?? queryClient.ensureQueryData({ queryKey: keys.product(id), queryFn: () => loadProduct(id) });
}

/** Opens at once, and offline, when a list has already shown it. */
export function useProduct(id: string): UseQueryResult<Product> {
  return useQuery({
    queryKey: keys.product(id),
    queryFn: () => loadProduct(id),
    initialData: () => listedProducts().find((product) => product.id === id),
    initialDataUpdatedAt: 0,
  });
}

/** No event tells of a new price or stock, so these are asked for again each minute. */
export function useProductsNow(ids: string[]): UseQueryResult<Product>[] {
  return useQueries({
    queries: ids.map((id) => ({
      queryKey: keys.product(id),
      queryFn: () => loadProduct(id),
      refetchInterval: 60_000,
    })),
  });
}

export function refreshProducts(): void {
  void queryClient.invalidateQueries({ queryKey: keys.products }, { cancelRefetch: false });
}

export function useTags(): UseQueryResult<string[]> {
  return useQuery({ queryKey: keys.tags, queryFn: async () => (await api.get<Page<string>>('/tags')).items });
}
