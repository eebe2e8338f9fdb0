import { nameIn, ORDER_TYPES, SERVICES, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { startOrder } from '@/components/shared/draft/entry';
import { useBasketCheck } from '@/components/shared/draft/use-basket-check';
import { Banner } from '@/components/ui/Banner';
import { useLang } from '@/lib/i18n';
import { useDraft } from '@/stores/draft';

function BasketNotice({ type }: { type: OrderType }): ReactElement | null {
  const { t } = useLingui();
  const lang = useLang();
  const changed = useBasketCheck(type).filter(({ news }) => news);
  const setAside = useDraft(type, (draft) => draft.withPackage);
  if (changed.length === 0 || setAside) return null;
  return (
    <Banner
      mood="warning"
      title={t`Your basket has changed`}
      message={changed.map((line) => `${nameIn(lang, line)}: ${line.news}`).join('\n')}
      action={{ label: t`Check the basket`, onPress: () => startOrder({ type }) }}
    />
  );
}

export function BasketNotices(): ReactElement[] {
  return ORDER_TYPES.filter((type) => SERVICES[type].cargo === 'products').map((type) => (
    <BasketNotice key={type} type={type} />
  ));
}
