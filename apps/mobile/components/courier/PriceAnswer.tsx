import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { useCancelOrder } from '@/api/orders';
import { countdown } from '@/components/shared/order/wording';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useServerNow } from '@/stores/live';

interface Props {
  orderId: string;
  request: NonNullable<Order['priceRequest']>;
}

export function PriceAnswer({ orderId, request }: Props): ReactElement {
  const { t } = useLingui();
  const amount = useFormat().money(request.amount);
  const leftMs = Date.parse(request.mayEndAt) - useServerNow();
  const timeLeft = countdown(leftMs);
  const [ending, setEnding] = useState(false);
  const cancel = useCancelOrder(orderId);

  if (request.status === 'approved')
    return (
      <Banner mood="success" title={t`The customer approved ${amount}`} message={t`Go ahead and buy.`} />
    );

  return (
    <Column>
      {request.status === 'pending' ? (
        <Banner
          mood="warning"
          icon="hourglass-outline"
          title={t`Waiting for the customer to approve ${amount}`}
          message={t`Do not buy yet. A call may speed it up.`}
        />
      ) : (
        <Banner
          mood="danger"
          title={t`The customer declined ${amount}`}
          message={t`Call them to agree on a shorter list, or ask for another price.`}
        />
      )}
      {leftMs > 0 ? (
        <Text variant="small" tone="muted" center>{t`You can end this job in ${timeLeft}`}</Text>
      ) : (
        <Button variant="danger" label={t`End this job`} onPress={() => setEnding(true)} />
      )}
      <ConfirmSheet
        danger
        open={ending}
        title={t`End this job?`}
        message={t`The order is cancelled, and the customer gets back all that they paid.`}
        confirmLabel={t`End job`}
        busy={cancel.isPending}
        error={cancel.error && errorText(cancel.error)}
        onClose={() => setEnding(false)}
        onConfirm={() => cancel.mutate({})}
      />
    </Column>
  );
}
