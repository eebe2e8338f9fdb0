import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { useProducts } from '@/api/products';
import { startOrder } from '@/components/shared/draft/entry';
import { ProductGrid } from '@/components/shared/product/ProductGrid';
import { openProduct } from '@/components/shared/product/ProductTile';
import { noteSearch, useOpenedSearch } from '@/components/shared/product/search-route';
import { TagChips } from '@/components/shared/product/TagChips';
import { occasionOf, toggleTag } from '@/components/shared/product/tags';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useDebounced } from '@/lib/use-debounced';

export function SearchScreen(): ReactElement {
  const { t } = useLingui();
  const search = useOpenedSearch();
  const { tags } = search;
  const [leading] = useState(tags);
  // The field has its own copy: text that came back from the router would break a composing keyboard.
  const [typed, setTyped] = useState(search.q);
  const products = useProducts({ q: useDebounced(typed), tags });

  const top = (
    <>
      <SearchField
        label={t`Search gifts and goods`}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => noteSearch({ q: typed, tags })}
      />
      <TagChips
        leading={leading}
        selected={tags}
        onPress={(tag) => noteSearch({ q: typed, tags: toggleTag(tags, tag) })}
      />
    </>
  );
  const empty = (
    <EmptyState
      art="magnifier"
      title={t`No items match`}
      message={t`Try other words or fewer tags, or have a courier buy it from any store.`}
      action={{ label: t`Buy for me`, onPress: () => startOrder({ type: 'purchase' }) }}
    />
  );

  return (
    <Screen wide scroll={false} title={t`Search`} top={top}>
      <ProductGrid
        query={products}
        empty={empty}
        onPressProduct={(product) => openProduct(product, occasionOf(tags, typed))}
      />
    </Screen>
  );
}
