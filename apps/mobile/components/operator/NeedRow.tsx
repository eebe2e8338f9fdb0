import type { Need } from '@errand/core';
import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { shortCode } from '@/components/shared/order/wording';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/lib/format';

import { flagWords } from './orders/flag-wording';

function lookOf({ kind, id }: Need): {
  title: string;
  message: string;
  icon: IconName;
  href: Href;
  code?: string;
} {
  const order = { href: `/operator/orders/${id}`, code: shortCode(id) } as const;
  switch (kind) {
    case 'transfer_expected':
      return {
        title: t`A transfer is expected`,
        message: t`Confirm it once your bank shows it.`,
        icon: 'swap-horizontal-outline',
        href: '/operator/transfers',
      };
    case 'transfer_unmatched':
      return {
        title: t`Money arrived with no owner`,
        message: t`Match it to someone, or send it back.`,
        icon: 'help-circle-outline',
        href: '/operator/transfers?show=unmatched',
      };
    case 'withdrawal':
      return {
        title: t`A withdrawal is waiting`,
        message: t`Send the money, or refuse it.`,
        icon: 'wallet-outline',
        href: '/operator/withdrawals',
      };
    case 'collected':
      return {
        title: t`Collected cash is held`,
        message: t`Return it to the customer.`,
        icon: 'cash-outline',
        ...order,
      };
    case 'goods_out':
      return {
        title: t`Goods are still to come back`,
        message: t`Call the courier if it takes long.`,
        icon: 'arrow-undo-outline',
        ...order,
      };
    case 'applicant':
      return {
        title: t`A courier has applied`,
        message: t`Grant the role, or decline.`,
        icon: 'motorbike',
        href: `/operator/people/${id}`,
      };
    case 'deleted_account':
      return {
        title: t`A deleted account holds money`,
        message: t`Pay it out if its owner asks, or adjust it.`,
        icon: 'person-outline',
        href: `/operator/people/${id}`,
      };
    default:
      return { ...flagWords(kind), icon: 'flag-outline', ...order };
  }
}

export function NeedRow({ need }: { need: Need }): ReactElement {
  useLingui();
  const { money } = useFormat();
  const { title, message, icon, href, code } = lookOf(need);
  const about = [need.name.slice(0, 60), code, need.amount !== undefined && money(Math.abs(need.amount))];
  return (
    <ListRow
      strong
      icon={icon}
      title={title}
      subtitle={`${about.filter(Boolean).join(' · ')}\n${message}`}
      onPress={() => router.push(href)}
    />
  );
}
