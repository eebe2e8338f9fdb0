import { setTimeout as sleep } from 'node:timers/promises';
import {
  cashDueAt,
  isLoading,
  mayRelease,
  needsPhoto,
  nextCourierStep,
  stopToWorkAt,
} from '../packages/core/src';
import type {
  Arrival,
  CourierState,
  ManagedUser,
  NamedSettlement,
  OpenJob,
  Order,
  Page,
  Stop,
  Withdrawal,
} from '../packages/core/src';
import sharp from 'sharp';
import { accepted } from './client';
import type { Client } from './client';
import { anyPlace, cancel } from './customer';
import type { Dice } from '../apps/server/src/testing/dice';
import type { Town } from './town';

const PICTURE = await sharp({ create: { width: 32, height: 32, channels: 3, background: 'coral' } })
  .jpeg()
  .toBuffer();

async function takePhoto({ promises }: Town, client: Client): Promise<string> {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(PICTURE)]));
  const { id } = accepted(await client.write<{ id: string }>('/photos', form));
  promises.photos.push(id);
  return id;
}

/** The courier reports it, and the customer chooses. A choice that is refused, or a purchase, is left to the operator. */
async function failHandOver(
  town: Town,
  client: Client,
  dice: Dice,
  job: Order,
  { id: stopId }: Stop,
): Promise<void> {
  const report = await client.write(`/orders/${job.id}/problem`, {
    reason: 'Nobody home',
    cantDeliver: true,
    stopId,
  });
  if (!report.ok) return;
  town.promises.failedStops.push(stopId);
  const choice = dice.pick(['retry', 'redirect', 'return', 'return']);
  const redirect = choice === 'redirect' && { stop: anyPlace(dice), agreedTotal: job.total + 1_000_000 };
  const decider = town.owners.get(job.id) ?? town.operator;
  const decision = await decider.write<Order>(`/orders/${job.id}/decision`, { stopId, choice, ...redirect });
  const held = !decision.ok || decision.body.stops.some(({ failure }) => failure?.choice === 'operator');
  if (held) await cancel(town, town.operator, job.id);
}

async function takeStep(town: Town, client: Client, dice: Dice, job: Order): Promise<void> {
  const orderId = job.id;
  const [step, stop] = [nextCourierStep(job), stopToWorkAt(job)];
  if (!step || !stop) return;
  if (stop.kind === 'dropoff' && job.status === 'delivering' && !stop.cashTakenAt && dice.percent(15))
    return failHandOver(town, client, dice, job, stop);
  if (step === 'cash') {
    const answer = await client.write(`/orders/${orderId}/cash`, { amount: cashDueAt(job, stop) });
    if (answer.ok) town.promises.payments.push({ orderId, method: 'cash' });
    if (answer.ok && stop.tasks.length === 1) town.promises.doneStops.push(stop.id);
    return;
  }
  const finishes = step === 'picked_up' || step === 'delivered';
  const answer = await client.write(`/orders/${orderId}/status`, {
    status: step,
    stopId: stop.id,
    photoId: finishes && needsPhoto(stop) ? await takePhoto(town, client) : undefined,
    goodsActual:
      finishes && isLoading(stop) && stop.tasks.includes('buy') ? dice.between(80, 120) * 1000 : undefined,
    collectedAmount: step === 'delivered' ? stop.collectAmount : undefined,
  });
  if (answer.ok && finishes) town.promises.doneStops.push(stop.id);
}

/** Competes for a job, or takes the next step of the one in hand, or gives it back. */
export async function actAsCourier(town: Town, client: Client, dice: Dice): Promise<void> {
  await sleep(dice.between(0, 100));
  const state = await client.get<CourierState>('/couriers/me');
  const jobId = state.jobId ?? state.returnIds?.[0];
  if (!jobId) {
    const { items } = await client.get<Page<OpenJob>>('/couriers/jobs');
    if (items.length === 0) return sleep(200);
    const orderId = dice.pick(items).id;
    const answer = await client.write(`/orders/${orderId}/status`, { status: 'accepted' });
    if (answer.ok) town.promises.statuses.push({ orderId, status: 'accepted' });
    return;
  }
  const job = await client.get<Order>(`/orders/${jobId}`);
  if (mayRelease(job) && dice.percent(4))
    await client.write(`/orders/${jobId}/release`, { reason: 'Flat tyre' });
  else await takeStep(town, client, dice, job);
}

async function doBankWork({ promises }: Town, client: Client, dice: Dice, userId: string): Promise<void> {
  for (const { id } of (await client.get<Page<Withdrawal>>('/operator/withdrawals?status=waiting')).items) {
    const pays = dice.percent(60);
    accepted(
      await client.write(`/operator/withdrawals/${id}/${pays ? 'pay' : 'refuse'}`, {
        reference: 'FT',
        reason: 'No account',
      }),
    );
    promises.withdrawals.set(id, pays ? 'paid' : 'refused');
  }
  for (const { id } of (await client.get<Page<Arrival>>('/operator/transfers?status=unmatched')).items) {
    const path = `/operator/transfers/${id}`;
    accepted(
      await (dice.percent(50)
        ? client.write(`${path}/match`, { userId })
        : client.write(`${path}/send-back`, { reference: 'FT' })),
    );
  }
}

/** Returns collected cash, does the bank's work, and now and then cancels an order on the road or pays a balance out. */
export async function actAsOperator(town: Town, client: Client, dice: Dice): Promise<void> {
  const { promises } = town;
  await sleep(dice.between(0, 1000));
  for (const { orderId } of (await client.get<Page<NamedSettlement>>('/operator/settlements?status=held'))
    .items) {
    const answer = await client.write(`/operator/settlements/${orderId}/return`, { via: 'wallet' });
    if (answer.ok) promises.returnedCollections.push(orderId);
  }
  const [carried] = (await client.get<Page<Order>>('/operator/orders?status=picked_up')).items;
  if (carried && dice.percent(30)) await cancel(town, client, carried.id);

  const { id } = dice.pick((await client.get<Page<ManagedUser>>('/operator/users?role=customer')).items);
  await doBankWork(town, client, dice, id);
  const reference = `Transfer ${promises.payouts.length}`;
  const answer = await client.write(`/operator/users/${id}/payout`, { amount: 20_000, reference });
  if (answer.ok) promises.payouts.push(reference);
}
