import type { ReactElement } from 'react';

import { PositionPublisher } from '@/components/courier/PositionPublisher';
import { usePush } from '@/components/live/use-push';
import { DraftQuestion } from '@/components/shared/draft/DraftQuestion';
import { OutboxRunner } from '@/components/shared/outbox/OutboxRunner';

/** What runs for a signed-in user on every screen. */
export function LiveServices(): ReactElement {
  usePush();
  return (
    <>
      <OutboxRunner />
      <DraftQuestion />
      <PositionPublisher />
    </>
  );
}
