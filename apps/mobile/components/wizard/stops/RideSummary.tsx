import type { OrderType, Quote, QuoteRequest } from '@errand/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useQuote } from '@/api/quotes';
import { collectsCash } from '@/components/shared/draft/request';
import { Banner } from '@/components/ui/Banner';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';
import { setDropoffs, useDraft, type DraftStop } from '@/stores/draft';

import { totalToCollect } from '../step-schemas';
import type { Price } from '../use-price';

/** A smaller gain is not worth the customer's own order. */
const WORTH_SAYING_M = 300;

interface OfferProps {
  type: OrderType;
  dropoffs: DraftStop[];
  request: QuoteRequest;
  quote: Quote;
  onReorder: () => void;
}

function ShortestOffer({ type, dropoffs, request, quote, onReorder }: OfferProps): ReactElement | null {
  const { t } = useLingui();
  const format = useFormat();
  const shortest = useQuote({ ...request, deliverAt: undefined, shortest: true }).data;
  if (!shortest?.stopOrder) return null;
  const [savedM, saved] = [quote.distanceM - shortest.distanceM, quote.total - shortest.total];
  if (quote.upTo || (saved <= 0 && savedM < WORTH_SAYING_M)) return null;

  const before = request.stops.length - dropoffs.length;
  const reordered = shortest.stopOrder.flatMap((index) => dropoffs[index - before] ?? []);
  const [first] = reordered;
  const name = first?.contactName.trim() || first?.address;
  const [amount, distance] = [format.money(saved), format.distance(savedM)];
  return (
    <Banner
      mood="success"
      icon="swap-vertical"
      title={saved > 0 ? t`Save ${amount}` : t`A shorter ride`}
      message={first === dropoffs[0] ? t`Another order of the drop-offs is ${distance} shorter.` : t`Going to ${name} first is ${distance} shorter.`}
      action={{
        label: t`Reorder`,
        onPress: () => {
          setDropoffs(type, reordered);
          onReorder();
        },
      }}
    />
  );
}

/** For several drop-offs: a shorter way round them, what they bring in, and what the ride costs. */
export function RideSummary({ type, price: { request, quote }, onReorder }: { type: OrderType; price: Price; onReorder: () => void }): ReactElement | null {
  const { t } = useLingui();
  const format = useFormat();
  const dropoffs = useDraft(type, (draft) => draft.dropoffs);
  const collects = useDraft(type, (draft) => collectsCash(type, draft));
  if (dropoffs.length < 2) return null;

  const isPriced = request && quote && dropoffs.every(({ pin }) => pin);
  const doors = plural(dropoffs.length, { one: '# drop-off', other: '# drop-offs' });
  const distance = format.distance(quote?.distanceM ?? 0);
  const lines = [
    ...(collects ? [{ label: t`The courier collects`, value: format.money(totalToCollect({ dropoffs })) }] : []),
    ...(isPriced ? [{ label: t`Fee · ${distance}, ${doors}`, value: format.money(quote.fee) }] : []),
  ];
  return (
    <>
      {isPriced && <ShortestOffer type={type} dropoffs={dropoffs} request={request} quote={quote} onReorder={onReorder} />}
      {lines.length > 0 && <SummaryBox lines={lines} />}
    </>
  );
}
