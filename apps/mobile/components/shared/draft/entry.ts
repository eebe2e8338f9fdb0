import { stopsToAskFor, type Order, type OrderType, type Product } from '@errand/core';

import { contactNumber } from '@/components/shared/person/identity';
import {
  BLANK_DRAFT,
  choosePayWith,
  editDraft,
  editStop,
  noteAttempt,
  readDraft,
  useDrafts,
  type Draft,
} from '@/stores/draft';
import { useSession } from '@/stores/session';

import { settleAttempt } from './attempt';
import { dropOffer, mostOf, putInBasket, quantityIn, suggestDesign } from './basket';
import { draftOf } from './request';
import { openStep } from './steps';

/** A gift is signed by its sender, and shopping goes to whoever orders it. */
function freshDraft(type: OrderType): Draft {
  const { user } = useSession.getState();
  const name = user?.name ?? '';
  if (type === 'gift') return { ...BLANK_DRAFT, from: name };
  if (type !== 'shop' && type !== 'purchase') return BLANK_DRAFT;
  const { stops } = BLANK_DRAFT;
  const me = { contactName: name, contactPhone: contactNumber(user) };
  return { ...BLANK_DRAFT, stops: { ...stops, dropoff: { ...stops.dropoff, ...me } } };
}

/** Returns to the service's draft if there is one. */
function chooseService(type: OrderType): void {
  dropOffer();
  settleAttempt(type);
  if (!useDrafts.getState().drafts[type]) editDraft(type, freshDraft(type));
  if (useDrafts.getState().type !== type) useDrafts.setState({ type });
}

/** Places go along to a service that has none yet. Goods, amounts and notes never do. */
export function switchService(type: OrderType): void {
  const { stops } = readDraft(useDrafts.getState().type);
  chooseService(type);
  for (const kind of stopsToAskFor(type, 'wallet'))
    if (stops[kind].place && !readDraft(type).stops[kind].place) editStop(type, kind, stops[kind]);
  openStep('items');
}

export function startOrder({
  type,
  product,
  qty = 1,
}: {
  type: OrderType;
  product?: Product;
  qty?: number;
}): void {
  chooseService(type);
  if (!product) return openStep('items');
  const isGift = type === 'gift';
  const wanted = isGift ? qty : quantityIn(readDraft(type), product.id) + qty;
  const added = putInBasket(type, product, Math.max(1, Math.min(wanted, mostOf(product))));
  if (added && isGift) suggestDesign(product.tags);
  openStep(added && isGift ? 'stops' : 'items');
}

export function orderAgain(order: Order): void {
  const { type, paymentMethod } = order;
  chooseService(type);
  const { attempts, payWith } = useDrafts.getState();
  // An earlier unpaid order is not this one, however alike they are.
  if (attempts[type]) noteAttempt(type, { ...attempts[type], contents: '' });
  editDraft(type, draftOf(order));
  if (paymentMethod !== 'card' || !payWith[type]?.startsWith('saved:')) choosePayWith(type, paymentMethod);
  openStep('review');
}
