import {
  formatPhone,
  LIMITS,
  sellsCatalogueGoods,
  stopsToAskFor,
  type Order,
  type OrderType,
  type PaymentMethod,
  type QuoteRequest,
  type RecentStop,
  type StopKind,
} from '@errand/core';

import { BLANK_DRAFT, type Draft, type DraftStop } from '@/stores/draft';

function filled(text: string): string | undefined {
  return text.trim() === '' ? undefined : text;
}

function stopsOf(draft: Draft, kinds: StopKind[]): QuoteRequest['stops'] {
  return kinds.flatMap((kind) => {
    const { place, contactName, contactPhone, directions } = draft.stops[kind];
    if (!place) return [];
    return {
      kind,
      ...place,
      contactName: filled(contactName),
      contactPhone: filled(contactPhone),
      directions: filled(directions),
    };
  });
}

export function signatureOf({ anonymous, from }: Draft): string | undefined {
  return anonymous ? undefined : filled(from);
}

export function carriesPackage(type: OrderType, { withPackage }: Pick<Draft, 'withPackage'>): boolean {
  return type === 'delivery' || (type === 'collect' && withPackage);
}

function partsOf(type: OrderType, draft: Draft): Partial<QuoteRequest> {
  const products = draft.basket.map(({ productId, qty }) => ({ productId, qty }));
  const parcel = carriesPackage(type, draft) ? { size: draft.size, weightKg: draft.weight } : undefined;
  switch (type) {
    case 'gift': {
      const gift = { design: draft.design, from: signatureOf(draft), surprise: draft.surprise };
      return { items: products, note: draft.note || undefined, gift };
    }
    case 'shop':
      return { items: products };
    case 'purchase':
      return { items: draft.list.filter(({ text }) => filled(text)), goodsEstimate: draft.estimate };
    case 'delivery':
      return { package: parcel };
    case 'collect':
      return { package: parcel, collectAmount: draft.collectAmount };
  }
}

/** The order that a draft stands for: this service's fields, and no others. */
export function requestOf(type: OrderType, draft: Draft, paymentMethod: PaymentMethod): QuoteRequest {
  const stops = stopsOf(draft, stopsToAskFor(type, paymentMethod));
  return { type, paymentMethod, stops, ...partsOf(type, draft) };
}

/** Only what the price depends on, so that typing a name or a note asks for no new quote. */
export function priceable({ note: _note, gift: _gift, stops, ...request }: QuoteRequest): QuoteRequest {
  return {
    ...request,
    stops: stops.map(({ kind, placeName, lat, lng }) => ({ kind, placeName, lat, lng })),
    // A quote needs an amount to collect, and costs the same for any.
    collectAmount: request.type === 'collect' ? LIMITS.collect.min : undefined,
  };
}

/** Equal for two drafts that differ at most in how they are paid. */
export function contentsOf(type: OrderType, draft: Draft): string {
  return JSON.stringify([requestOf(type, draft, 'wallet'), draft.photo?.slice(-64)]);
}

export function draftStopOf(stop: Omit<RecentStop, 'kind'>): DraftStop {
  const { placeName, lat, lng, contactName = '', contactPhone = '', directions = '' } = stop;
  return { place: { placeName, lat, lng }, contactName, contactPhone: formatPhone(contactPhone), directions };
}

/** The same order again, at whatever it costs today. A package's photo is of another day, and is left out. */
export function draftOf(order: Order): Draft {
  const fromCatalogue = sellsCatalogueGoods(order.type);
  const draft: Draft = { ...BLANK_DRAFT, stops: { ...BLANK_DRAFT.stops } };
  for (const stop of order.stops) {
    const { kind, placeName, lat, lng, contactName = '' } = stop;
    if (kind === 'buy' && fromCatalogue) draft.supplier = { name: contactName, placeName, lat, lng };
    else draft.stops[kind] = draftStopOf(stop);
  }
  draft.basket = order.items.flatMap(({ productId, qty, name, nameEn, photo, unitPrice = 0 }) =>
    productId ? { productId, qty, name, nameEn, photo, unitPrice } : [],
  );
  if (order.type === 'purchase') {
    draft.list = order.items.map(({ name, qty }) => ({ text: name, qty }));
    draft.estimate = String(order.goodsEstimate);
  }
  if (order.package) {
    draft.withPackage = true;
    draft.size = order.package.size;
    draft.weight = String(order.package.weightKg);
  }
  draft.collectAmount = String(order.collectAmount ?? '');
  if (!order.gift) return draft;
  const { design, from = '', surprise } = order.gift;
  return { ...draft, note: order.note ?? '', design, from, anonymous: from === '', surprise };
}
