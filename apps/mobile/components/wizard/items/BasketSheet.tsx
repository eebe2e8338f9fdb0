import { goodsTotal, LIMITS, nameIn, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { editLine, isSameShop } from '@/components/shared/draft/basket';
import { shopsOf } from '@/components/shared/draft/request';
import type { CheckedLine } from '@/components/shared/draft/use-basket-check';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';
import type { BasketLine } from '@/stores/draft';

export function Instruction({ type, line }: { type: OrderType; line: BasketLine }): ReactElement {
  const { t } = useLingui();
  const name = nameIn(useLang(), line);
  const [asked, setAsked] = useState(false);
  const { productId, note } = line;
  if (!asked && note === undefined)
    return (
      <Button
        compact
        variant="quiet"
        icon="create-outline"
        label={t`Add an instruction`}
        aria-label={t`Add an instruction for ${name}`}
        onPress={() => setAsked(true)}
        style={styles.ask}
      />
    );
  return (
    <TextField
      label={t`Instruction for the shop`}
      aria-label={t`Instruction for the shop: ${name}`}
      placeholder={t`Such as the words on a cake`}
      autoFocus={asked}
      maxLength={LIMITS.lineNoteCharacters}
      counter={{ count: note?.length ?? 0, limit: LIMITS.lineNoteCharacters }}
      value={note ?? ''}
      onChangeText={(typed) => editLine(type, productId, { note: typed })}
    />
  );
}

function Line({ type, line }: { type: OrderType; line: CheckedLine }): ReactElement {
  const { money } = useFormat();
  const name = nameIn(useLang(), line);
  const { productId, qty, most, news, blocks } = line;
  return (
    <Column gap="xxs">
      <ListRow
        left={<Picture source={line.photo} size={48} />}
        title={name}
        subtitle={money(qty * line.unitPrice)}
        right={
          <Stepper
            name={name}
            value={qty}
            max={most}
            onChange={(next) => editLine(type, productId, { qty: Math.min(next, most) })}
          />
        }
      />
      {news && <Badge label={news} mood={blocks ? 'danger' : 'warning'} />}
      {most > 0 && <Instruction type={type} line={line} />}
    </Column>
  );
}

interface Props {
  type: OrderType;
  lines: CheckedLine[];
  onClose: () => void;
  onContinue: () => void;
}

export function BasketSheet({ type, lines, onClose, onContinue }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const shops = shopsOf({ basket: lines });
  const most = LIMITS.suppliers;

  function fitToStock(): void {
    for (const { productId, qty, most } of lines) editLine(type, productId, { qty: Math.min(qty, most) });
  }

  const footer = (
    <>
      <Row between>
        <Text tone="muted">{t`Goods`}</Text>
        <Text variant="strong">{money(goodsTotal(lines))}</Text>
      </Row>
      {lines.some(({ blocks }) => blocks) ? (
        <Button label={t`Keep only what is in stock`} onPress={fitToStock} />
      ) : (
        <Button label={t`Continue`} onPress={onContinue} />
      )}
    </>
  );
  return (
    <Sheet open onClose={onClose} title={t`Your basket`} footer={footer}>
      {shops.map((shop) => (
        <Box key={shop.id ?? shop.name} role="group" aria-label={shop.name}>
          <Text variant="label">{shop.name}</Text>
          {lines
            .filter((line) => isSameShop(line.shop, shop))
            .map((line) => (
              <Line key={line.productId} type={type} line={line} />
            ))}
        </Box>
      ))}
      <Text variant="small" tone="muted">
        {t`One courier can visit up to ${most} shops, and brings everything together. Each further shop adds to the fee.`}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  ask: { alignSelf: 'flex-start', marginLeft: -theme.space.lg },
}));
