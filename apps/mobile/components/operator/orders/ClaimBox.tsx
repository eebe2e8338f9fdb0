import { mayBookClaim, type Claim, type ClaimDecision, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { decideClaim } from '@/api/operator';
import { PhotoThumb } from '@/components/shared/order/PhotoThumb';
import { whoAndWhere } from '@/components/shared/order/wording';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { EntrySheet } from '../EntrySheet';

export function ClaimBox({ order, claim }: { order: Order; claim: Claim }): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  const [decision, setDecision] = useState<ClaimDecision['decision']>();
  const amount = money(claim.amount ?? 0);
  const [title, effect] = {
    cash: [
      t`The courier says they took ${amount} in cash`,
      t`The courier will owe it to Errand. It pays the order if that is waiting for it, or else goes to the customer's wallet.`,
    ],
    receipt: [
      t`The courier says they paid ${amount} for the goods`,
      t`Errand will owe it to the courier. The customer is not charged.`,
    ],
    collection: [
      t`The courier says they collected ${amount}`,
      t`It joins the unsettled cash, to be returned to the customer. It earns no fee: if one is owed, adjust the courier's account.`,
    ],
    pickup: [
      t`The courier says they picked the goods up`,
      t`Its shop is paid for them. The customer is not charged.`,
    ],
    delivery: [
      t`The courier says they delivered it`,
      t`The courier and any shops are paid. The customer is not charged.`,
    ],
  }[claim.kind];
  const stop = order.stops.find(({ id }) => id === claim.stopId);
  const bookable = mayBookClaim(order, claim);
  const booking = decision === 'book';

  return (
    <Box>
      <Row between wrap>
        <Text variant="small" tone="muted">
          {dateTime(claim.at)}
        </Text>
        {claim.status === 'open' && <Badge mood="danger" label={t`Open claim`} />}
        {claim.status === 'booked' && <Badge mood="success" label={t`Booked`} />}
        {claim.status === 'rejected' && <Badge label={t`Rejected`} />}
      </Row>
      <Text variant="strong">{title}</Text>
      {stop && <Text variant="small">{whoAndWhere(stop)}</Text>}
      {claim.photo !== undefined && (
        <PhotoThumb source={claim.photo} size={96} label={t`The courier's photo`} />
      )}
      {claim.reason !== undefined && <Text tone="muted">{claim.reason}</Text>}
      {claim.status === 'open' && !bookable && (
        <Text tone="muted">
          {order.courierId === claim.byUserId
            ? t`The courier is still on this job and can take the step again, so it cannot be booked yet.`
            : t`It can be booked once the order has ended. If the claim is true, cancel the order first.`}
        </Text>
      )}
      {claim.status === 'open' && (
        <Row wrap>
          {bookable && <Button compact label={t`Book the claim`} onPress={() => setDecision('book')} />}
          <Button
            compact
            variant="danger"
            label={t`Reject the claim`}
            onPress={() => setDecision('reject')}
          />
        </Row>
      )}
      {decision && (
        <EntrySheet
          title={title ?? ''}
          message={booking ? effect : t`No money moves, and the claim cannot be opened again.`}
          danger={!booking}
          note={{ label: t`Reason`, hint: t`The courier sees this.` }}
          submitLabel={booking ? t`Book it` : t`Reject it`}
          onSubmit={({ note }) => decideClaim(order.id, claim.id, { decision, reason: note })}
          done={booking ? t`Claim booked` : t`Claim rejected`}
          onClose={() => setDecision(undefined)}
        />
      )}
    </Box>
  );
}
