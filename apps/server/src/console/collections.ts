// Cash that couriers collected for customers, on its way back to them.
import type { NamedSettlement, SettlementReturn } from '@errand/core';
import type { Change } from '../db/commit';
import type { Cause } from '../db/tables';
import { Refusal, found, invalidField } from '../http/refusal';
import { ERRAND, collectedFor, courierAccount, moving, walletOf } from '../ledger/postings';
import type { Account } from '../ledger/postings';
import { postForOrder } from '../orders/money';
import type { OrderRecord } from '../orders/record';
import { settlementOf } from '../orders/standing';
import { tell } from '../orders/telling';

export function namedSettlement(order: OrderRecord): NamedSettlement {
  return {
    ...found(settlementOf(order)),
    customerName: order.customer?.name ?? '',
    courierName: order.courier?.name ?? '',
  };
}

/** What is not returned stays on the customer's collected cash. */
export async function returnCollection(
  change: Change,
  order: OrderRecord,
  { via, amount: confirmed }: SettlementReturn,
  byUserId: string,
): Promise<void> {
  const { status, courierId, amount: collected, askedAmount, left } = found(settlementOf(order));
  if (status === 'returned') throw new Refusal('already_done');
  if (status === 'disputed' && confirmed === undefined) throw invalidField('amount', 'required');
  const amount = confirmed ?? left;
  const unrecorded = via === 'written_off' ? 0 : Math.max(0, askedAmount - collected);
  if (amount > left + unrecorded) throw new Refusal('refund_too_high', { amount: left + unrecorded });

  const [held, courier] = [collectedFor(order.customerId), courierAccount(courierId)];
  // The courier collected more than they typed.
  if (amount > left)
    await postForOrder(change, order, {
      cause: 'collection',
      byUserId,
      lines: moving(amount - left, courier, held),
    });
  const ways: Record<typeof via, [Cause, Account]> = {
    wallet: ['collection_return', amount > 0 ? walletOf(order.customerId) : ERRAND],
    in_person: ['collection_handed', courier],
    written_off: ['collection_written_off', ERRAND],
  };
  const [cause, to] = ways[via];
  await postForOrder(change, order, { cause, byUserId, lines: moving(amount, held, to) });
  if (to.account !== 'wallet') tell(change, order, order.customerId, { kind: 'settlement', amount });
}
