import { GIFT_TAG, OCCASIONS } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useTags } from '@/api/products';
import { DESIGNS } from '@/components/shared/card/designs';
import { openSearch } from '@/components/shared/product/search-route';

import { ArtTiles } from './ArtTiles';

/** Only the occasions that some product is tagged for. */
export function Occasions(): ReactElement | null {
  const { t } = useLingui();
  const tags = useTags().data;
  const tiles = OCCASIONS.filter((occasion) => tags?.includes(occasion)).map((occasion) => {
    const { name, art, paper } = DESIGNS[occasion];
    return { label: t(name), art, paper, onPress: () => openSearch({ q: '', tags: [GIFT_TAG, occasion] }) };
  });
  return tiles.length > 0 ? <ArtTiles title={t`Gifts by occasion`} tiles={tiles} /> : null;
}
