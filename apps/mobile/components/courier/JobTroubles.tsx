import { mayRelease, releaseRequestSchema, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { releaseJob } from '@/api/couriers';
import { queueStep } from '@/api/outbox';
import { drainOutbox } from '@/api/outbox-sender';
import { Box } from '@/components/ui/Box';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/toast';

interface TroubleProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** One tap each, for a courier with one hand free. */
  usualReasons: string[];
  onSubmit: (reason: string) => unknown;
}

function Trouble({ icon, title, message, confirmLabel, usualReasons, onSubmit }: TroubleProps): ReactElement {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const { form, error } = useSchemaForm({
    schema: releaseRequestSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await onSubmit(reason);
      setOpen(false);
      form.reset();
    },
  });
  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton label={confirmLabel} />
    </form.AppForm>
  );

  return (
    <>
      <ListRow icon={icon} title={title} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title} footer={footer}>
        <Text tone="muted">{message}</Text>
        <form.AppField name="reason">
          {(field) => (
            <>
              <Row wrap>
                {usualReasons.map((reason) => (
                  <Chip
                    key={reason}
                    label={reason}
                    selected={reason === field.state.value}
                    onPress={() => field.handleChange(reason)}
                  />
                ))}
              </Row>
              <field.TextField multiline label={t`Reason`} />
            </>
          )}
        </form.AppField>
      </Sheet>
    </>
  );
}

export function CantDeliver({ stop }: { stop: Stop }): ReactElement {
  const { t } = useLingui();
  return (
    <Box rows>
      <Trouble
        icon="close-circle-outline"
        title={t`Can't deliver`}
        message={t`The customer has 10 minutes to choose what follows. Ride on to any other drop-offs meanwhile.`}
        confirmLabel={t`Tell the customer`}
        usualReasons={[t`Nobody answers`, t`Wrong address`, t`The receiver refused it`]}
        onSubmit={(reason) =>
          void queueStep(stop.orderId, {
            kind: 'problem',
            body: { reason, cantDeliver: true, stopId: stop.id },
          })
        }
      />
    </Box>
  );
}

interface Props {
  id: string;
  /** The job, while the courier has a stop of it to work at. */
  held?: Order;
  /** Given when a purchase ended, or was lost, before its receipt was in. */
  onFileReceipt?: () => void;
}

export function JobTroubles({ id, held, onFileReceipt }: Props): ReactElement {
  const { t } = useLingui();

  async function release(reason: string): Promise<void> {
    // Once the job is released, the server would refuse whatever still waits for it.
    await drainOutbox();
    await releaseJob(id, reason);
    toast.show(t`Job released`);
    router.dismissTo('/');
  }

  function report(reason: string): void {
    void queueStep(id, { kind: 'problem', body: { reason } });
    toast.show(t`Your report goes to the operator`);
  }

  return (
    <Box rows>
      {onFileReceipt && (
        <ListRow
          icon="receipt-outline"
          title={t`File a receipt`}
          subtitle={t`If you had already paid for the goods`}
          onPress={onFileReceipt}
        />
      )}
      {held && mayRelease(held) && (
        <Trouble
          icon="arrow-undo-outline"
          title={t`Release this job`}
          message={t`It goes to another courier, and you will not see it again.`}
          confirmLabel={t`Release job`}
          usualReasons={[t`Vehicle trouble`, t`The place is closed`, t`Too big to carry`]}
          onSubmit={release}
        />
      )}
      <Trouble
        icon="flag-outline"
        title={t`Report a problem`}
        message={
          held
            ? t`An operator will look at this job. It stays yours meanwhile.`
            : t`An operator will look at this job.`
        }
        confirmLabel={t`Send report`}
        usualReasons={[t`Damaged goods`, t`Items are missing`, t`Accident`]}
        onSubmit={report}
      />
    </Box>
  );
}
