import { collectedField, describeIssues, fault, needsApproval, receiptField, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { requestPrice } from '@/api/couriers';
import { queueStep } from '@/api/outbox';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { PhotoField } from '@/components/ui/PhotoField';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';

type ProvedStatus = 'picked_up' | 'delivered';
type Money = 'goodsActual' | 'collectedAmount';

const AMOUNT_FIELDS = { goodsActual: receiptField, collectedAmount: collectedField };

function moneyOf({ type }: Order, status: ProvedStatus): Money | undefined {
  if (type === 'purchase' && status === 'picked_up') return 'goodsActual';
  return type === 'collect' && status === 'delivered' ? 'collectedAmount' : undefined;
}

interface Props {
  job: Order;
  status: ProvedStatus;
  open: boolean;
  onClose: () => void;
}

/** Takes a step's photo, and its amount where it has one. What was entered is kept while the sheet is closed. */
export function ProofSheet({ job, status, open, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const format = useFormat();
  const money = moneyOf(job, status);
  const amountField = money ? AMOUNT_FIELDS[money] : z.string().transform(() => undefined);
  const mustAsk = (amount: number | undefined): amount is number =>
    money === 'goodsActual' && amount !== undefined && needsApproval(job, amount);

  const { form, error } = useSchemaForm({
    schema: z
      .object({ amount: amountField, photo: z.string() })
      .refine(({ amount, photo }) => photo !== '' || mustAsk(amount), {
        ...fault('photo_needed'),
        path: ['photo'],
      }),
    defaultValues: { amount: '', photo: '' },
    onSubmit: async ({ amount, photo }) => {
      if (mustAsk(amount)) await requestPrice(job.id, amount);
      else
        void queueStep(
          job.id,
          { kind: 'status', body: { status, ...(money && { [money]: amount }) } },
          photo,
        );
      haptics.success();
      onClose();
    },
  });

  const typed = amountField.safeParse(useStore(form.store, ({ values }) => values.amount)).data;
  const asking = mustAsk(typed);
  const asked = format.money(job.collectAmount ?? 0);
  const estimate = format.money(job.goodsEstimate);
  const words = {
    picked_up: { title: t`Confirm pick-up`, photo: t`Photo of what you picked up` },
    delivered: { title: t`Confirm delivery`, photo: t`Photo of the handover` },
    goodsActual: { title: t`Confirm purchase`, photo: t`Photo of the receipt` },
    collectedAmount: { title: t`Confirm collection`, photo: t`Photo of the handover` },
  }[money ?? status];

  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton label={asking ? t`Ask the customer` : words.title} />
    </form.AppForm>
  );

  return (
    <Sheet open={open} onClose={onClose} title={words.title} footer={footer}>
      {money && (
        <form.AppField name="amount">
          {(field) => (
            <>
              <field.TextField
                label={money === 'goodsActual' ? t`Cost of the goods` : t`Amount collected`}
                hint={money === 'goodsActual' ? t`The customer estimated ${estimate}.` : undefined}
                inputMode="numeric"
                suffix="₫"
              />
              {money === 'collectedAmount' && typed !== job.collectAmount && (
                <Button
                  compact
                  variant="outline"
                  label={t`The full ${asked}`}
                  onPress={() => field.handleChange(String(job.collectAmount))}
                />
              )}
            </>
          )}
        </form.AppField>
      )}
      {money === 'collectedAmount' && typed !== undefined && typed !== job.collectAmount && (
        <Banner
          mood="warning"
          title={t`This is not the amount asked for`}
          message={t`You can still confirm. The operator will look into it.`}
        />
      )}
      {asking ? (
        <Banner
          mood="warning"
          title={t`Do not buy yet`}
          message={t`This is more than you may spend. The customer must approve it first.`}
        />
      ) : (
        <form.AppField name="photo">
          {(field) => (
            <PhotoField
              required
              label={words.photo}
              value={field.state.value}
              onChange={(uri) => field.handleChange(uri ?? '')}
              error={
                describeIssues(
                  field.state.meta.errors.flatMap((issue) => issue ?? []),
                  lang,
                )[0]?.message
              }
            />
          )}
        </form.AppField>
      )}
    </Sheet>
  );
}
