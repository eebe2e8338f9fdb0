import {
  collectedField,
  describeIssues,
  fault,
  isLoading,
  needsApproval,
  receiptField,
  type Order,
  type Stop,
} from '@errand/core';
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
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';
import type { Step } from '@/stores/outbox';

import { positionNow } from './position-pace';
import { finishingWords, stopName } from './wording';

type Money = 'goodsActual' | 'collectedAmount';

const AMOUNT_FIELDS = { goodsActual: receiptField, collectedAmount: collectedField };

function moneyAt(stop: Stop | undefined): Money | undefined {
  if (!stop || stop.tasks.includes('buy')) return 'goodsActual';
  return stop.tasks.includes('collect') ? 'collectedAmount' : undefined;
}

function stepFor(stop: Stop | undefined, amount: number | undefined, late: boolean): Step {
  const money = moneyAt(stop);
  if (!stop || (late && money === 'goodsActual')) return { kind: 'claims', body: { amount: amount ?? 0 } };
  const status = isLoading(stop) ? 'picked_up' : 'delivered';
  return {
    kind: 'status',
    body: { status, stopId: stop.id, position: positionNow(), ...(money && { [money]: amount }) },
  };
}

interface Props {
  orderId: string;
  /** Left out once the job has ended or is another's. What is entered then goes to the operator as a claim. */
  job: Order | undefined;
  /** Left out for a receipt that is filed afterwards. */
  stop: Stop | undefined;
  open: boolean;
  onClose: () => void;
  onDone: () => void;
}

/** Takes a stop's photo, and its amount where it has one. What was entered is kept while the sheet is closed. */
export function ProofSheet({ orderId, job, stop, open, onClose, onDone }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const format = useFormat();
  const money = moneyAt(stop);
  const amountField = money ? AMOUNT_FIELDS[money] : z.string().transform(() => undefined);
  const mustAsk = (amount: number | undefined): amount is number =>
    money === 'goodsActual' && amount !== undefined && job !== undefined && needsApproval(job, amount);

  const { form, error } = useSchemaForm({
    schema: z
      .object({ amount: amountField, photo: z.string() })
      .refine(({ amount, photo }) => photo !== '' || mustAsk(amount), {
        ...fault('photo_needed'),
        path: ['photo'],
      }),
    defaultValues: { amount: '', photo: '' },
    onSubmit: async ({ amount, photo }) => {
      if (mustAsk(amount)) {
        await requestPrice(orderId, amount);
        onClose();
      } else {
        void queueStep(orderId, stepFor(stop, amount, !job), photo);
        onDone();
      }
      haptics.success();
    },
  });

  const typed = amountField.safeParse(useStore(form.store, ({ values }) => values.amount)).data;
  const asking = mustAsk(typed);
  const asked = format.money(stop?.collectAmount ?? 0);
  const estimate = format.money(job?.goodsEstimate ?? 0);
  const differs = money === 'collectedAmount' && typed !== stop?.collectAmount;
  const words = stop ? finishingWords(stop) : { confirm: t`File a receipt`, photo: t`Photo of the receipt` };
  const submitLabel = job ? words.confirm : t`Send as a claim`;

  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton label={asking ? t`Ask the customer` : submitLabel} />
    </form.AppForm>
  );

  return (
    <Sheet open={open} onClose={onClose} title={words.confirm} footer={footer}>
      {!job && (
        <Banner
          mood="warning"
          title={t`You no longer have this job`}
          message={t`What you had already done still counts. Send it, and an operator will settle it with you.`}
        />
      )}
      {stop?.kind === 'dropoff' && <Text variant="strong">{stopName(stop)}</Text>}
      {money && (
        <form.AppField name="amount">
          {(field) => (
            <>
              <field.TextField
                label={money === 'goodsActual' ? t`Cost of the goods` : t`Amount collected`}
                hint={money === 'goodsActual' && job ? t`The customer estimated ${estimate}.` : undefined}
                inputMode="numeric"
                suffix="₫"
              />
              {differs && (
                <Button
                  compact
                  variant="outline"
                  label={t`The full ${asked}`}
                  onPress={() => field.handleChange(String(stop?.collectAmount))}
                />
              )}
            </>
          )}
        </form.AppField>
      )}
      {differs && typed !== undefined && (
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
