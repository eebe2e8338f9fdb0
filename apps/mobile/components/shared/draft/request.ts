import {
  cargoOf,
  firstStopKind,
  LIMITS,
  SERVICES,
  type Cargo,
  type OrderType,
  type PaymentMethod,
  type QuoteRequest,
  type StopKind,
} from '@errand/core';

import type { Draft, DraftStop, NamedPoint, Shop } from '@/stores/draft';

function filled(text = ''): string | undefined {
  return text.trim() === '' ? undefined : text;
}

/** The service that the draft is sent as: a delivery that takes cash is a collection with a package. */
function sentAs(type: OrderType, { collects }: Pick<Draft, 'collects'>): OrderType {
  return collects && SERVICES[type].cargo === 'package' ? 'collect' : type;
}

export function collectsCash(type: OrderType, draft: Pick<Draft, 'collects'>): boolean {
  return SERVICES[sentAs(type, draft)].collects;
}

export function cargoIn(type: OrderType, { withPackage }: Pick<Draft, 'withPackage'>): Cargo {
  return cargoOf({ type, package: withPackage ? {} : undefined });
}

export function carriesPackage(type: OrderType, draft: Pick<Draft, 'withPackage'>): boolean {
  return cargoIn(type, draft) === 'package';
}

/** What `draft.start` is in this order, if it is in it at all. */
export function startKind(
  type: OrderType,
  { withPackage }: Pick<Draft, 'withPackage'>,
  method: PaymentMethod = 'wallet',
): StopKind | undefined {
  return firstStopKind({ type, package: withPackage ? {} : undefined }, method);
}

/** Paid in cash, this order would begin with a ride to its sender, which it otherwise lacks. */
export function visitsSenderForCash(type: OrderType, draft: Pick<Draft, 'withPackage'>): boolean {
  return startKind(type, draft, 'cash') !== startKind(type, draft);
}

export function receiverChooses(type: OrderType, draft: Pick<Draft, 'withPackage' | 'askAddress'>): boolean {
  return draft.askAddress && SERVICES[type].hasCard && cargoIn(type, draft) === 'products';
}

/** The photo that goes with the order. */
export function photoOf(type: OrderType, draft: Draft): string | undefined {
  return SERVICES[type].hasCard || carriesPackage(type, draft) ? (draft.photo ?? undefined) : undefined;
}

export function placeOf({ address, pin }: DraftStop): NamedPoint | null {
  return pin && { placeName: address, lat: pin.lat, lng: pin.lng };
}

/** Each shop in the basket, once. */
export function shopsOf({ basket }: Pick<Draft, 'basket'>): Shop[] {
  return [...new Map(basket.map(({ shop }) => [shop.id ?? shop.name, shop])).values()];
}

export function signatureOf({ anonymous, from }: Pick<Draft, 'anonymous' | 'from'>): string | undefined {
  return anonymous ? undefined : filled(from);
}

function stopRequest(kind: StopKind, stop: DraftStop, amount?: string): QuoteRequest['stops'] {
  const place = placeOf(stop);
  if (!place) return [];
  return [
    {
      kind,
      ...place,
      precision: stop.pin?.precision,
      contactName: filled(stop.contactName),
      contactPhone: filled(stop.contactPhone),
      directions: filled(stop.directions),
      collectAmount: filled(amount),
    },
  ];
}

function stopsOf(type: OrderType, draft: Draft, method: PaymentMethod): QuoteRequest['stops'] {
  if (receiverChooses(type, draft)) return [];
  const first = startKind(type, draft, method);
  const eachHasAmount = collectsCash(type, draft) && draft.dropoffs.length > 1;
  return [
    ...(first ? stopRequest(first, draft.start) : []),
    ...draft.dropoffs.flatMap((stop) =>
      stopRequest('dropoff', stop, eachHasAmount ? stop.amount : undefined),
    ),
  ];
}

function cargoPart(type: OrderType, draft: Draft): Partial<QuoteRequest> {
  switch (cargoIn(type, draft)) {
    case 'products':
      return {
        items: draft.basket.map(({ productId, qty, note }) => ({ productId, qty, note: filled(note) })),
      };
    case 'list':
      return { items: draft.list.filter(({ text }) => filled(text)), goodsEstimate: draft.estimate };
    case 'package':
      return { package: { size: draft.size, weightKg: draft.weight } };
    case 'nothing':
      return {};
  }
}

function cardPart(draft: Draft, asks: boolean): Partial<QuoteRequest> {
  const { design, surprise } = draft;
  const textReceiver = (draft.textReceiver && !surprise && !asks) || undefined;
  const unaddressed = asks && { askAddress: true, to: filled(draft.to) };
  return {
    note: filled(draft.note),
    gift: { design, from: signatureOf(draft), surprise: surprise && !asks, textReceiver, ...unaddressed },
  };
}

/** The order that a draft stands for: this service's fields, and no others. */
export function requestOf(type: OrderType, draft: Draft, paymentMethod: PaymentMethod): QuoteRequest {
  const asks = receiverChooses(type, draft);
  const [door, ...otherDoors] = draft.dropoffs;
  return {
    type: sentAs(type, draft),
    paymentMethod,
    stops: stopsOf(type, draft, paymentMethod),
    ...cargoPart(type, draft),
    ...(SERVICES[type].hasCard && cardPart(draft, asks)),
    collectAmount: collectsCash(type, draft) && otherDoors.length === 0 ? door.amount : undefined,
    deliverAt: asks ? undefined : (draft.deliverAt ?? undefined),
  };
}

/** Only what the price and the windows depend on, so that typing a name or a note asks for no new quote. */
export function priceable({ note: _note, gift, items, stops, ...request }: QuoteRequest): QuoteRequest {
  // A quote needs an amount to collect, and costs the same for any.
  const anyAmount = SERVICES[request.type].collects ? LIMITS.collect.min : undefined;
  return {
    ...request,
    items: items?.map(({ productId, text, qty }) => ({ productId, text, qty })),
    gift: gift?.askAddress ? { askAddress: true } : undefined,
    stops: stops.map(({ kind, placeName, lat, lng }) => {
      return { kind, placeName, lat, lng, collectAmount: kind === 'dropoff' ? anyAmount : undefined };
    }),
    collectAmount: undefined,
  };
}

/** Equal for two drafts that differ at most in how they are paid. It is stored, so the order of keys must not change. */
export function contentsOf(type: OrderType, draft: Draft): string {
  return JSON.stringify([requestOf(type, draft, 'wallet'), draft.photo?.slice(-64)]);
}
