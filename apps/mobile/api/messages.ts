import type { Message, Order } from '@errand/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { keys } from './keys';
import { storeOrder } from './orders';
import { queryClient } from './query-client';

interface Conversation {
  items: Message[];
}

function messagesQuery(orderId: string): {
  queryKey: readonly string[];
  queryFn: () => Promise<Conversation>;
} {
  return {
    queryKey: keys.messages(orderId),
    queryFn: () => api.get(`/orders/${encodeURIComponent(orderId)}/messages`),
  };
}

/** Read afresh on every visit, since an operator is sent no word of new ones. */
export function useMessages(orderId: string): UseQueryResult<Message[]> {
  return useQuery({ ...messagesQuery(orderId), select: ({ items }) => items, refetchOnMount: 'always' });
}

/** A request that is under way may have been answered before the new message came, so it is not joined. */
export async function fetchMessages(orderId: string): Promise<void> {
  await queryClient.cancelQueries({ queryKey: keys.messages(orderId) });
  await queryClient.prefetchQuery({ ...messagesQuery(orderId), staleTime: 0 });
}

export function knownMessages(orderId: string): Message[] {
  return queryClient.getQueryData<Conversation>(keys.messages(orderId))?.items ?? [];
}

export async function markMessagesRead(orderId: string): Promise<void> {
  storeOrder(await api.post<Order>(`/orders/${orderId}/messages/read`));
}
