import { parcelsOf } from '@errand/core';
import type { OrderName, PageQuery, Wallet } from '@errand/core';
import { readWallet } from '../ledger/wallet';
import type { OrderRecord } from '../orders/record';
import { hasPrivateAddress } from '../orders/standing';
import { mapReadable } from '../orders/store';
import type { Services } from '../services';
import { presentWithdrawal } from './withdrawals';

function firstAndMore(stops: { contactName?: string; placeName?: string }[]): string | undefined {
  const name = stops[0]?.contactName || stops[0]?.placeName;
  return name && stops.length > 1 ? `${name} +${stops.length - 1}` : name;
}

function nameOf(order: OrderRecord): OrderName {
  return {
    type: order.type,
    receiver: hasPrivateAddress(order) ? order.gift?.to : firstAndMore(parcelsOf(order)),
    store: firstAndMore(order.stops.filter(({ kind }) => kind === 'buy')),
  };
}

/** The wallet as the app shows it: with card payments, and with what each line was for. */
export async function readFullWallet(services: Services, userId: string, query: PageQuery): Promise<Wallet> {
  const { read } = services.db;
  const wallet = await readWallet(read, userId, query, { withCards: true });
  const orderIds = [...wallet.items, ...wallet.collections, ...wallet.dues].flatMap(
    ({ orderId }) => orderId ?? [],
  );
  const payoutIds = wallet.items.filter(({ kind }) => kind === 'payout').map(({ id }) => id);
  const orders = orderIds.length
    ? await read.selectFrom('orders').select(['id', 'record']).where('id', 'in', orderIds).execute()
    : [];
  const withdrawals = payoutIds.length
    ? await read.selectFrom('withdrawals').selectAll().where('id', 'in', payoutIds).execute()
    : [];
  const names = new Map(mapReadable(services, orders, (order) => [order.id, nameOf(order)] as const));
  const named = <Item extends { orderId?: string }>(item: Item): Item => ({
    ...item,
    order: names.get(item.orderId ?? ''),
  });
  const items = wallet.items.map((item) => ({
    ...named(item),
    withdrawal: withdrawals.map(presentWithdrawal).find(({ id }) => id === item.id),
  }));
  return { ...wallet, items, collections: wallet.collections.map(named), dues: wallet.dues.map(named) };
}
