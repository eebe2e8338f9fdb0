import { setTimeout as sleep } from 'node:timers/promises';
import {
  LIMITS,
  ORDER_TYPES,
  PAYMENT_METHODS,
  SANDBOX_CARDS,
  sellsCatalogueGoods,
  stopsToAskFor,
} from '../packages/core/src';
import type { NewCard, Order, OrderRequest, PaymentMethod, PaymentResult } from '../packages/core/src';
import type { Client } from './client';
import type { Dice } from '../apps/server/src/testing/dice';
import { SHOP } from '../apps/server/src/testing/requests';
import type { Town } from './town';

function anyCard(dice: Dice): NewCard {
  const number = dice.percent(15) ? SANDBOX_CARDS.declined : SANDBOX_CARDS.succeeds;
  return { number, expMonth: 12, expYear: 2200, cvc: '123' };
}

function anyOrder({ products }: Town, dice: Dice): OrderRequest {
  const type = dice.pick(ORDER_TYPES);
  const paymentMethod = dice.pick(PAYMENT_METHODS);
  const stops = stopsToAskFor(type, paymentMethod).map((kind) => ({
    kind,
    placeName: 'Sample place',
    lat: SHOP.lat + dice.between(-200, 200) / 10_000,
    lng: SHOP.lng + dice.between(-200, 200) / 10_000,
    contactName: 'Sample receiver',
    contactPhone: '0900000008',
  }));
  const goods = dice.percent(50) ? [dice.pick(products)] : products.slice(0, 2);
  const lines = goods.map(({ id }) => ({ productId: id, qty: dice.between(1, 3) }));
  return {
    ...{ type, paymentMethod, stops, agreedTotal: LIMITS.anyAmount.max },
    ...(sellsCatalogueGoods(type) && { items: dice.percent(50) ? lines : lines.toReversed() }),
    ...(type === 'purchase' && { items: [{ text: 'Rice', qty: 1 }], goodsEstimate: 100_000 }),
    ...(type === 'delivery' && { package: { size: 'M', weightKg: 2 } }),
    ...(type === 'collect' && { collectAmount: dice.between(1, 300) * 1000 }),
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
  return answer.ok;
}

async function topUp({ promises }: Town, client: Client, dice: Dice): Promise<void> {
  const amount = 300_000 + promises.topUps.size;
  promises.topUps.set(amount, 'refused');
  const answer = await client.write<PaymentResult>('/wallet/topup', { amount, card: anyCard(dice) });
  if (answer.ok) promises.topUps.set(amount, answer.body.status);
}

/** Tops up, or places and pays an order, which is sometimes paid twice at once or cancelled meanwhile. */
export async function actAsCustomer(town: Town, client: Client, dice: Dice): Promise<void> {
  await sleep(dice.between(0, 1000));
  if (dice.percent(20)) return topUp(town, client, dice);

  const placed = await client.write<Order>('/orders', anyOrder(town, dice));
  if (!placed.ok) {
    const owing = placed.details?.orderId;
    if (owing) await pay(town, client, dice, owing, 'card');
    return;
  }
  const { id, status, paymentMethod } = placed.body;
  town.promises.orders.add(id);
  const taps = status === 'draft' ? dice.between(1, 2) : 0;
  const [paid] = await Promise.all([
    Promise.all(Array.from({ length: taps }, () => pay(town, client, dice, id, paymentMethod))),
    dice.percent(25) && sleep(dice.between(0, 300)).then(() => cancel(town, client, id)),
  ]);
  if (taps > 0 && !paid.includes(true)) await cancel(town, client, id);
}
