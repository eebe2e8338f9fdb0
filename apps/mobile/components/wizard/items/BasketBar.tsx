import { goodsTotal, LIMITS, nameIn, type OrderType } from '@errand/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { setQuantity } from '@/components/shared/draft/basket';
import { openStep } from '@/components/shared/draft/steps';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';
import { useDraft } from '@/stores/draft';

export function BasketBar({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { money } = useFormat();
  const basket = useDraft(type, (draft) => draft.basket);
  const supplier = useDraft(type, (draft) => draft.basket[0]?.shop.name);
  const [open, setOpen] = useState(false);
  const [first] = basket;
  const count = basket.reduce((sum, line) => sum + line.qty, 0);

  return (
    <Row gap="lg">
      {first ? (
        <Tappable aria-haspopup="dialog" onPress={() => setOpen(true)} style={styles.summary}>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {count === 1 ? nameIn(lang, first) : plural(count, { one: '# item', other: '# items' })}
          </Text>
          <Row gap="xs">
            <Text variant="strong">{money(goodsTotal(basket))}</Text>
            <Icon name="chevron-up" size={16} tone="muted" />
          </Row>
        </Tappable>
      ) : (
        <Column grow>
          <Text variant="small" tone="muted">{t`Add something to go on`}</Text>
        </Column>
      )}
      <Column grow>
        <Button label={t`Continue`} disabled={!first} onPress={() => openStep('stops')} />
      </Column>
      <Sheet open={open && first !== undefined} onClose={() => setOpen(false)} title={supplier ?? ''}>
        <Column gap="xxs">
          {basket.map((line) => (
            <ListRow
              key={line.productId}
              left={<Picture source={line.photo} size={48} />}
              title={nameIn(lang, line)}
              subtitle={money(line.qty * line.unitPrice)}
              right={
                <Stepper
                  name={nameIn(lang, line)}
                  value={line.qty}
                  max={LIMITS.quantity}
                  onChange={(qty) => {
                    if (count === 1 && qty === 0) setOpen(false);
                    setQuantity(type, line.productId, qty);
                  }}
                />
              }
            />
          ))}
        </Column>
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { flex: 1, minHeight: theme.size.touch, justifyContent: 'center' },
}));
