import { mayUphold } from '@errand/core';
import type { Problem, StatusRequest } from '@errand/core';
import { isoTime } from '../db/values';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import { InvalidInput, Refusal, found } from '../http/refusal';
import type { OrderRouteRequest } from '../orders/acting';
import { flagOrder } from '../orders/problems';
import { changeOrder } from '../orders/store';
import type { OrderRecord } from '../orders/store';
import { applyPayment } from '../paying/orderPayment';
import { attachPhoto } from '../photos/photos';
import type { Services } from '../services';
import { addCourierEntry } from './courierAccount';
import { recordCollection } from './steps';

type Claim = Pick<Problem, 'kind' | 'amount' | 'photoId'>;

export function claimOf({ status, goodsActual, collectedAmount, photoId }: StatusRequest): Claim | undefined {
  if (status === 'picked_up' && goodsActual) return { kind: 'refused_receipt', amount: goodsActual, photoId };
  if (status === 'delivered' && collectedAmount)
    return { kind: 'refused_collection', amount: collectedAmount, photoId };
  return undefined;
}

function isOnRecord(order: OrderRecord, { kind, amount }: Claim): boolean {
  if (order.problems.some((problem) => problem.kind === kind && problem.amount === amount)) return true;
  if (kind === 'refused_cash') return order.cashTakenAt !== undefined && order.total === amount;
  return amount === (kind === 'refused_receipt' ? order.goodsActual : order.settlement?.amount);
}

/** Money that changed hands is real even when its step is refused, so the operator gets it as a dispute. */
export async function keepClaimIfRefused(
  services: Services,
  { caller, params }: OrderRouteRequest,
  claim: Claim | undefined,
  step: Promise<unknown>,
): Promise<void> {
  try {
    await step;
  } catch (error) {
    const refusedByTheOrder =
      error instanceof Refusal && !(error instanceof InvalidInput) && error.code !== 'key_reused';
    if (claim && refusedByTheOrder) {
      await commit(services, (change) =>
        changeOrder(change, params.id, async (order) => {
          if (order.courierId !== caller.id || isOnRecord(order, claim)) throw error;
          if (claim.photoId) await attachPhoto(change, claim.photoId, caller.id, order.id);
          await flagOrder(change, order, { ...claim, byUserId: caller.id, reason: error.code });
        }),
      );
    }
    throw error;
  }
}

/** The operator believes the courier, so the money goes on the books as if the step had come in time. */
export async function upholdClaim(change: Change, order: OrderRecord, problemId: string): Promise<void> {
  const claim = found(order.problems.find(({ id }) => id === problemId));
  if (!mayUphold(order, claim)) throw new Refusal('wrong_status', { status: order.status });
  const amount = found(claim.amount);
  claim.resolvedAt = isoTime(change.now);

  if (claim.kind === 'refused_collection') return recordCollection(change, order, claim.byUserId, amount);
  if (claim.kind === 'refused_receipt') {
    order.goodsActual = amount;
    return addCourierEntry(change, order, 'goods_paid', amount);
  }
  order.cashTakenAt = claim.at;
  await addCourierEntry(change, order, 'cash_taken', amount);
  await applyPayment(change, order, 'cash', amount);
}
