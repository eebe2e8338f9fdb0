import type { Order, Review } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { shareText } from '@/lib/share';

import { reviewText } from './review-text';
import { Stars } from './Stars';

export function SentReview({ order, review }: { order: Order; review: Review }): ReactElement {
  const { t } = useLingui();
  return (
    <Column center>
      <Stars value={review.stars} />
      {review.comment !== undefined && <Text center>{review.comment}</Text>}
      <Text variant="small" tone="muted" center>
        {t`Thank you for your review. Sharing it gives away no receiver, address, note or link.`}
      </Text>
      <Button
        compact
        variant="outline"
        icon="share-outline"
        label={t`Share`}
        onPress={() => void shareText(reviewText(order, review))}
      />
    </Column>
  );
}
