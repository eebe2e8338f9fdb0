import { LIMITS, type Address, type AddressInput, type Page } from '@errand/core';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { queryClient } from './query-client';

function refreshAddresses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keys.addresses });
}

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({
    queryKey: keys.addresses,
    queryFn: async () =>
      (await api.get<Page<Address>>('/addresses', { params: { limit: LIMITS.savedAddresses } })).items,
  });
}

/** Adds an address, or changes the one whose id is given. */
export function useSaveAddress(): UseMutationResult<Address, Error, AddressInput & { id?: string }> {
  return useMutation({
    mutationFn: ({ id, ...address }) =>
      id ? api.patch<Address>(`/addresses/${id}`, address) : api.post<Address>('/addresses', address),
    onSuccess: refreshAddresses,
  });
}

export function useRemoveAddress(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => api.delete(`/addresses/${id}`), onSuccess: refreshAddresses });
}
