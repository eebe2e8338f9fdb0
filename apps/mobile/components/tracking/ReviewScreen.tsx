import { reviewRequestSchema, type Order, type Review } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { submitReview } from '@/api/tracking';
import { orderTitle } from '@/components/shared/order/wording';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { haptics } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { SERVICE_LOOKS } from '@/lib/services';
import { shareText } from '@/lib/share';

import { OwnOrder } from './OwnOrder';
import { reviewText } from './review-text';
import { Stars } from './Stars';

export function ReviewScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <OwnOrder title={t`Your review`}>
      {(order) => {
        if (order.review) return <SentReview order={order} review={order.review} />;
        if (order.status === 'delivered') return <ReviewForm order={order} />;
        return (
          <Screen title={t`Your review`}>
            <EmptyState
              art="star"
              title={t`Only a delivered order can be reviewed`}
              action={{ label: t`See the order`, onPress: () => router.replace(`/order/${order.id}`) }}
            />
          </Screen>
        );
      }}
    </OwnOrder>
  );
}

function ReviewForm({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const courier = order.courier?.name ?? '';
  const { form, error } = useSchemaForm({
    schema: reviewRequestSchema,
    defaultValues: { orderId: order.id, stars: 0, comment: '' },
    onSubmit: async (review) => {
      await submitReview({ ...review, comment: review.comment || undefined });
      haptics.success();
    },
  });

  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton label={t`Submit review`} />
    </form.AppForm>
  );

  return (
    <Screen title={t`Your review`} footer={footer}>
      <Column center>
        <Emoji name={SERVICE_LOOKS[order.type].art} size={88} />
        <Heading center>{t`How did ${courier} do?`}</Heading>
        <Text tone="muted" center>
          {orderTitle(order)}
        </Text>
      </Column>
      <form.AppField name="stars">
        {(field) => (
          <Column center>
            <Stars value={field.state.value} onChange={field.handleChange} />
            <FieldError message={field.state.meta.isValid ? undefined : t`Choose from 1 to 5 stars.`} />
          </Column>
        )}
      </form.AppField>
      <form.AppField name="comment">
        {(field) => <field.TextField label={t`Comment (optional)`} multiline />}
      </form.AppField>
    </Screen>
  );
}

function SentReview({ order, review }: { order: Order; review: Review }): ReactElement {
  const { t } = useLingui();
  const text = reviewText(order, review);
  const footer = (
    <>
      <Button icon="share-outline" label={t`Share`} onPress={() => void shareText(text)} />
      <Button variant="outline" label={t`Done`} onPress={goBack} />
    </>
  );
  return (
    <Screen title={t`Your review`} footer={footer}>
      <Column center>
        <Emoji name="party" size={88} />
        <Heading center>{t`Thank you for your review`}</Heading>
      </Column>
      <Stars value={review.stars} />
      <Box>
        <Text>{text}</Text>
      </Box>
      <Text
        variant="small"
        tone="muted"
      >{t`Share sends only these words: no receiver, address, note or link.`}</Text>
    </Screen>
  );
}
