import { customerMayCancel, netPaid, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { useCancelOrder } from '@/api/orders';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useFormat } from '@/lib/format';

export function CancelSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const cancel = useCancelOrder(order.id);
  const paid = netPaid(order);
  const amount = useFormat().money(paid);
  const draft = order.status === 'draft';
  const unpaid = order.pendingPayment
    ? t`If the payment still goes through, it is refunded to your wallet.`
    : t`Cancelling is free, and you have paid nothing.`;

  return (
    <ConfirmSheet
      // The courier may pick the goods up while the question is on screen.
      open={customerMayCancel(order.status)}
      danger
      title={draft ? t`Discard this draft?` : t`Cancel this order?`}
      message={paid > 0 ? t`Cancelling is free. ${amount} goes back to your wallet at once.` : unpaid}
      confirmLabel={draft ? t`Yes, discard it` : t`Yes, cancel it`}
      cancelLabel={t`Keep the order`}
      busy={cancel.isPending}
      error={cancel.error && errorText(cancel.error)}
      onConfirm={() => cancel.mutate({}, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
