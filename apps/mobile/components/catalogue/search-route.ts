import { router, useLocalSearchParams } from 'expo-router';

interface Search {
  q: string;
  tags: string[];
}

function toParams({ q, tags }: Search): { q?: string; tags?: string } {
  return { q: q.trim() || undefined, tags: tags.join(',') || undefined };
}

export function openSearch(search: Search): void {
  router.push({ pathname: '/search', params: toParams(search) });
}

/** Keeps the address in step, so that a search can be reloaded or shared. */
export function noteSearch(search: Search): void {
  router.setParams(toParams(search));
}

export function useOpenedSearch(): Search {
  const { q = '', tags = '' } = useLocalSearchParams();
  return { q: String(q), tags: String(tags).split(',').filter(Boolean) };
}
