import type { OrderType, Quote } from '@errand/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { collectsCash } from '@/components/shared/draft/request';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';
import { useDraft } from '@/stores/draft';

import { totalToCollect } from '../step-schemas';

/** For several drop-offs: what they bring in, and what the ride costs. */
export function RideSummary({
  type,
  quote,
}: {
  type: OrderType;
  quote: Quote | undefined;
}): ReactElement | null {
  const { t } = useLingui();
  const format = useFormat();
  const dropoffs = useDraft(type, (draft) => draft.dropoffs);
  const collects = useDraft(type, (draft) => collectsCash(type, draft));
  if (dropoffs.length < 2) return null;

  const doors = plural(dropoffs.length, { one: '# drop-off', other: '# drop-offs' });
  const distance = format.distance(quote?.distanceM ?? 0);
  const lines = [
    ...(collects
      ? [{ label: t`The courier collects`, value: format.money(totalToCollect({ dropoffs })) }]
      : []),
    ...(quote ? [{ label: t`Fee · ${distance}, ${doors}`, value: format.money(quote.fee) }] : []),
  ];
  return lines.length > 0 ? <SummaryBox lines={lines} /> : null;
}
