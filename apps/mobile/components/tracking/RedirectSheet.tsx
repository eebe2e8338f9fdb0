import { formatPhone, laterStopSchema, owesCash, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { decideHandOver, useRedirectQuote } from '@/api/order-changes';
import { useProgress } from '@/components/shared/order/use-progress';
import { countdown } from '@/components/shared/order/wording';
import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { PlaceField } from '@/components/shared/places/PlaceField';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { contactSchema } from './contact-schema';

const doorSchema = contactSchema.extend({ directions: laterStopSchema.shape.directions });

function TimeLeft({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const time = countdown(useProgress(order).leftMs);
  return <Text variant="small" tone="muted">{t`${time} left to choose`}</Text>;
}

interface Props {
  order: Order;
  stop: Stop;
  onClose: () => void;
}

/** Another address for a failed hand-over. Only the price on screen is agreed to. */
export function RedirectSheet({ order, stop, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const [place, setPlace] = useState<ChosenPlace | null>(null);
  const [tried, setTried] = useState(false);
  const { data: quote, error: refusal, isFetching, refetch } = useRedirectQuote(order.id, stop.id, place);

  const { form, error } = useSchemaForm({
    schema: doorSchema,
    defaultValues: {
      directions: '',
      contactName: stop.contactName ?? '',
      contactPhone: formatPhone(stop.contactPhone ?? ''),
    },
    onSubmit: async (door) => {
      setTried(true);
      if (!place) return;
      if (!quote) return void (await refetch());
      const request = { stopId: stop.id, stop: { ...place, ...door }, agreedTotal: quote.total };
      await decideHandOver(order.id, { ...request, choice: 'redirect' }).catch((failure: unknown) => {
        void refetch();
        throw failure;
      });
    },
  });

  function pick(next: ChosenPlace): void {
    setPlace(next);
    form.setFieldValue('directions', next.directions ?? '');
    if (!next.contactPhone) return;
    form.setFieldValue('contactName', next.contactName ?? '');
    form.setFieldValue('contactPhone', formatPhone(next.contactPhone));
  }

  const extra = quote?.extra ? money(quote.extra) : t`Free`;
  const payer = owesCash(stop)
    ? t`Added to the cash at the door`
    : order.paymentMethod === 'wallet'
      ? t`From your wallet, or to pay later`
      : t`You pay it here afterwards`;

  return (
    <FormSheet
      form={form}
      error={error}
      title={t`Another address`}
      submitLabel={quote ? t`Send it there · ${extra}` : t`Send it there`}
      onClose={onClose}
    >
      <TimeLeft order={order} />
      <PlaceField label={t`New address`} value={place} onChange={pick} missing={tried && !place} />
      <FieldError message={refusal && errorText(refusal)} />
      {isFetching && !quote && <Skeleton height={80} />}
      {quote && (
        <SummaryBox
          lines={[{ label: t`The extra ride`, value: extra, detail: quote.extra > 0 ? payer : undefined }]}
          total={{ label: t`New total`, value: money(quote.total) }}
        />
      )}
      <form.AppField name="directions">
        {(field) => <field.TextField label={t`Floor, room or landmark`} />}
      </form.AppField>
      <form.AppField name="contactName">
        {(field) => <field.TextField label={t`Receiver's name`} />}
      </form.AppField>
      <form.AppField name="contactPhone">
        {(field) => <field.TextField label={t`Receiver's phone`} inputMode="tel" />}
      </form.AppField>
    </FormSheet>
  );
}
