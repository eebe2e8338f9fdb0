import { LIMITS, nameIn, type OrderType, type Product } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  dropOffer,
  mostOf,
  putInBasket,
  quantityIn,
  setQuantity,
  suggestDesign,
  useOffer,
} from '@/components/shared/draft/basket';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';
import { editDraft, useDraft } from '@/stores/draft';

interface Props {
  type: OrderType;
  product: Product;
}

export function AddToBasket({ type, product, occasion }: Props & { occasion?: string }): ReactElement {
  const { t } = useLingui();
  const name = nameIn(useLang(), product);
  const qty = useDraft(type, (draft) => quantityIn(draft, product.id));
  const full = useDraft(type, (draft) => draft.basket.length >= LIMITS.orderLines);

  function add(): void {
    haptics.tap();
    if (putInBasket(type, product, 1) && type === 'gift') suggestDesign(occasion ? [occasion] : product.tags);
  }

  return qty > 0 ? (
    <Stepper
      name={name}
      value={qty}
      max={mostOf(product)}
      onChange={(next) => setQuantity(type, product.id, next)}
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

export function StartOverSheet({ type }: { type: OrderType }): ReactElement | null {
  const { t } = useLingui();
  const lang = useLang();
  const offer = useOffer((state) => state.offer);
  const current = useDraft(type, (draft) => draft.basket[0]?.shop.name ?? '');
  // A sheet would show through even from a step that is hidden.
  if (!useIsFocused() || !offer) return null;

  const name = nameIn(lang, offer.product);
  const other = offer.product.supplier.name;
  return (
    <ConfirmSheet
      open
      title={t`Start over with ${other}?`}
      message={t`One order holds one supplier's goods. Adding ${name} removes what you chose from ${current}.`}
      confirmLabel={t`Start over`}
      cancelLabel={t`Keep my order`}
      onClose={dropOffer}
      onConfirm={() => {
        editDraft(type, { basket: [] });
        putInBasket(type, offer.product, offer.qty);
        dropOffer();
      }}
    />
  );
}

/** A closer look, without leaving the order. */
export function ProductSheet({ type, product, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { money } = useFormat();
  const description = nameIn(lang, { name: product.description, nameEn: product.descriptionEn });
  return (
    <Sheet
      open
      onClose={onClose}
      title={nameIn(lang, product)}
      footer={<AddToBasket type={type} product={product} />}
    >
      <Column center>
        <Picture source={product.photos[0]} size={220} />
      </Column>
      {description !== '' && <Text>{description}</Text>}
      <SummaryBox
        lines={[
          { label: t`Supplier`, value: product.supplier.name },
          { label: t`Origin`, value: product.supplier.originRegion },
        ]}
        total={{ label: t`Price`, value: money(product.price) }}
      />
      <StartOverSheet type={type} />
    </Sheet>
  );
}
