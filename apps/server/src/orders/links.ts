import { TIMINGS, endedAt, isOnTheRoad } from '@errand/core';
import type { Change } from '../db/commit';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { isoTime } from '../db/values';
import { found } from '../http/refusal';
import { digest, randomToken } from '../secrets';
import type { LinkRecord, OrderRecord } from './record';

const insertLink = prepared((sql, row: Tables['links']) => sql.insertInto('links').values(row));

/** A link lasts until 30 days after its order ends or after it was made, whichever is later. */
export function liveLinks(order: OrderRecord, now: number): LinkRecord[] {
  const end = endedAt(order) ?? now;
  return order.links.filter(({ createdAt }) => now < Math.max(end, Date.parse(createdAt)) + TIMINGS.linkMs);
}

export function receiverLinkOf(
  order: OrderRecord,
  parcelId: string | undefined,
  now: number,
): LinkRecord | undefined {
  return liveLinks(order, now).find((link) => !link.door && link.parcelId === parcelId);
}

export function isCouriersLink({ door, printed }: LinkRecord): boolean {
  return door === true && !printed;
}

export function firstParcelId({ stops }: OrderRecord): string {
  return found(stops.find(({ parcelId }) => parcelId)?.parcelId);
}

export function linkPath(token: string): string {
  return `/track/${token}`;
}

async function addLink(
  change: Change,
  order: OrderRecord,
  link: Pick<LinkRecord, 'parcelId' | 'door' | 'printed'>,
): Promise<void> {
  const token = randomToken();
  order.links = [...liveLinks(order, change.now), { ...link, token, createdAt: isoTime(change.now) }];
  await insertLink(change.sql, { token, orderId: order.id });
}

/** A gift's courier gets a link of their own to show, unless the sender has revoked hers. */
export async function openDoorLink(change: Change, order: OrderRecord): Promise<void> {
  const wanted = order.gift && isOnTheRoad(order.status) && order.links.length > 0;
  if (wanted && !order.links.some(isCouriersLink)) {
    await addLink(change, order, { parcelId: firstParcelId(order), door: true });
  }
}

/** The token for a printed card's QR, unless the sender has revoked her link. */
export async function openPrintedLink(change: Change, order: OrderRecord): Promise<string | undefined> {
  if (order.links.length > 0 && !order.links.some(({ printed }) => printed)) {
    await addLink(change, order, { parcelId: firstParcelId(order), door: true, printed: true });
  }
  const link = order.links.find(({ printed }) => printed);
  if (link) link.noteHash = digest(order.note ?? '');
  return link?.token;
}

export function isPrintOutdated({ links, note = '' }: OrderRecord): boolean {
  return links.some(({ printed, noteHash }) => printed && noteHash !== digest(note));
}

export async function openLink(change: Change, order: OrderRecord, parcelId: string): Promise<void> {
  if (!receiverLinkOf(order, parcelId, change.now)) await addLink(change, order, { parcelId });
  await openDoorLink(change, order);
}

export function closeLinks(order: OrderRecord, which: (link: LinkRecord) => boolean): void {
  order.links = order.links.filter((link) => !which(link));
}
