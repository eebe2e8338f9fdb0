import type { Order, User } from '@errand/core';

/** Where a user sees an order: each role has its own page. */
export function orderPath(
  id: string,
  user: Pick<User, 'id' | 'role'>,
  order?: Order,
): `/${'order' | 'job' | 'operator/orders'}/${string}` {
  if (order ? order.customerId === user.id : user.role === 'customer') return `/order/${id}`;
  return user.role === 'operator' ? `/operator/orders/${id}` : `/job/${id}`;
}
