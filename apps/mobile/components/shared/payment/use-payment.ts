import { refusalText, type Order } from '@errand/core';
import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { errorText, isRefusal } from '@/api/errors';
import { keys } from '@/api/keys';
import { closeBankPage } from '@/lib/bank-page';
import { useLang } from '@/lib/i18n';

import {
  adoptPayment,
  askAgain,
  isBeingSent,
  onEnding,
  stateOf,
  usePayments,
  waitingOn,
  type Ending,
  type Subject,
  type UnderWay,
} from './machine';

const ASK_EVERY_MS = 2000;

export interface Payment {
  subject: Subject;
  /** The request is out, and its button busy. */
  sending: boolean;
  /** Set while there is nothing to choose: the outcome is unknown, or a bank is being waited for. */
  underWay: UnderWay | undefined;
  /** How the last try ended, if the customer needs telling. */
  fault: string | undefined;
  forgetFault: () => void;
}

export function paymentErrorText(error: unknown): string {
  const cardIsGone = isRefusal(error, 'not_found') && error.details?.savedId !== undefined;
  return cardIsGone ? t`That card is no longer saved. Choose another way to pay.` : errorText(error);
}

/** Follows the payment of an order, which may not exist yet, or of a top-up. */
export function usePayment(of: Order | Subject | undefined, onEnd?: (ending: Ending) => void): Payment {
  const lang = useLang();
  const order = typeof of === 'object' ? of : undefined;
  const subject = typeof of === 'string' ? of : (of?.id ?? '');
  const known = usePayments(({ underWay }) => underWay[subject]);
  // Null once forgotten. Until then, the order's own last error stands in.
  const [ending, setEnding] = useState<Ending | null>();

  const state = known ?? waitingOn(order);
  const sending = isBeingSent(state);

  const unfollowedId = known ? undefined : order?.pendingPayment?.id;
  useEffect(() => {
    if (unfollowedId) adoptPayment(subject);
  }, [subject, unfollowedId]);

  useEffect(() =>
    onEnding((ended, how) => {
      if (ended !== subject) return;
      closeBankPage();
      setEnding(how);
      onEnd?.(how);
    }),
  );

  // The screen may leave on hearing of its order, before the payment has been heard of.
  useEffect(
    () => () => {
      if (!stateOf(subject)) return;
      closeBankPage();
      askAgain(subject).catch(() => undefined);
    },
    [subject],
  );

  useQuery({
    queryKey: keys.payment(subject, [known?.phase, order?.revision]),
    queryFn: () => askAgain(subject).then(() => null),
    enabled: known !== undefined && !sending,
    refetchInterval: ASK_EVERY_MS,
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  });

  function fault(): string | undefined {
    if (state) return undefined;
    if (ending?.outcome === 'in_wallet')
      return t`Your money arrived, but this order could no longer go ahead as it was. It is all in your wallet.`;
    const error = ending === undefined ? order?.paymentError : ending?.error;
    return error && refusalText(error, lang);
  }

  return {
    subject,
    sending,
    underWay: sending ? undefined : state,
    fault: fault(),
    forgetFault: () => setEnding(null),
  };
}
