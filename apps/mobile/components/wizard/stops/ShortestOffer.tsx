import type { OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useQuote } from '@/api/quotes';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { setDropoffs, useDraft } from '@/stores/draft';
import { moods } from '@/styles/tones';

import type { Price } from '../use-price';

/** A smaller gain is not worth the customer's own order. */
const WORTH_SAYING_M = 300;

/** The drop-offs keep the customer's order unless she takes this offer. */
export function ShortestOffer({
  type,
  price: { request, quote },
}: {
  type: OrderType;
  price: Price;
}): ReactElement | null {
  const { t } = useLingui();
  const format = useFormat();
  const dropoffs = useDraft(type, (draft) => draft.dropoffs);
  const shortest = useQuote(
    request && dropoffs.length > 1 ? { ...request, deliverAt: undefined, shortest: true } : undefined,
  ).data;
  if (!request || !quote || quote.upTo || !shortest?.stopOrder) return null;
  const [savedM, saved] = [quote.distanceM - shortest.distanceM, quote.total - shortest.total];
  if (saved <= 0 && savedM < WORTH_SAYING_M) return null;

  const before = request.stops.length - dropoffs.length;
  const reordered = shortest.stopOrder.flatMap((index) => dropoffs[index - before] ?? []);
  const [first] = reordered;
  const name = first === dropoffs[0] ? undefined : first?.contactName.trim();
  const [amount, distance] = [format.money(saved), format.distance(savedM)];
  return (
    <Row role="status" style={styles.offer}>
      <Column grow gap="xxs">
        <Text variant="label" tone="success">
          {saved > 0 ? t`Save ${amount}` : t`A shorter ride`}
        </Text>
        <Text variant="small">
          {name
            ? t`Going to ${name} first is ${distance} shorter.`
            : t`Another order of the drop-offs is ${distance} shorter.`}
        </Text>
      </Column>
      <Button compact variant="outline" label={t`Reorder`} onPress={() => setDropoffs(type, reordered)} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  offer: {
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors[moods.success.ground],
  },
}));
