import { nameIn, type ShopOrder } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { answerAsShop } from '@/api/shop';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLang } from '@/lib/i18n';
import { toast } from '@/lib/toast';

interface Props {
  token: string;
  order: ShopOrder;
  onClose: () => void;
}

export function SoldOutSheet({ token, order, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { orderId, othersLoaded } = order;
  const lines = order.lines.filter(({ soldOut }) => !soldOut);
  const [productId, setProductId] = useState(lines.length === 1 ? lines[0]?.productId : undefined);
  const [tried, setTried] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => answerAsShop(token, orderId, { answer: 'sold_out', productId }),
    onSuccess: () => {
      toast.show(t`Thank you. It is off sale now.`);
      onClose();
    },
  });

  return (
    <ConfirmSheet
      open
      danger
      title={t`What is sold out?`}
      message={
        othersLoaded
          ? t`That product is left out of this order, and taken off sale until Errand adds stock.`
          : t`The whole order is cancelled and refunded, and that product is taken off sale until Errand adds stock.`
      }
      confirmLabel={othersLoaded ? t`Leave it out` : t`Cancel the order`}
      busy={isPending}
      error={tried && !productId ? t`Choose the product that is sold out.` : error && errorText(error)}
      onConfirm={() => (productId ? mutate() : setTried(true))}
      onClose={onClose}
    >
      <ChoiceList
        label={t`What is sold out?`}
        choices={lines.map((line) => ({ value: line.productId ?? '', label: nameIn(lang, line) }))}
        value={productId}
        onChange={setProductId}
      />
    </ConfirmSheet>
  );
}
