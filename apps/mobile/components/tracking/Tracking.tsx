import { hasEnded, mayAskForAnother, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { askForAnotherCourier } from '@/api/order-changes';
import { revokeLinks } from '@/api/tracking';
import { PaySheet } from '@/components/shared/payment/PaySheet';
import { ActionSheet } from '@/components/ui/ActionSheet';

import { CancelSheet } from './CancelSheet';
import { ContactSheet, NoteSheet, TimeSheet } from './EditSheets';
import { EndedPage } from './EndedPage';
import { sharedStops } from './links';
import { LinkSheet } from './LinkSheet';
import { courierName } from './names';
import { PlannedPage } from './PlannedPage';
import { ProblemSheet } from './ProblemSheet';
import { RidePage } from './RidePage';
import { useActions, type OrderSheetName } from './use-actions';

export function Tracking({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const [sheet, setSheet] = useState<OrderSheetName>();
  const close = (): void => setSheet(undefined);
  const actions = useActions(order, setSheet);
  const Page = hasEnded(order.status) ? EndedPage : order.status === 'scheduled' ? PlannedPage : RidePage;
  const courier = courierName(order);
  // The order may move on while a sheet is open.
  if (sheet === 'link' && sharedStops(order).length === 0) close();
  if (sheet === 'reassign' && !mayAskForAnother(order)) close();

  return (
    <>
      <Page order={order} actions={actions} onOpen={setSheet} />
      <PaySheet order={order} open={sheet === 'pay'} onClose={close} />
      <ProblemSheet orderId={order.id} open={sheet === 'problem'} onClose={close} />
      {sheet === 'link' && <LinkSheet order={order} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet order={order} onClose={close} />}
      {sheet === 'time' && <TimeSheet order={order} onClose={close} />}
      {sheet === 'contact' && <ContactSheet order={order} onClose={close} />}
      {sheet === 'note' && <NoteSheet order={order} onClose={close} />}
      {sheet === 'reassign' && (
        <ActionSheet
          title={t`Find another courier?`}
          message={t`The job is taken from ${courier}, and the search starts again. It costs you nothing.`}
          confirmLabel={t`Yes, find another`}
          cancelLabel={t`Keep waiting`}
          action={() => askForAnotherCourier(order.id)}
          onDone={close}
          onClose={close}
        />
      )}
      {sheet === 'revoke' && (
        <ActionSheet
          danger
          title={t`Revoke the link?`}
          message={t`Nobody who has a link to this order will be able to open it.`}
          confirmLabel={t`Yes, revoke it`}
          action={() => revokeLinks(order.id)}
          onDone={close}
          onClose={close}
        />
      )}
    </>
  );
}
