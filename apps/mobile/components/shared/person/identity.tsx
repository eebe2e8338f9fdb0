import { formatPhone, type User } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';

/** The number or address that someone signs in with. */
export function contactOf({ phone, email = '' }: User): string {
  return phone ? formatPhone(phone) : email;
}

/** The number to call about an order, or nothing yet. */
export function contactNumber(user: User | null): string {
  return formatPhone(user?.contactPhone ?? user?.phone ?? '');
}

export function RoleBadge({ user }: { user: User }): ReactElement {
  const { t } = useLingui();
  if (user.role !== 'customer')
    return <Badge mood="info" label={user.role === 'courier' ? t`Courier` : t`Operator`} />;
  return user.courierAppliedAt ? <Badge mood="warning" label={t`Applied`} /> : <Badge label={t`Customer`} />;
}
