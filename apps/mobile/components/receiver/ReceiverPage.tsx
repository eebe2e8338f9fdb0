import type { ReceiverView } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import { LanguageSwitch } from '@/components/shared/person/LanguageSwitch';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';

interface Props {
  view?: ReceiverView;
  footer?: ReactNode;
  children: ReactNode;
}

export function ReceiverPage({ view, footer, children }: Props): ReactElement {
  const { t } = useLingui();
  return (
    <Screen title="Errand" back={false} right={<LanguageSwitch />} footer={footer}>
      {view?.own && <Banner mood="neutral" title={t`This is the page that your receiver sees`} />}
      {children}
    </Screen>
  );
}
