import { LIMITS, type OrderType, type Product } from '@errand/core';
import { t } from '@lingui/core/macro';
import { useEffect } from 'react';

import { isRefusal } from '@/api/errors';
import { useProductsNow } from '@/api/products';
import { useFormat } from '@/lib/format';
import { editDraft, readDraft, useDraft, type BasketLine } from '@/stores/draft';

import { lineOf, mostOf } from './basket';

export interface CheckedLine extends BasketLine {
  /** The most that can be ordered. */
  most: number;
  /** What has changed since it was chosen. */
  news?: string;
  /** It cannot be ordered as it stands. */
  blocks: boolean;
}

/** A line follows its product's name, price and shop, and remembers the price at which it was chosen. */
function renewed(line: BasketLine, product: Product | undefined): BasketLine {
  if (!product) return line;
  const { chosenAtPrice = line.unitPrice, ...kept } = line;
  const fresh = { ...kept, ...lineOf(product, line.qty) };
  return chosenAtPrice === product.price ? fresh : { ...fresh, chosenAtPrice };
}

function checked(
  line: BasketLine,
  most: number,
  gone: boolean,
  money: (amount: number) => string,
): CheckedLine {
  const [was, now] = [money(line.chosenAtPrice ?? 0), money(line.unitPrice)];
  const news = [
    gone && t`No longer on sale`,
    most === 0 && t`Sold out`,
    line.qty > most && t`Only ${most} left`,
    line.chosenAtPrice !== undefined && t`The price has changed from ${was} to ${now}`,
  ].find((words) => words !== false);
  return { ...line, most, news, blocks: line.qty > most };
}

/** The basket's lines, held up against the catalogue as it is now. Offline they stand as they were saved. */
export function useBasketCheck(type: OrderType): CheckedLine[] {
  const { money } = useFormat();
  const basket = useDraft(type, (draft) => draft.basket);
  const queries = useProductsNow(basket.map(({ productId }) => productId));

  useEffect(() => {
    const heard = queries.flatMap(({ data, isSuccess, isFetchedAfterMount }) =>
      isSuccess && isFetchedAfterMount ? [data] : [],
    );
    const saved = readDraft(type).basket;
    const lines = saved.map((line) =>
      renewed(
        line,
        heard.find(({ id }) => id === line.productId),
      ),
    );
    // Through JSON, as it is stored, so that a field that is absent equals one that is undefined.
    if (JSON.stringify(lines) !== JSON.stringify(saved)) editDraft(type, { basket: lines });
  }, [type, queries]);

  return basket.map((line, index) => {
    const { data, error } = queries[index] ?? {};
    const gone = isRefusal(error, 'not_found');
    return checked(line, gone ? 0 : data ? mostOf(data) : LIMITS.quantity, gone, money);
  });
}
