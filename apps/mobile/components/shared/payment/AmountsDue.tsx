import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { useOrderIfAny } from '@/api/payments';
import { useWalletSummary } from '@/api/wallet';
import { shortCode } from '@/components/shared/order/wording';
import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/lib/format';

import { orderNameOf } from './order-name';
import { PaySheet } from './PaySheet';

/** One banner for each order that still owes. */
export function AmountsDue(): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const dues = useWalletSummary().data?.dues ?? [];
  const [payingId, setPayingId] = useState<string>();
  const paying = useOrderIfAny(payingId);

  return (
    <>
      {dues.map((due) => {
        const [amount, order, code] = [money(due.amount), orderNameOf(due), shortCode(due.orderId)];
        return (
          <Banner
            key={due.orderId}
            mood="warning"
            title={t`${amount} to pay`}
            message={t`${order} · ${code}. New orders wait until it is paid.`}
            action={{ label: t`Pay the amount due`, onPress: () => setPayingId(due.orderId) }}
          />
        );
      })}
      {Boolean(paying?.amountDue) && paying && (
        <PaySheet open order={paying} onClose={() => setPayingId(undefined)} />
      )}
    </>
  );
}
