import { LIMITS, nameIn, SERVICES, type OrderType, type Product } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  dropOffer,
  editLine,
  isSameShop,
  mostOf,
  putInBasket,
  quantityIn,
  removeShop,
  suggestDesign,
  useOffer,
} from '@/components/shared/draft/basket';
import { shopsOf } from '@/components/shared/draft/request';
import { productFacts } from '@/components/shared/product/product-facts';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';
import { useNow } from '@/lib/use-now';
import { useDraft } from '@/stores/draft';

import { Instruction } from './BasketSheet';

interface Props {
  type: OrderType;
  product: Product;
  /** The one that is being browsed. */
  occasion?: string;
}

export function AddToBasket({ type, product, occasion }: Props): ReactElement {
  const { t } = useLingui();
  const name = nameIn(useLang(), product);
  const qty = useDraft(type, (draft) => quantityIn(draft, product.id));
  const full = useDraft(type, (draft) => draft.basket.length >= LIMITS.orderLines);

  function add(): void {
    haptics.tap();
    if (putInBasket(type, product, 1) && SERVICES[type].hasCard)
      suggestDesign(occasion ? [occasion] : product.tags);
  }

  return qty > 0 ? (
    <Stepper
      name={name}
      value={qty}
      max={mostOf(product)}
      onChange={(next) => editLine(type, product.id, { qty: next })}
    />
  ) : (
    <Button
      compact
      variant="outline"
      label={t`Add`}
      aria-label={t`Add ${name}`}
      disabled={full || product.available < 1}
      onPress={add}
    />
  );
}

export function MakeRoomSheet({ type }: { type: OrderType }): ReactElement | null {
  const { t } = useLingui();
  const lang = useLang();
  const offer = useOffer((state) => state.offer);
  const basket = useDraft(type, (draft) => draft.basket);
  // A sheet would show through even from a step that is hidden.
  if (!useIsFocused() || !offer) return null;

  const name = nameIn(lang, offer.product);
  const most = LIMITS.suppliers;
  return (
    <Sheet
      open
      title={t`One order visits up to ${most} shops`}
      onClose={dropOffer}
      footer={<Button variant="outline" label={t`Keep my order`} onPress={dropOffer} />}
    >
      <Text tone="muted">{t`To add ${name}, choose a shop to leave out.`}</Text>
      <Box rows>
        {shopsOf({ basket }).map((shop) => (
          <ListRow
            key={shop.id ?? shop.name}
            title={shop.name}
            subtitle={basket
              .filter((line) => isSameShop(line.shop, shop))
              .map((line) => nameIn(lang, line))
              .join(', ')}
            right={<Icon name="swap-horizontal" tone="tint" />}
            onPress={() => {
              removeShop(type, shop);
              putInBasket(type, offer.product, offer.qty);
              dropOffer();
            }}
          />
        ))}
      </Box>
    </Sheet>
  );
}

/** A closer look, without leaving the order. */
export function ProductSheet({ onClose, ...adding }: Props & { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { money } = useFormat();
  const now = useNow(60_000);
  const { type, product } = adding;
  const line = useDraft(type, ({ basket }) => basket.find(({ productId }) => productId === product.id));
  const description = nameIn(lang, { name: product.description, nameEn: product.descriptionEn });
  return (
    <Sheet open onClose={onClose} title={nameIn(lang, product)} footer={<AddToBasket {...adding} />}>
      <Column center>
        <Picture source={product.photos[0]} size={220} />
      </Column>
      {description !== '' && <Text>{description}</Text>}
      {line && <Instruction type={type} line={line} />}
      <SummaryBox
        lines={productFacts(product, now)}
        total={{ label: t`Price`, value: money(product.price) }}
      />
      <MakeRoomSheet type={type} />
    </Sheet>
  );
}
