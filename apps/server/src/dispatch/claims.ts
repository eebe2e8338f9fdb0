// Money that changed hands, and a photo that was taken, are real even when their step comes too late.
import { LIMITS, isOnTheRoad, isUnloading, parcelsOf } from '@errand/core';
import type { StatusRequest, StepTimes } from '@errand/core';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import { isoTime, newId } from '../db/values';
import type { Caller } from '../http/api';
import { InvalidInput, Refusal } from '../http/refusal';
import type { OrderRouteRequest } from '../orders/acting';
import { hasWorkedOn, requireMayFile } from '../orders/parties';
import type { ClaimRecord, OrderRecord } from '../orders/record';
import { hasPrivateAddress } from '../orders/standing';
import { changeOrder } from '../orders/store';
import { tell, tellOperators } from '../orders/telling';
import { attachPhoto } from '../photos/photos';
import type { Services } from '../services';
import { serverTimeOf } from './deviceTime';

interface Claimed extends Pick<ClaimRecord, 'kind' | 'amount' | 'photoId' | 'stopId' | 'refusal'> {
  times?: StepTimes;
}

export function claimIn(step: StatusRequest): Claimed | undefined {
  const { status, photoId, stopId } = step;
  if (status !== 'picked_up' && status !== 'delivered') return undefined;
  const amount = status === 'picked_up' ? step.goodsActual : step.collectedAmount;
  const [withMoney, withPhoto] =
    status === 'picked_up' ? (['receipt', 'pickup'] as const) : (['collection', 'delivery'] as const);
  if (amount) return { kind: withMoney, amount, photoId, stopId, times: step };
  return photoId ? { kind: withPhoto, photoId, stopId, times: step } : undefined;
}

/** Several doors may pay the same amount. Where a step names none of them, only its photo tells them apart. */
function isKnownByPhoto({ stops }: OrderRecord, { kind, amount, stopId }: Claimed): boolean {
  const doors = parcelsOf({ stops }).filter(({ tasks }) => tasks.includes('collect'));
  return amount === undefined || (kind === 'collection' && !stopId && doors.length > 1);
}

function isClaimed(order: OrderRecord, courierId: string, step: Claimed): boolean {
  return order.claims.some(
    (claim) =>
      claim.byUserId === courierId &&
      claim.kind === step.kind &&
      claim.stopId === step.stopId &&
      claim.amount === step.amount &&
      (claim.photoId === step.photoId || !isKnownByPhoto(order, step)),
  );
}

/** The order holds this step already. */
export function isOnRecord(order: OrderRecord, courierId: string, step: Claimed): boolean {
  const { kind, amount, stopId, photoId } = step;
  if (order.courierId !== courierId) return false;
  if (kind === 'cash')
    return order.money.payments.some((line) => line.method === 'cash' && line.amount === amount);
  if (kind === 'receipt') return order.goodsActual === amount;
  const stops = order.stops.filter((stop) =>
    stopId ? stop.id === stopId : isUnloading(stop) === (kind !== 'pickup'),
  );
  if (kind === 'collection') {
    const byPhoto = isKnownByPhoto(order, step);
    return stops.some((stop) => stop.collectedAmount === amount && (!byPhoto || stop.photoId === photoId));
  }
  return (
    stops.every(({ state }) => state === 'done' || state === 'failed') &&
    stops.some(({ state }) => state === 'done')
  );
}

/** A step that was refused, and then taken after all, has booked its own claim. */
export async function closeClaimsOnRecord(change: Change, order: OrderRecord): Promise<void> {
  const taken = order.claims.filter(
    (claim) => claim.status === 'open' && claim.amount && isOnRecord(order, claim.byUserId, claim),
  );
  for (const claim of taken) Object.assign(claim, { status: 'booked', decidedAt: isoTime(change.now) });
  if (taken.length > 0) await tellOperators(change, order, 'changed');
}

export async function addClaim(
  change: Change,
  order: OrderRecord,
  courierId: string,
  { times = {}, ...claim }: Claimed,
): Promise<void> {
  if (order.claims.filter(({ byUserId }) => byUserId === courierId).length >= LIMITS.claims)
    throw new Refusal('too_many_reports');
  if (claim.photoId)
    await attachPhoto(change, claim.photoId, courierId, order.id, {
      keptFromCustomer: hasPrivateAddress(order),
    });
  const at = isoTime(Math.max(Date.parse(order.createdAt), serverTimeOf(times, change.now)));
  order.claims.push({ ...claim, id: newId(), byUserId: courierId, at, status: 'open' });
  tell(change, order, courierId, { kind: 'claim', amount: claim.amount });
  await tellOperators(change, order, 'problem');
}

/** Passes a step's refusal on. If the step is kept as a claim, the refusal's `details.claimed` says so. */
export async function keepClaimIfRefused(
  services: Services,
  { caller, params }: OrderRouteRequest,
  claim: Claimed | undefined,
  step: Promise<unknown>,
): Promise<void> {
  try {
    await step;
  } catch (error) {
    const refusedByTheOrder =
      error instanceof Refusal && !(error instanceof InvalidInput) && error.code !== 'key_reused';
    if (!claim || !refusedByTheOrder) throw error;
    await commit(services, (change) =>
      changeOrder(change, params.id, async (order) => {
        // A courier who still holds the job can send a photo again, with the right step.
        const mayResend =
          claim.amount === undefined && order.courierId === caller.id && isOnTheRoad(order.status);
        if (!hasWorkedOn(order, caller.id) || mayResend || isOnRecord(order, caller.id, claim)) throw error;
        if (!isClaimed(order, caller.id, claim))
          await addClaim(change, order, caller.id, { ...claim, refusal: error.code });
      }),
    );
    throw new Refusal(error.code, { ...error.details, claimed: true });
  }
}

export async function fileReceipt(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  receipt: { amount: number; photoId: string },
): Promise<void> {
  if (!hasWorkedOn(order, caller.id)) throw new Refusal('not_found');
  requireMayFile(change, order, caller);
  if (order.courierId === caller.id && isOnTheRoad(order.status))
    throw new Refusal('wrong_status', { status: order.status });
  const claim = { kind: 'receipt', ...receipt } as const;
  if (isOnRecord(order, caller.id, claim) || isClaimed(order, caller.id, claim))
    throw new Refusal('already_done');
  await addClaim(change, order, caller.id, claim);
}
