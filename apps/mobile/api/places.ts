import { formatLatLng, type LatLng, type Page, type Place, type RecentStop } from '@errand/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';

export function usePlaceSearch(q: string, near: LatLng | null | undefined): UseQueryResult<Place[]> {
  const params = { q, near: near ? formatLatLng(near) : undefined };
  return useQuery({
    queryKey: keys.places(`${q}@${params.near}`),
    queryFn: async ({ signal }) => (await api.get<Page<Place>>('/places', { params, signal })).items,
    enabled: q !== '',
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function fetchPlaceAt(at: LatLng): Promise<Place> {
  return api.get<Place>('/places/reverse', { params: { at: formatLatLng(at) } });
}

export function usePlaceAt(at: LatLng): UseQueryResult<Place> {
  return useQuery({
    queryKey: keys.placeAt(formatLatLng(at)),
    queryFn: () => fetchPlaceAt(at),
    meta: { persist: false },
  });
}

export function useRecentStops(): UseQueryResult<RecentStop[]> {
  return useQuery({
    queryKey: keys.recentStops,
    queryFn: async () => (await api.get<Page<RecentStop>>('/me/recent-stops')).items,
  });
}
