import { parsePhone, SERVICES, type Order, type OrderType, type Product } from '@errand/core';
import { create } from 'zustand';

import { contactNumber } from '@/components/shared/person/identity';
import { newId } from '@/lib/ids';
import {
  BLANK_DRAFT,
  BLANK_STOP,
  choosePayWith,
  clearDraft,
  editDraft,
  editStop,
  noteAttempt,
  readDraft,
  replaceOrderKey,
  useDrafts,
  type Draft,
} from '@/stores/draft';
import { onUserChange, useSession } from '@/stores/session';

import { settleAttempt } from './attempt';
import { dropOffer, mostOf, putInBasket, quantityIn, suggestDesign } from './basket';
import { startKind } from './request';
import { draftOf } from './restore';
import { openStep } from './steps';
import { isBegun } from './unfinished';

/** Something is about to take the place of a draft that has been begun. */
interface Question {
  type: OrderType;
  replace: () => void;
  /** Given where the new thing can join the draft. */
  add?: () => void;
}

export const useDraftQuestion = create<{ question?: Question }>(() => ({}));

export function closeDraftQuestion(): void {
  useDraftQuestion.setState({ question: undefined });
}

onUserChange(closeDraftQuestion);

/** A gift is signed by its sender, and shopping goes to whoever orders it. */
function freshDraft(type: OrderType): Draft {
  const { user } = useSession.getState();
  const name = user?.name ?? '';
  if (SERVICES[type].hasCard) return { ...BLANK_DRAFT, from: name };
  if (SERVICES[type].cashAt === 'pickup') return BLANK_DRAFT;
  // Her own number may be foreign, and a door needs one that the courier can call.
  const contactPhone = parsePhone(contactNumber(user)) ? contactNumber(user) : '';
  return { ...BLANK_DRAFT, dropoffs: [{ ...BLANK_STOP, contactName: name, contactPhone }] };
}

/** Returns to the service's draft if there is one. */
function chooseService(type: OrderType): void {
  dropOffer();
  settleAttempt(type);
  if (!useDrafts.getState().drafts[type]) editDraft(type, freshDraft(type));
  if (useDrafts.getState().type !== type) useDrafts.setState({ type });
}

export function startOver(type: OrderType): void {
  const attempt = useDrafts.getState().attempts[type];
  // An earlier unpaid order is not the next one, however alike they are.
  if (attempt) noteAttempt(type, { ...attempt, contents: '' });
  else replaceOrderKey(type, newId());
  clearDraft(type);
  editDraft(type, freshDraft(type));
}

/** Goes on with an empty draft of the service, after asking if one has been begun. */
export function withFreshDraft(type: OrderType, goOn: () => void, { canJoin = false } = {}): void {
  function replace(): void {
    chooseService(type);
    startOver(type);
    goOn();
  }
  function add(): void {
    chooseService(type);
    goOn();
  }
  settleAttempt(type);
  if (!isBegun(readDraft(type))) replace();
  else useDraftQuestion.setState({ question: { type, replace, add: canJoin ? add : undefined } });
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

/** Opens the draft at the stops once they have been begun. */
export function resumeDraft(type: OrderType): void {
  chooseService(type);
  openStep('items');
  if (readDraft(type).dropoffs[0].address !== '') openStep('stops');
}

interface Start {
  type: OrderType;
  product?: Product;
  qty?: number;
  /** The tag that was being browsed. */
  occasion?: string;
}

function addProduct(type: OrderType, product: Product, qty: number): boolean {
  return putInBasket(type, product, Math.max(1, Math.min(qty, mostOf(product))));
}

export function startOrder({ type, product, qty = 1, occasion }: Start): void {
  if (!product || !SERVICES[type].hasCard) {
    chooseService(type);
    if (product) addProduct(type, product, quantityIn(readDraft(type), product.id) + qty);
    return openStep('items');
  }
  const giftIt = (): void => {
    editDraft(type, { withPackage: false });
    const added = addProduct(type, product, qty);
    if (added) suggestDesign(occasion ? [occasion, ...product.tags] : product.tags);
    openStep(added ? 'stops' : 'items');
  };
  settleAttempt(type);
  const { basket, withPackage } = readDraft(type);
  const isSameGift = !withPackage && basket.length === 1 && basket[0]?.productId === product.id;
  if (!isSameGift) return withFreshDraft(type, giftIt, { canJoin: !withPackage });
  chooseService(type);
  giftIt();
}

export function orderAgain(order: Order): void {
  const { type, paymentMethod } = order;
  withFreshDraft(type, () => {
    editDraft(type, draftOf(order));
    const hasSavedCard = useDrafts.getState().payWith[type]?.startsWith('saved:');
    if (paymentMethod !== 'card' || !hasSavedCard) choosePayWith(type, paymentMethod);
    openStep('review');
  });
}
