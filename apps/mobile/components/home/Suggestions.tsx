import { foldText, nameIn } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useProducts, useTags } from '@/api/products';
import { openProduct } from '@/components/shared/product/ProductTile';
import { occasionOf, useTagLabel } from '@/components/shared/product/tags';
import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { QueryView } from '@/components/ui/QueryView';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';
import { useDebounced } from '@/lib/use-debounced';

const MOST_TAGS = 2;
const MOST_PRODUCTS = 6;

interface Props {
  typed: string;
  onSearch: (q: string, tags?: string[]) => void;
}

export function Suggestions({ typed, onSearch }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const lang = useLang();
  const tagLabel = useTagLabel();
  const words = typed.trim();
  const products = useProducts({ q: useDebounced(words), limit: MOST_PRODUCTS });
  const tags = useTags().data?.filter((tag) => foldText(tagLabel(tag)).startsWith(foldText(words)));

  return (
    <Column gap="xxs">
      <ListRow icon="search" title={t`Search for “${words}”`} onPress={() => onSearch(words)} />
      {tags?.slice(0, MOST_TAGS).map((tag) => (
        <ListRow
          key={tag}
          icon="pricetag-outline"
          title={tagLabel(tag)}
          onPress={() => onSearch('', [tag])}
        />
      ))}
      <QueryView query={products}>
        {(found) =>
          found.length === 0 ? (
            <Text role="status" tone="muted">{t`No items match`}</Text>
          ) : (
            found.map((product) => (
              <ListRow
                key={product.id}
                title={nameIn(lang, product)}
                subtitle={product.supplier.name}
                left={<Picture source={product.photos[0]} size={48} />}
                right={<Text variant="label">{money(product.price)}</Text>}
                onPress={() => openProduct(product, occasionOf([], words))}
              />
            ))
          )
        }
      </QueryView>
    </Column>
  );
}
