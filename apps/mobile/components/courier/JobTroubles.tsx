import { isCarrying, mayRelease, releaseRequestSchema, type Order } from '@errand/core';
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

import { isTakingBack } from './use-job';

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

export function JobTroubles({ job }: { job: Order }): ReactElement {
  const { t } = useLingui();

  async function release(reason: string): Promise<void> {
    // Once the job is released, the server would refuse whatever still waits for it.
    await drainOutbox();
    await releaseJob(job.id, reason);
    toast.show(t`Job released`);
    router.dismissTo('/');
  }

  function report(reason: string): void {
    void queueStep(job.id, { kind: 'problem', body: { reason } });
    toast.show(t`Your report goes to the operator`);
  }

  return (
    <Box rows>
      {mayRelease(job) && (
        <Trouble
          icon="arrow-undo-outline"
          title={t`Release this job`}
          message={t`It goes to another courier, and you will not see it again.`}
          confirmLabel={t`Release job`}
          usualReasons={[t`Vehicle trouble`, t`The place is closed`, t`Too big to carry`]}
          onSubmit={release}
        />
      )}
      {isCarrying(job.status) && !isTakingBack(job) && (
        <Trouble
          icon="close-circle-outline"
          title={t`Can't deliver`}
          message={t`The customer and the operator are told, and you take the goods back.`}
          confirmLabel={t`Take the goods back`}
          usualReasons={[t`Nobody answers`, t`Wrong address`, t`The receiver refused it`]}
          onSubmit={(reason) =>
            void queueStep(job.id, { kind: 'problem', body: { reason, cantDeliver: true } })
          }
        />
      )}
      <Trouble
        icon="flag-outline"
        title={t`Report a problem`}
        message={t`An operator will look at this job. It stays yours meanwhile.`}
        confirmLabel={t`Send report`}
        usualReasons={[t`Damaged goods`, t`Items are missing`, t`Accident`]}
        onSubmit={report}
      />
    </Box>
  );
}
