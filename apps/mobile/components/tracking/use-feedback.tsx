import { mayTip, reviewRequestSchema, tipField, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { tipCourier } from '@/api/order-changes';
import { submitReview } from '@/api/tracking';
import { CourierRow } from '@/components/shared/order/CourierRow';
import { Box } from '@/components/ui/Box';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useServerNow } from '@/stores/live';

import { courierName } from './names';
import { SentReview } from './SentReview';
import { Stars } from './Stars';
import { TipChips } from './TipChips';

const MINUTE_MS = 60_000;

const feedbackSchema = z.object({
  stars: z.int(),
  comment: reviewRequestSchema.shape.comment,
  tip: z.preprocess((typed) => typed || undefined, tipField.optional()),
});

/** A delivered order's rating and tip, sent by one button. Either can be given alone, or later. */
export function useFeedback(order: Order): { fields: ReactElement; footer?: ReactElement } {
  const { t } = useLingui();
  const { money } = useFormat();
  const { id, review } = order;
  const takesTip = mayTip(order, useServerNow(MINUTE_MS));
  const { form, error } = useSchemaForm({
    schema: feedbackSchema,
    defaultValues: { stars: 0, comment: '', tip: '' },
    onSubmit: async ({ stars, comment, tip }) => {
      if (stars > 0 && !review) await submitReview({ orderId: id, stars, comment: comment || undefined });
      if (tip && takesTip) await tipCourier(id, tip);
      haptics.success();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const rates = !review && values.stars > 0;
  const tips = takesTip && values.tip !== '';
  const [courier, amount] = [courierName(order), money(order.tip ?? 0)];

  const fields = (
    <>
      <Box>
        {order.courier && <CourierRow courier={order.courier} />}
        {review ? (
          <SentReview order={order} review={review} />
        ) : (
          <Stars value={values.stars} onChange={(stars) => form.setFieldValue('stars', stars)} />
        )}
        {rates && (
          <form.AppField name="comment">
            {(field) => <field.TextField label={t`Comment (optional)`} multiline />}
          </form.AppField>
        )}
        {Boolean(order.tip) && <Text center>{t`You tipped ${courier} ${amount}.`}</Text>}
      </Box>
      {takesTip && (
        <TipChips value={values.tip} onChange={(tip) => form.setFieldValue('tip', tip)}>
          <form.AppField name="tip">
            {(field) => <field.TextField autoFocus label={t`Tip`} suffix="₫" inputMode="numeric" />}
          </form.AppField>
        </TipChips>
      )}
    </>
  );
  if (!rates && !tips) return { fields };

  const label = rates && tips ? t`Send rating and tip` : rates ? t`Send rating` : t`Send tip`;
  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton label={label} />
    </form.AppForm>
  );
  return { fields, footer };
}
