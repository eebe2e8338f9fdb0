import { LIMITS, type Address, type AddressInput, type Page } from '@errand/core';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { postOnce } from './post-once';
import { queryClient } from './query-client';

function refreshAddresses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keys.addresses });
}

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({
    queryKey: keys.addresses,
    queryFn: async () =>
      (await api.get<Page<Address>>('/me/addresses', { params: { limit: LIMITS.savedAddresses } })).items,
  });
}

/** Changes the address with that id, or adds one. */
export function useSaveAddress(id: string | undefined): UseMutationResult<Address, Error, AddressInput> {
  return useMutation({
    mutationFn: (address) =>
      id ? api.patch<Address>(`/me/addresses/${id}`, address) : postOnce<Address>('/me/addresses', address),
    onSuccess: refreshAddresses,
  });
}

export function useRemoveAddress(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => api.delete(`/me/addresses/${id}`), onSuccess: refreshAddresses });
}
