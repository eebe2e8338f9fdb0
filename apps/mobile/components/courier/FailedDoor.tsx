import type { Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/lib/format';

import { stopName } from './wording';

interface Props {
  stop: Stop;
  /** The failure is only on this device, so the customer's time to choose has not begun. */
  unsent: boolean;
  /** Left out where the main button offers it. */
  onAppear?: () => void;
}

/** What follows a failed hand-over. */
export function FailedDoor({ stop, unsent, onAppear }: Props): ReactElement {
  const { t } = useLingui();
  const name = stopName(stop);
  // Not a countdown: a screen reader would read the banner out again every second.
  const until = useFormat().time(stop.failure?.decideBy ?? 0);
  const choice = stop.failure?.choice;
  const waiting = unsent
    ? t`The customer is asked as soon as this is sent.`
    : t`The customer has until ${until} to choose a second try, another address or the way back.`;
  const decided =
    choice === 'operator'
      ? t`Keep the goods and the receipt. An operator will tell you what to do with them.`
      : t`There will be no other try.`;
  return (
    <Banner
      mood="warning"
      icon={choice === 'return' ? 'arrow-undo-outline' : 'hourglass-outline'}
      title={t`Not handed over: ${name}`}
      message={choice ? decided : waiting}
      action={onAppear && { label: t`${name} is here after all`, onPress: onAppear }}
    />
  );
}
