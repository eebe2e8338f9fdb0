import {
  formatLatLng,
  type LatLng,
  type Page,
  type Place,
  type PlaceSearch,
  type RecentStop,
} from '@errand/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';

/** A gift's receiver has no account, and searches by the link. */
function pathFor(linkToken: string | undefined): string {
  return linkToken ? `/track/${linkToken}/places` : '/places';
}

interface SearchOptions {
  near?: LatLng | null;
  linkToken?: string;
  signal?: AbortSignal;
}

export function searchPlaces(q: string, { near, linkToken, signal }: SearchOptions): Promise<PlaceSearch> {
  return api.get(pathFor(linkToken), { params: { q, near: near ? formatLatLng(near) : undefined }, signal });
}

export function usePlaceSearch(q: string, options: SearchOptions): UseQueryResult<PlaceSearch> {
  return useQuery({
    queryKey: keys.places(`${q}@${options.near && formatLatLng(options.near)}`),
    queryFn: ({ signal }) => searchPlaces(q, { ...options, signal }),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function fetchPlaceAt(at: LatLng, linkToken?: string): Promise<Place> {
  return api.get<Place>(`${pathFor(linkToken)}/reverse`, { params: { at: formatLatLng(at) } });
}

export function usePlaceAt(
  at: LatLng,
  options: { enabled: boolean; linkToken?: string },
): UseQueryResult<Place> {
  return useQuery({
    queryKey: keys.placeAt(formatLatLng(at)),
    queryFn: () => fetchPlaceAt(at, options.linkToken),
    enabled: options.enabled,
    meta: { persist: false },
  });
}

export function useRecentStops(): UseQueryResult<RecentStop[]> {
  return useQuery({
    queryKey: keys.recentStops,
    queryFn: async () => (await api.get<Page<RecentStop>>('/me/recent-stops')).items,
  });
}
