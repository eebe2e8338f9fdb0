import { nameIn, type Product } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { mostOf } from '@/components/shared/draft/basket';
import { startOrder } from '@/components/shared/draft/entry';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';

export function OrderBar({ product, occasion }: { product: Product; occasion?: string }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const name = nameIn(useLang(), product);
  const [wanted, setWanted] = useState(1);
  const most = mostOf(product);
  const qty = Math.min(wanted, most);
  if (most === 0) return <Button disabled label={t`Sold out`} onPress={() => undefined} />;

  return (
    <>
      <Row between>
        <Text variant="strong">{money(product.price * qty)}</Text>
        <Column style={styles.stepper}>
          <Stepper name={name} value={qty} min={1} max={most} onChange={setWanted} />
        </Column>
      </Row>
      <Row>
        {product.giftable && (
          <Button
            compact
            variant="outline"
            icon="gift-outline"
            label={t`Gift this`}
            onPress={() => startOrder({ type: 'gift', product, qty, occasion })}
            style={styles.action}
          />
        )}
        <Button
          compact
          label={t`Add to order`}
          onPress={() => startOrder({ type: 'shop', product, qty })}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  stepper: { width: 3 * theme.size.touch },
  action: { flex: 1, minHeight: theme.size.control },
}));
