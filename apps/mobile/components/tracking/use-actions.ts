import {
  customerMayCancel,
  hasEnded,
  isOnTheRoad,
  mayAskForAnother,
  situationOf,
  type Order,
  type Situation,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { useConfig } from '@/api/config';
import { orderAgain } from '@/components/shared/draft/entry';
import { messagesPath } from '@/components/shared/messages/message-text';
import type { IconName } from '@/components/ui/Icon';
import { call } from '@/lib/call';
import { useFormat } from '@/lib/format';

import { sharedStops } from './links';
import { courierName, isForAnother } from './names';

export type OrderSheetName =
  'pay' | 'link' | 'revoke' | 'problem' | 'cancel' | 'reassign' | 'time' | 'contact' | 'note';

export interface Action {
  label: string;
  icon: IconName;
  onPress: () => void;
  danger?: boolean;
}

export interface Actions {
  main?: Action;
  others: Action[];
  /** The main button opens the conversation, so the page needs no other way there. */
  leadsToMessages: boolean;
}

type Name = 'pay' | 'reassign' | 'call' | 'hotline' | 'message' | 'invite' | 'time' | 'again';

/** The first of these that the order offers is its main button. Some situations bring a button of their own. */
const MAIN: Record<Situation, Name[]> = {
  unpaid: ['pay'],
  paying: [],
  awaiting_address: ['invite'],
  scheduled: ['time'],
  searching: ['invite'],
  fetching: ['invite', 'message'],
  price_asked: [],
  on_its_way: ['pay', 'invite', 'message'],
  held: [],
  with_operator: ['hotline', 'message'],
  returning: ['message'],
  silent: ['reassign', 'call'],
  delivered: ['pay', 'again'],
  returned: ['pay', 'again'],
  no_courier: ['again'],
  cancelled: ['pay', 'again'],
};

export function useActions(order: Order, open: (sheet: OrderSheetName) => void): Actions {
  const { t } = useLingui();
  const { id, status, pendingPayment, amountDue, gift } = order;
  const situation = situationOf(order);
  const amount = useFormat().money(amountDue || order.total);
  const hotline = useConfig().data?.hotline;
  const [name, phone] = [courierName(order), order.courier?.phone];
  const draft = status === 'draft';
  const shared = sharedStops(order);
  const forOthers = shared.some((stop) => isForAnother(order, stop));

  function when(
    offered: unknown,
    icon: IconName,
    label: string,
    does: OrderSheetName | (() => void),
  ): Action | undefined {
    return offered ? { icon, label, onPress: typeof does === 'string' ? () => open(does) : does } : undefined;
  }

  const receivers = shared.length > 1 ? t`Send the receivers their links` : t`Send the receiver a link`;
  const link = when(
    shared.length,
    'share-outline',
    forOthers ? receivers : t`Share the tracking link`,
    'link',
  );
  // A link would give a surprise away, a receiver who chose the address has hers, and a message matters more.
  const invites = gift?.askAddress
    ? situation === 'awaiting_address'
    : forOthers && !gift?.surprise && !order.unread;
  const named: Record<Name, Action | undefined> = {
    pay: when((draft || amountDue > 0) && !pendingPayment, 'wallet-outline', t`Pay ${amount}`, 'pay'),
    reassign: when(mayAskForAnother(order), 'swap-horizontal-outline', t`Find another courier`, 'reassign'),
    call: when(phone, 'call-outline', t`Call ${name}`, () => call(phone ?? '')),
    hotline: when(hotline, 'headset-outline', t`Call Errand`, () => call(hotline ?? '')),
    message: when(isOnTheRoad(status), 'chatbubble-outline', messageLabel(), () =>
      router.push(messagesPath(id)),
    ),
    invite: invites ? link : undefined,
    time: when(!gift?.askAddress, 'time-outline', t`Change the time`, 'time'),
    again: when(
      hasEnded(status),
      'repeat-outline',
      situation === 'no_courier' ? t`Try again` : t`Order again`,
      () => orderAgain(order),
    ),
  };

  function messageLabel(): string {
    const [label, unread] = [t`Message ${name}`, order.unread ?? 0];
    return unread > 0 ? t`${label} · ${unread} new` : label;
  }

  const main = MAIN[situation].map((key) => named[key]).find(Boolean);
  const cancel = when(
    customerMayCancel(status),
    'close-circle-outline',
    draft ? t`Discard draft` : t`Cancel order`,
    'cancel',
  );
  const others = [
    named.pay,
    named.reassign,
    link,
    when(
      !link && order.stops.some(({ linkUrl }) => linkUrl) && !draft,
      'unlink-outline',
      t`Revoke the link`,
      'revoke',
    ),
    named.again,
    when(order.courier && !isOnTheRoad(status), 'chatbubbles-outline', t`Messages`, () =>
      router.push(messagesPath(id)),
    ),
    when(true, 'flag-outline', t`Report a problem`, 'problem'),
    named.hotline,
    cancel && { ...cancel, danger: true },
  ].filter((action) => action !== undefined);
  return {
    main,
    others: others.filter((action) => action !== main),
    leadsToMessages: main !== undefined && main === named.message,
  };
}
