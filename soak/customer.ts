import { setTimeout as sleep } from 'node:timers/promises';
import {
  LIMITS,
  ORDER_TYPES,
  PAYMENT_METHODS,
  SANDBOX_CARDS,
  SERVICES,
  cargoOf,
  firstStopKind,
} from '../packages/core/src';
import type {
  NewCard,
  Order,
  OrderRequest,
  PaymentMethod,
  PaymentResult,
  Withdrawal,
} from '../packages/core/src';
import type { Dice } from '../apps/server/src/testing/dice';
import { SHOP } from '../apps/server/src/testing/requests';
import type { Client } from './client';
import { finishElsewhere } from './outside';
import type { Town } from './town';

/** Half of them pay on the gateway's page. */
function anyCard(dice: Dice): NewCard | undefined {
  if (dice.percent(50)) return undefined;
  const number = dice.percent(15) ? SANDBOX_CARDS.declined : SANDBOX_CARDS.succeeds;
  return { number, expMonth: 12, expYear: 2200, cvc: '123' };
}

export function anyPlace(dice: Dice): { placeName: string; lat: number; lng: number } {
  const offset = (): number => dice.between(-200, 200) / 10_000;
  return { placeName: 'Sample place', lat: SHOP.lat + offset(), lng: SHOP.lng + offset() };
}

function anyOrder({ products }: Town, dice: Dice): OrderRequest {
  const type = dice.pick(ORDER_TYPES);
  const paymentMethod = dice.pick(PAYMENT_METHODS);
  const { cargo: usualCargo, collects } = SERVICES[type];
  const packed = usualCargo === 'package' || (collects && dice.percent(50));
  const shipment = { type, package: packed ? ({ size: 'M', weightKg: 2 } as const) : undefined };
  const cargo = cargoOf(shipment);
  const first = firstStopKind(shipment, paymentMethod);
  const dropoffs = Array.from({ length: packed || collects ? dice.between(1, 3) : 1 }, () => ({
    kind: 'dropoff' as const,
    ...anyPlace(dice),
    contactName: 'Sample receiver',
    contactPhone: '0900000008',
    collectAmount: collects ? dice.between(1, 300) * 1000 : undefined,
  }));
  const goods = dice.percent(50) ? [dice.pick(products)] : products.slice(0, 2);
  const lines = goods.map(({ id }) => ({ productId: id, qty: dice.between(1, 3) }));
  return {
    ...shipment,
    paymentMethod,
    stops: [...(first ? [{ kind: first, ...anyPlace(dice) }] : []), ...dropoffs],
    agreedTotal: LIMITS.anyAmount.max,
    ...(cargo === 'products' && { items: dice.percent(50) ? lines : lines.toReversed() }),
    ...(cargo === 'list' && { items: [{ text: 'Rice', qty: 1 }], goodsEstimate: 100_000 }),
  };
}

export async function cancel({ promises }: Town, client: Client, orderId: string): Promise<void> {
  const answer = await client.write(`/orders/${orderId}/cancel`);
  if (answer.ok) promises.statuses.push({ orderId, status: 'cancelled' });
}

async function pay(
  town: Town,
  client: Client,
  dice: Dice,
  orderId: string,
  method: PaymentMethod,
): Promise<boolean> {
  const card = method === 'card' ? anyCard(dice) : undefined;
  const answer = await client.write<PaymentResult>('/payments', { orderId, method, card });
  if (answer.ok && answer.body.status === 'done') town.promises.payments.push({ orderId, method });
  if (answer.ok) await finishElsewhere(town, client, dice, answer.body);
  return answer.ok;
}

async function topUp(town: Town, client: Client, dice: Dice): Promise<void> {
  const { topUps } = town.promises;
  const amount = 300_000 + topUps.size;
  const method = dice.pick(['card', 'transfer']);
  topUps.set(amount, 'refused');
  const card = method === 'card' ? anyCard(dice) : undefined;
  const answer = await client.write<PaymentResult>('/wallet/topup', { amount, method, card });
  if (!answer.ok) return;
  topUps.set(amount, answer.body.status);
  await finishElsewhere(town, client, dice, answer.body);
}

async function withdraw({ promises }: Town, client: Client): Promise<void> {
  const request = { amount: 30_000, bankBin: '000000', account: '2', name: 'SAMPLE' };
  const answer = await client.write<Withdrawal>('/wallet/withdrawals', request);
  // An operator may have decided it before its customer has heard.
  if (answer.ok && !promises.withdrawals.has(answer.body.id))
    promises.withdrawals.set(answer.body.id, 'waiting');
}

/** Tops up, withdraws, or places and pays an order, which is sometimes paid twice at once or cancelled meanwhile. */
export async function actAsCustomer(town: Town, client: Client, dice: Dice): Promise<void> {
  await sleep(dice.between(0, 1000));
  if (dice.percent(20)) return topUp(town, client, dice);
  if (dice.percent(8)) return withdraw(town, client);

  const placed = await client.write<Order>('/orders', anyOrder(town, dice));
  if (!placed.ok) {
    const owing = placed.details?.orderId;
    if (owing) await pay(town, client, dice, owing, dice.pick(['card', 'transfer'] as const));
    return;
  }
  const { id, status, paymentMethod } = placed.body;
  town.owners.set(id, client);
  const taps = status === 'draft' ? dice.between(1, 2) : 0;
  const [paid] = await Promise.all([
    Promise.all(Array.from({ length: taps }, () => pay(town, client, dice, id, paymentMethod))),
    dice.percent(25) && sleep(dice.between(0, 300)).then(() => cancel(town, client, id)),
  ]);
  if (taps > 0 && !paid.includes(true)) await cancel(town, client, id);
}
