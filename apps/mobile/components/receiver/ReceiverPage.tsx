import type { ReactElement, ReactNode } from 'react';

import { LanguageSwitch } from '@/components/shared/person/LanguageSwitch';
import { Screen } from '@/components/ui/Screen';

export function ReceiverPage({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen title="Errand" back={false} right={<LanguageSwitch />} footer={footer}>
      {children}
    </Screen>
  );
}
