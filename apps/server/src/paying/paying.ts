import type {
  CardInput,
  Charge,
  ParsedPaymentRequest,
  PaymentResult,
  topUpRequestSchema,
} from '@errand/core';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import { isoTime } from '../db/values';
import { originOf } from '../http/api';
import { commitOnce } from '../http/once';
import { Refusal } from '../http/refusal';
import { confirmOrder } from '../orders/moves';
import { requireParty } from '../orders/parties';
import { cancelCharge, cancelPendingPayment } from '../orders/pendingPayment';
import type { OrderRecord } from '../orders/record';
import { workAhead } from '../orders/riding';
import { holdStock } from '../orders/stock';
import { changeOrder } from '../orders/store';
import { tell } from '../orders/telling';
import { lockUser } from '../people/users';
import type { Services } from '../services';
import { isChargeOn, openCardCharge } from './cards';
import type { OpenedCardCharge } from './cards';
import { lockCharge, ownCharge, presentCharge, resultOf, withoutCardSecrets } from './charges';
import type { Bill, ChargeRow } from './charges';
import { addressesFor } from './gatewayRoutes';
import { lookUpOnce } from './lookUps';
import { amountOwed, applyPayment, planAsCash, prepareDraft, requireOwing } from './orderPayment';
import { openTransfer, payIfCovered } from './transfers';
import { isFinal, orUnknown, recordVerdict, waitBriefly } from './verdicts';

/** A draft whose payment is given up stays at least this long, so that another can be chosen. */
const TIME_TO_CHOOSE_MS = 5 * 60_000;

type StartCharge = (bill: Omit<Bill, 'userId'>) => Promise<ChargeRow>;

/**
 * Commits a payment's work, which returns a charge's id if there is one. A card charge that it started goes to the
 * gateway afterwards, and only this once: a repeated request just reads how that charge stands.
 */
async function pay(
  services: Services,
  request: FastifyRequest,
  body: { method?: string; card?: CardInput },
  work: (change: Change, startCharge: StartCharge) => Promise<string | undefined>,
): Promise<PaymentResult> {
  const { gateway, db, bankSecret } = services;
  const userId = request.caller.id;
  let opened: OpenedCardCharge | undefined;
  const chargeId = await commitOnce(
    services,
    request,
    (change) =>
      work(change, async (bill) => {
        if (body.method === 'transfer') return openTransfer(change, { ...bill, userId }, !bankSecret);
        opened = await openCardCharge(change, gateway, { ...bill, userId }, body.card);
        return opened.charge;
      }),
    withoutCardSecrets(body),
  );
  if (gateway && chargeId && opened?.charge.id === chargeId) {
    const { charge, card } = opened;
    const addresses = addressesFor(services.secret, originOf(services, request), charge);
    const answer = orUnknown(
      services,
      gateway.charge({ key: charge.id, amount: charge.amount, card, ...addresses }),
    );
    await waitBriefly(
      services,
      answer.then((verdict) => recordVerdict(services, charge.id, verdict)),
    );
  }
  return chargeId ? resultOf(await ownCharge(db.read, userId, chargeId)) : { status: 'done' };
}

/** Whether a request asks for the payment that is pending already. A card that the gateway has yet to answer for stands for any. */
async function repeats(
  reader: Reader,
  pending: ChargeRow,
  { method, card }: ParsedPaymentRequest,
): Promise<boolean> {
  return method === pending.method && (!pending.confirmUrl || (await isChargeOn(reader, pending, card)));
}

const selectAtTheBank = prepared((sql, owner: { userId: string; orderId: string }) =>
  sql
    .selectFrom('charges')
    .selectAll()
    .where((eb) => eb.and(owner))
    .where('confirmUrl', 'is not', null),
);

/** She may have approved at the bank a moment ago, and must not pay twice for want of asking. */
async function catchUpWithBank(
  services: Services,
  userId: string,
  body: ParsedPaymentRequest,
): Promise<void> {
  const [atTheBank] = await selectAtTheBank(services.db.read, { userId, orderId: body.orderId });
  if (atTheBank && !(await repeats(services.db.read, atTheBank, body)))
    await waitBriefly(services, lookUpOnce(services, atTheBank.id));
}

/** A payment that waits for the customer gives way to another method. One that waits for the gateway does not. */
async function makeWayFor(change: Change, order: OrderRecord): Promise<void> {
  const { pendingPayment } = order;
  if (pendingPayment && !pendingPayment.confirmUrl && !pendingPayment.transfer)
    throw new Refusal('payment_pending');
  await cancelPendingPayment(change, order);
  order.paymentError = undefined;
}

export async function payOrder(
  services: Services,
  request: FastifyRequest,
  body: ParsedPaymentRequest,
): Promise<PaymentResult> {
  const { method, orderId } = body;
  await catchUpWithBank(services, request.caller.id, body);
  const asCash = method === 'cash' ? await workAhead(planAsCash(services, request.caller, body)) : undefined;
  return pay(services, request, body, (change, startCharge) =>
    changeOrder(change, orderId, async (order) => {
      requireParty(order, request.caller, 'customer');
      requireOwing(order, method);
      const pending =
        order.pendingPayment && (await ownCharge(change.sql, order.customerId, order.pendingPayment.id));
      if (pending && (await repeats(change.sql, pending, body))) return pending.id;
      await makeWayFor(change, order);
      if (order.status === 'draft') await prepareDraft(change, order, body, asCash);

      if (method === 'cash') return void (await confirmOrder(change, order));
      if (method === 'wallet') return void (await applyPayment(change, order, method, amountOwed(order)));
      if (order.status === 'draft') await holdStock(change, order, 'reserved');
      const charge = await startCharge({ orderId, amount: amountOwed(order) });
      order.pendingPayment = { id: charge.id };
      if (method === 'transfer') await payIfCovered(change, charge, order);
      return charge.id;
    }),
  );
}

export function topUp(
  services: Services,
  request: FastifyRequest,
  { amount, method, card }: z.output<typeof topUpRequestSchema>,
): Promise<PaymentResult> {
  // A key from before top-ups had a method must still match its request.
  const body = method === 'card' ? { amount, card } : { amount, method };
  return pay(services, request, body, async (change, startCharge) => {
    await lockUser(change, request.caller.id);
    return (await startCharge({ orderId: null, amount })).id;
  });
}

async function stopWaiting(change: Change, id: string): Promise<void> {
  const { status, orderId } = await lockCharge(change, id);
  if (status !== 'pending') return;
  if (!orderId) return cancelCharge(change, id);
  await changeOrder(change, orderId, async (order) => {
    await cancelPendingPayment(change, order);
    if (order.status === 'draft')
      order.deadlineAt = isoTime(
        Math.max(Date.parse(order.deadlineAt ?? '') || 0, change.now + TIME_TO_CHOOSE_MS),
      );
    tell(change, order, order.customerId, { kind: 'changed' });
  });
}

/** Always frees the customer to pay another way, unless the gateway says that she has paid. */
export async function cancelPayment(services: Services, userId: string, id: string): Promise<Charge> {
  const { db, gateway } = services;
  const { status, method } = await ownCharge(db.read, userId, id);
  if (gateway && status === 'pending' && method === 'card') {
    const voiding = orUnknown(services, gateway.void(id)).then(async (answer) => {
      const verdict = isFinal(answer) ? answer : await orUnknown(services, gateway.lookUp(id));
      if (verdict.status === 'done') await recordVerdict(services, id, verdict);
    });
    await waitBriefly(services, voiding);
  }
  await commit(services, (change) => stopWaiting(change, id));
  return presentCharge(await ownCharge(db.read, userId, id));
}
