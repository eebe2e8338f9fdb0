import { goodsTotal, nameIn, type OrderType } from '@errand/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { editLine } from '@/components/shared/draft/basket';
import { shopsOf } from '@/components/shared/draft/request';
import { openStep } from '@/components/shared/draft/steps';
import { useBasketCheck } from '@/components/shared/draft/use-basket-check';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';

import { BasketSheet } from './BasketSheet';

export function BasketBar({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { money } = useFormat();
  const lines = useBasketCheck(type);
  const [open, setOpen] = useState(false);
  const [first] = lines;
  if (open && !first) setOpen(false);

  const count = lines.reduce((sum, line) => sum + line.qty, 0);
  const shops = shopsOf({ basket: lines }).length;
  const hasNews = lines.some(({ news }) => news);
  const contents = [
    first && (count === 1 ? nameIn(lang, first) : plural(count, { one: '# item', other: '# items' })),
    shops > 1 && t`${shops} shops`,
  ];

  function goOnFromSheet(): void {
    for (const { productId } of lines) editLine(type, productId, { chosenAtPrice: undefined });
    setOpen(false);
    openStep('stops');
  }

  return (
    <Row gap="lg">
      {first ? (
        <Tappable aria-haspopup="dialog" onPress={() => setOpen(true)} style={styles.summary}>
          <Text variant="small" tone={hasNews ? 'warning' : 'muted'} numberOfLines={1}>
            {hasNews ? t`Your basket has changed` : contents.filter(Boolean).join(' · ')}
          </Text>
          <Row gap="xs">
            <Text variant="strong">{money(goodsTotal(lines))}</Text>
            <Icon name="chevron-up" size={16} tone="muted" />
          </Row>
        </Tappable>
      ) : (
        <Column grow>
          <Text variant="small" tone="muted">{t`Add something to go on`}</Text>
        </Column>
      )}
      <Column grow>
        <Button
          label={t`Continue`}
          disabled={!first}
          onPress={() => (hasNews ? setOpen(true) : openStep('stops'))}
        />
      </Column>
      {open && (
        <BasketSheet type={type} lines={lines} onClose={() => setOpen(false)} onContinue={goOnFromSheet} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { flex: 1, minHeight: theme.size.touch, justifyContent: 'center' },
}));
