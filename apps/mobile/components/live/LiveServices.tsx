import type { ReactElement } from 'react';

import { PositionPublisher } from '@/components/courier/PositionPublisher';
import { OutboxRunner } from '@/components/outbox/OutboxRunner';

import { usePush } from './use-push';

/** What runs for a signed-in user on every screen. */
export function LiveServices(): ReactElement {
  usePush();
  return (
    <>
      <OutboxRunner />
      <PositionPublisher />
    </>
  );
}
