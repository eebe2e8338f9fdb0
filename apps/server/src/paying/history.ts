import { parcelsOf } from '@errand/core';
import type { PageQuery, Wallet, WalletTxn } from '@errand/core';
import { readWallet } from '../ledger/wallet';
import type { OrderRecord } from '../orders/record';
import { hasPrivateAddress } from '../orders/standing';
import { mapReadable } from '../orders/store';
import type { Services } from '../services';
import { presentWithdrawal } from './withdrawals';

function nameOf(order: OrderRecord): WalletTxn['order'] {
  const [first, second] = hasPrivateAddress(order) ? [] : parcelsOf(order);
  return { type: order.type, to: order.gift?.to ?? (second ? undefined : first?.contactName) };
}

/** The wallet as the app shows it: with card payments, and with what each line was for. */
export async function readFullWallet(services: Services, userId: string, query: PageQuery): Promise<Wallet> {
  const { read } = services.db;
  const wallet = await readWallet(read, userId, query, { withCards: true });
  const orderIds = wallet.items.flatMap(({ orderId }) => orderId ?? []);
  const payoutIds = wallet.items.filter(({ kind }) => kind === 'payout').map(({ id }) => id);
  const orders = orderIds.length
    ? await read.selectFrom('orders').select(['id', 'record']).where('id', 'in', orderIds).execute()
    : [];
  const withdrawals = payoutIds.length
    ? await read.selectFrom('withdrawals').selectAll().where('id', 'in', payoutIds).execute()
    : [];
  const names = new Map(mapReadable(services, orders, (order) => [order.id, nameOf(order)] as const));
  const items = wallet.items.map((item) => ({
    ...item,
    order: names.get(item.orderId ?? ''),
    withdrawal: withdrawals.map(presentWithdrawal).find(({ id }) => id === item.id),
  }));
  return { ...wallet, items };
}
