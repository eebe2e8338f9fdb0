import { SERVICES, type Order, type OrderType, type Product } from '@errand/core';

import { contactNumber } from '@/components/shared/person/identity';
import {
  BLANK_DRAFT,
  BLANK_STOP,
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
import { startKind } from './request';
import { draftOf } from './restore';
import { openStep } from './steps';

/** A gift is signed by its sender, and shopping goes to whoever orders it. */
function freshDraft(type: OrderType): Draft {
  const { user } = useSession.getState();
  const name = user?.name ?? '';
  if (SERVICES[type].hasCard) return { ...BLANK_DRAFT, from: name };
  if (SERVICES[type].cashAt === 'pickup') return BLANK_DRAFT;
  return {
    ...BLANK_DRAFT,
    dropoffs: [{ ...BLANK_STOP, contactName: name, contactPhone: contactNumber(user) }],
  };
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
  const left = useDrafts.getState().type;
  const from = readDraft(left);
  chooseService(type);
  const to = readDraft(type);
  const sameStart = startKind(left, from) === startKind(type, to);
  if (sameStart && from.start.pin && !to.start.pin) editStop(type, 'start', from.start);
  if (from.dropoffs[0].pin && !to.dropoffs[0].pin) editStop(type, 0, { ...from.dropoffs[0], amount: '' });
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
