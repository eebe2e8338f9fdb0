import { receiverTitle, type ReceiverView } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useLang } from '@/lib/i18n';

import { Headline } from './Headline';

export function GiftOffer({ view }: { view: ReceiverView }): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const sender = view.askedBy;
  return (
    <Headline
      quiet
      art="gift"
      title={sender ? t`${sender} has a gift for you` : receiverTitle(view, lang)}
      outlook={t`Say where and when to bring it. There is nothing to pay, and the sender will not see your address or number.`}
    />
  );
}
