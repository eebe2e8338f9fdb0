import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { errorText } from '@/api/errors';
import { usePriceDecision } from '@/api/tracking';
import { countdown } from '@/components/shared/order/wording';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useServerNow } from '@/stores/live';

interface Props {
  order: Order;
  request: NonNullable<Order['priceRequest']>;
}

export function PriceRequest({ order, request }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const decision = usePriceDecision(order.id);
  const leftMs = Date.parse(request.mayEndAt) - useServerNow();
  const [amount, estimate, total] = [request.amount, order.goodsEstimate, request.amount + order.fee].map(
    money,
  );
  const time = countdown(leftMs);
  const declined = request.status === 'declined';

  function answer(approve: boolean): Pick<Parameters<typeof Button>[0], 'onPress' | 'busy' | 'disabled'> {
    return {
      onPress: () => decision.mutate({ amount: request.amount, approve }),
      busy: decision.isPending && decision.variables.approve === approve,
      disabled: decision.isPending,
    };
  }

  return (
    <Column style={styles.card}>
      <Heading variant="strong">{declined ? t`You declined ${amount}` : t`The shop asks ${amount}`}</Heading>
      <Text variant="small">{t`You estimated ${estimate}. With the fee, your total would be ${total}.`}</Text>
      <Row>
        {!declined && (
          <Button compact variant="outline" label={t`Decline`} style={styles.answer} {...answer(false)} />
        )}
        <Button
          compact
          label={declined ? t`Approve after all` : t`Approve`}
          style={styles.answer}
          {...answer(true)}
        />
      </Row>
      <FieldError message={decision.error && errorText(decision.error)} />
      <Text variant="small" tone="muted">
        {leftMs > 0
          ? t`Unless you approve, the courier may end the order in ${time}, with a full refund.`
          : t`Unless you approve, the courier may now end the order, with a full refund.`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    padding: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.warningSoft,
  },
  answer: { flex: 1 },
}));
