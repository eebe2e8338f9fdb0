import {
  describeIssue,
  isServed,
  nameIn,
  orderRequestSchema,
  refusalText,
  type Config,
  type Lang,
  type OrderType,
  type PaymentMethod,
} from '@errand/core';
import { t } from '@lingui/core/macro';

import { errorText, isRefusal } from '@/api/errors';
import { placeOf, requestOf, visitsSenderForCash } from '@/components/shared/draft/request';
import { sendFromAfar } from '@/components/shared/location/afar';
import { windowWords } from '@/components/shared/when/window-words';
import { formatsFor } from '@/lib/format';
import { editDraft, useDrafts, type Draft } from '@/stores/draft';

import { firstFault, itemsSchema, stopsSchema } from '../step-schemas';
import { routeStops } from '../use-price';

export type Fix = 'items' | 'stops' | 'sender' | 'due' | 'contact' | 'queue' | 'top-up' | 'orders' | 'run';

/** Why the order cannot be placed, and the way out. */
export interface Obstacle {
  title: string;
  message?: string;
  fix?: { kind: Fix; label: string; run?: () => void };
}

export interface Situation {
  type: OrderType;
  draft: Draft;
  method: PaymentMethod;
  lang: Lang;
  config: Pick<Config, 'areas' | 'demo' | 'paymentMethods'> | undefined;
  deviceOutside: boolean;
  hasPhone: boolean;
  online: boolean;
  amountDue: number;
  walletShort: number;
  quoteRefusal: unknown;
}

/** A time is never moved unasked, so the earliest window is only offered. */
function otherWindow(earliest: unknown): Obstacle['fix'] {
  if (typeof earliest !== 'string') return { kind: 'stops', label: t`Choose another time` };
  const when = windowWords(earliest);
  return {
    kind: 'run',
    label: t`Take the earliest: ${when}`,
    run: () => editDraft(useDrafts.getState().type, { deliverAt: earliest }),
  };
}

/** Puts a refusal in the order's own terms: which product, which stop. */
export function obstacleOfError(error: unknown, draft: Draft, lang: Lang): Obstacle {
  const title = errorText(error);
  if (!isRefusal(error)) return { title };
  const line = draft.basket.find(({ productId }) => productId === error.details?.productId);
  if (line) {
    const name = nameIn(lang, line);
    const left = error.details?.available;
    const fix = { kind: 'items', label: t`Change the items` } as const;
    if (error.code !== 'out_of_stock')
      return { title: t`${name} can no longer be ordered`, message: title, fix };
    return {
      title: typeof left === 'number' && left > 0 ? t`Only ${left} left of ${name}` : t`${name} is sold out`,
      fix,
    };
  }
  if (error.code === 'supplier_closed' || error.code === 'slot_unavailable')
    return { title, fix: otherWindow(error.details?.earliest) };
  if (error.code === 'outside_area') return { title, fix: { kind: 'stops', label: t`Change the stops` } };
  if (error.code === 'order_limit') return { title, fix: { kind: 'orders', label: t`See my orders` } };
  return { title };
}

function inDraft({ type, draft, method, lang, config }: Situation): Obstacle | undefined {
  const changeItems = { kind: 'items', label: t`Change the items` } as const;
  const changeStops = { kind: 'stops', label: t`Change the stops` } as const;
  const itemsFault = firstFault(itemsSchema(type), draft, lang);
  if (itemsFault) return { title: itemsFault, fix: changeItems };
  const stopsFault = firstFault(stopsSchema(type), draft, lang);
  if (stopsFault) return { title: stopsFault, fix: changeStops };

  const chooseSender = { kind: 'sender', label: t`Choose where you pay` } as const;
  const sender = visitsSenderForCash(type, draft) && method === 'cash' ? placeOf(draft.start) : undefined;
  if (sender === null) return { title: t`The courier needs a place to take your cash`, fix: chooseSender };

  const request = requestOf(type, draft, method);
  const stops = routeStops(request, draft.basket);
  if (config && !isServed(stops, config.areas)) {
    const outside = stops.findLast((stop) => !isServed([stop], config.areas));
    const place = outside?.placeName;
    const isSender = sender !== undefined && place === sender.placeName;
    return {
      title: refusalText('outside_area', lang),
      message: place
        ? t`${place} is outside the service area.`
        : t`These stops are in different service areas, and one order must stay inside one.`,
      fix: isSender ? chooseSender : outside?.isShop ? changeItems : changeStops,
    };
  }
  const issue = orderRequestSchema.safeParse({ ...request, agreedTotal: 0 }).error?.issues[0];
  const isInStops = issue?.path[0] === 'stops' || issue?.path[0] === 'gift';
  return issue && { title: describeIssue(issue, lang), fix: isInStops ? changeStops : changeItems };
}

function inAccount({ lang, deviceOutside, hasPhone, amountDue }: Situation): Obstacle | undefined {
  if (deviceOutside) {
    return {
      title: refusalText('outside_area', lang),
      message: t`Your device is outside the service area.`,
      fix: { kind: 'run', label: t`Send to Ho Chi Minh City`, run: () => sendFromAfar() },
    };
  }
  if (amountDue > 0) {
    return {
      title: refusalText('amount_due', lang, { amount: amountDue }),
      fix: { kind: 'due', label: t`Pay the amount due` },
    };
  }
  return hasPhone
    ? undefined
    : { title: refusalText('contact_needed', lang), fix: { kind: 'contact', label: t`Add a phone number` } };
}

function inPayment({ method, lang, config, online, walletShort }: Situation): Obstacle | undefined {
  if (!online && method !== 'cash') {
    return {
      title: t`Payment needs a connection`,
      message: t`Choose cash, or queue the order and pay once you are back online.`,
      fix: { kind: 'queue', label: t`Queue it and pay later` },
    };
  }
  if (walletShort === 0) return undefined;
  const lack = formatsFor(lang).money(walletShort);
  const title = t`Your wallet is ${lack} short`;
  return config?.paymentMethods.some((way) => way === 'card' || way === 'transfer')
    ? { title, fix: { kind: 'top-up', label: t`Top up and carry on` } }
    : { title, message: t`Choose cash for this order.` };
}

/** The first thing in the way of Find courier. */
export function obstacleOf(situation: Situation): Obstacle | undefined {
  const { quoteRefusal, draft, lang } = situation;
  return (
    inDraft(situation) ??
    inAccount(situation) ??
    (quoteRefusal ? obstacleOfError(quoteRefusal, draft, lang) : undefined) ??
    inPayment(situation)
  );
}
