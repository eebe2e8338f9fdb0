import { router, useLocalSearchParams } from 'expo-router';

interface SearchTerms {
  q: string;
  tags: string[];
}

function toParams({ q, tags }: SearchTerms): { q?: string; tags?: string } {
  return { q: q.trim() || undefined, tags: tags.join(',') || undefined };
}

export function openSearch(search: SearchTerms): void {
  router.push({ pathname: '/search', params: toParams(search) });
}

/** Keeps the address in step, so that a search can be reloaded or shared. */
export function noteSearch(search: SearchTerms): void {
  router.setParams(toParams(search));
}

export function useOpenedSearch(): SearchTerms {
  const { q = '', tags = '' } = useLocalSearchParams();
  return { q: String(q), tags: String(tags).split(',').filter(Boolean) };
}
