// What happens at the bank and on the gateway's page, where Errand cannot see it.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PaymentResult, Transfer } from '../packages/core/src';
import type { Dice } from '../apps/server/src/testing/dice';
import { accepted } from './client';
import type { Client } from './client';
import type { Town } from './town';

async function report({ feed, promises }: Town, dice: Dice, amount: number, memo: string): Promise<void> {
  const transfer = { id: randomUUID(), amount, memo };
  const copies = Array.from({ length: dice.between(1, 2) }, () => feed.write('/bank/transfers', transfer));
  (await Promise.all(copies)).forEach(accepted);
  promises.transfers.push(`${transfer.id} of ${amount}`);
}

/** In one part or two, sometimes too much, and sometimes beside money with no memo. */
async function sendTransfer(town: Town, dice: Dice, { amount, memo }: Transfer): Promise<void> {
  const first = dice.percent(30) ? dice.between(1, amount) : amount;
  const rest = amount - first + (dice.percent(15) ? 5000 : 0);
  await Promise.all([
    report(town, dice, first, `MBVCB.1.${memo.toLowerCase()}.CT`),
    rest > 0 && report(town, dice, rest, memo),
    dice.percent(10) && report(town, dice, 20_000, 'chuyen tien'),
  ]);
}

async function payOnPage({ gateway, feed }: Town, dice: Dice, id: string): Promise<void> {
  const callBack = (): Promise<unknown> => feed.write(gateway.callbackPath(id) ?? '').then(accepted);
  if (dice.percent(20)) await callBack();
  gateway.approve(id);
  if (dice.percent(70)) await callBack();
}

/** The customer does what a pending payment asks, and sometimes gives it up at the same moment. */
export async function finishElsewhere(
  town: Town,
  client: Client,
  dice: Dice,
  payment: PaymentResult,
): Promise<void> {
  const { id, transfer, confirmUrl } = payment;
  if (!id || !(transfer ?? confirmUrl)) return;
  const soon = (): Promise<void> => sleep(dice.between(0, 200));
  await Promise.all([
    soon().then(() => (transfer ? sendTransfer(town, dice, transfer) : payOnPage(town, dice, id))),
    dice.percent(15) && soon().then(() => client.write(`/payments/${id}/cancel`)),
  ]);
}
