import type { Supplier } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';

export function ListingBadge({ supplier }: { supplier: Supplier }): ReactElement {
  const { t } = useLingui();
  if (supplier.suspended) return <Badge mood="danger" label={t`Suspended`} />;
  return supplier.approved ? (
    <Badge mood="success" label={t`Approved`} />
  ) : (
    <Badge mood="warning" label={t`Not approved`} />
  );
}
