import { cityTime, orderCode, type ShopOrder } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { errorText } from '@/api/errors';
import { answerAsShop } from '@/api/shop';
import { DESIGNS } from '@/components/shared/card/designs';
import { itemLabel } from '@/components/shared/order/wording';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Picture';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/toast';
import type { Theme } from '@/styles/theme';

import { SoldOutSheet } from './SoldOutSheet';

function CourierLine({ courier }: Pick<ShopOrder, 'courier'>): ReactElement | null {
  const { t } = useLingui();
  if (!courier) return null;
  const who = `${courier.name} · ${courier.vehicle}`;
  return (
    <Text variant="small" tone={courier.here ? 'success' : 'muted'}>
      {courier.here ? t`The courier is here: ${who}` : t`Courier on the way: ${who}`}
    </Text>
  );
}

export function ShopOrderBox({ token, order }: { token: string; order: ShopOrder }): ReactElement {
  const { t } = useLingui();
  const [sellingOut, setSellingOut] = useState(false);
  const { orderId, lines, card, note } = order;
  const ready = useMutation({
    mutationFn: () => answerAsShop(token, orderId, { answer: 'ready' }),
    onError: (error) => toast.error(errorText(error)),
  });
  const time = cityTime(order.pickupAt);
  const code = `#${orderCode(orderId)}`;
  const from = card?.from;

  return (
    <Box role="group" aria-label={code}>
      <Row between wrap>
        <Text variant="strong">{t`Pick-up about ${time}`}</Text>
        <Text variant="small" tone="muted">
          {code}
        </Text>
      </Row>
      <CourierLine courier={order.courier} />
      {lines.map((line) => (
        <Row key={line.productId} gap="md">
          <Picture source={line.photo} size={48} />
          <Column grow gap="xxs">
            <Text>{itemLabel(line)}</Text>
            {Boolean(line.note) && <Text variant="label" tone="warning">{`“${line.note}”`}</Text>}
            {line.soldOut && <Badge mood="danger" label={t`Sold out`} />}
          </Column>
        </Row>
      ))}
      {card && (
        <Column center gap="xxs" style={styles.card(DESIGNS[card.design].paper)}>
          <Text variant="note" center numberOfLines={3} style={styles.words}>
            {note ?? t`A gift for you`}
          </Text>
          <Text variant="small" tone="muted" center style={styles.words}>
            {from ? t`From ${from}` : t`From someone who thinks of you`}
          </Text>
        </Column>
      )}
      {order.reprint && (
        <Banner mood="warning" title={t`The sender has changed the words. Print the card again.`} />
      )}
      {lines.every(({ soldOut }) => soldOut) ? (
        <Banner
          mood="warning"
          title={t`Errand will sort this order out`}
          message={t`Another shop's goods are already on the bike.`}
        />
      ) : (
        <Row wrap>
          {order.ready ? (
            <Badge mood="success" icon="checkmark" label={t`Marked ready`} />
          ) : (
            <Button compact label={t`Ready`} busy={ready.isPending} onPress={() => ready.mutate()} />
          )}
          {card && (
            <Button
              compact
              variant="outline"
              label={t`Print the card`}
              onPress={() => router.push(`/shop/${token}/${orderId}`)}
            />
          )}
          <Button compact variant="outline" label={t`Sold out`} onPress={() => setSellingOut(true)} />
        </Row>
      )}
      {sellingOut && <SoldOutSheet token={token} order={order} onClose={() => setSellingOut(false)} />}
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (paper: keyof Theme['colors']['card']) => ({
    padding: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.card[paper],
  }),
  words: { alignSelf: 'stretch' },
}));
