import type { CardInput, ParsedPaymentRequest, PaymentResult } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import { lockUser } from '../people/users';
import type { Change } from '../db/commit';
import { commitOnce } from '../http/once';
import { Refusal } from '../http/refusal';
import { confirmOrder } from '../orders/moves';
import { requireParty } from '../orders/parties';
import { workAhead } from '../orders/riding';
import { holdStock } from '../orders/stock';
import { changeOrder } from '../orders/store';
import type { Services } from '../services';
import { openCharge, readCharge, resultOf, withoutCardSecrets } from './charges';
import type { ChargeRequest } from '../ports/gateway';
import { amountOwed, applyPayment, planAsCash, prepareDraft, requireOwing } from './orderPayment';
import { submitCharge } from './verdicts';

type StartCharge = (orderId: string | null, amount: number) => Promise<string>;

/**
 * Commits a payment's work, which returns a charge's id if there is one. A charge that it started goes to the
 * gateway afterwards, and only this once: a repeated request just reads how that charge stands.
 */
async function pay(
  services: Services,
  request: FastifyRequest,
  body: { card?: CardInput },
  work: (change: Change, startCharge: StartCharge) => Promise<string | undefined>,
): Promise<PaymentResult> {
  const { gateway, db } = services;
  const userId = request.caller.id;
  let started: ChargeRequest | undefined;
  const chargeId = await commitOnce(
    services,
    request,
    (change) =>
      work(change, async (orderId, amount) => {
        if (!gateway) throw new Refusal('payment_method_off');
        started = await openCharge(change, { userId, orderId, amount }, body.card);
        return started.key;
      }),
    withoutCardSecrets(body),
  );
  if (gateway && started) await submitCharge(services, gateway, started);
  return chargeId ? resultOf(await readCharge(db.read, userId, chargeId)) : { status: 'done' };
}

export async function payOrder(
  services: Services,
  request: FastifyRequest,
  body: ParsedPaymentRequest,
): Promise<PaymentResult> {
  const { method } = body;
  const asCash = method === 'cash' ? await workAhead(planAsCash(services, request.caller, body)) : undefined;
  return pay(services, request, body, (change, startCharge) =>
    changeOrder(change, body.orderId, async (order) => {
      requireParty(order, request.caller, 'customer');
      requireOwing(order, method);
      if (order.pendingPayment && method === 'card') return order.pendingPayment.id;
      if (order.pendingPayment) throw new Refusal('payment_pending');
      order.paymentError = undefined;
      if (order.status === 'draft') await prepareDraft(change, order, body, asCash);

      if (method === 'cash') await confirmOrder(change, order);
      else if (method === 'wallet') await applyPayment(change, order, method, amountOwed(order));
      else {
        if (order.status === 'draft') await holdStock(change, order, 'reserved');
        order.pendingPayment = { id: await startCharge(order.id, amountOwed(order)) };
      }
      return order.pendingPayment?.id;
    }),
  );
}

export function topUp(
  services: Services,
  request: FastifyRequest,
  body: { amount: number; card: CardInput },
): Promise<PaymentResult> {
  const userId = request.caller.id;
  return pay(services, request, body, async (change, startCharge) => {
    await lockUser(change, userId);
    return startCharge(null, body.amount);
  });
}
