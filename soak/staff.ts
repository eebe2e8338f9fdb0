import { setTimeout as sleep } from 'node:timers/promises';
import { mayRelease, needsPhoto, nextCourierStep } from '../packages/core/src';
import type {
  CourierState,
  CourierStep,
  ManagedUser,
  NamedSettlement,
  OpenJob,
  Order,
  Page,
} from '../packages/core/src';
import sharp from 'sharp';
import { accepted } from './client';
import type { Client } from './client';
import { cancel } from './customer';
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

async function takeStep(
  town: Town,
  client: Client,
  dice: Dice,
  job: Order,
  step: CourierStep,
): Promise<void> {
  const orderId = job.id;
  if (step === 'cash') {
    const answer = await client.write(`/orders/${orderId}/cash`, { amount: job.total });
    if (answer.ok) town.promises.payments.push({ orderId, method: 'cash' });
    return;
  }
  const answer = await client.write(`/orders/${orderId}/status`, {
    status: step,
    photoId: needsPhoto(step) ? await takePhoto(town, client) : undefined,
    goodsActual: step === 'picked_up' && job.type === 'purchase' ? dice.between(80, 120) * 1000 : undefined,
    collectedAmount: step === 'delivered' ? job.collectAmount : undefined,
  });
  if (answer.ok) town.promises.statuses.push({ orderId, status: step });
}

/** Competes for a job, or takes the next step of the one in hand, or gives it back. */
export async function actAsCourier(town: Town, client: Client, dice: Dice): Promise<void> {
  await sleep(dice.between(0, 100));
  const { jobId } = await client.get<CourierState>('/couriers/me');
  if (!jobId) {
    const { items } = await client.get<Page<OpenJob>>('/couriers/jobs');
    if (items.length === 0) return sleep(200);
    const orderId = dice.pick(items).id;
    const answer = await client.write(`/orders/${orderId}/status`, { status: 'accepted' });
    if (answer.ok) town.promises.statuses.push({ orderId, status: 'accepted' });
    return;
  }
  const job = await client.get<Order>(`/orders/${jobId}`);
  const step = nextCourierStep(job);
  if (mayRelease(job) && dice.percent(4))
    await client.write(`/orders/${jobId}/release`, { reason: 'Flat tyre' });
  else if (step) await takeStep(town, client, dice, job, step);
}

/** Returns collected cash, and now and then cancels an order on the road or pays a balance out. */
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
  const reference = `Transfer ${promises.payouts.length}`;
  const answer = await client.write(`/operator/users/${id}/payout`, { amount: 20_000, reference });
  if (answer.ok) promises.payouts.push(reference);
}
