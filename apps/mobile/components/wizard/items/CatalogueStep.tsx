import { GIFT_TAG, OCCASIONS, SERVICES, type OrderType, type Product } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { memo, useEffect, useState, type ReactElement } from 'react';

import { useProducts, useTags } from '@/api/products';
import { ProductGrid } from '@/components/shared/product/ProductGrid';
import { occasionOf, useTagLabel } from '@/components/shared/product/tags';
import { Box } from '@/components/ui/Box';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Emoji } from '@/components/ui/Emoji';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { useFormat } from '@/lib/format';
import { useDebounced } from '@/lib/use-debounced';
import { editDraft } from '@/stores/draft';

import { StepScreen } from '../StepScreen';
import { BasketBar } from './BasketBar';
import { AddToBasket, MakeRoomSheet, ProductSheet } from './basket-controls';

const GIFTING_TAGS: string[] = [GIFT_TAG, ...OCCASIONS];
const MODEST = 200_000;
const GENEROUS = 400_000;
const PRICE_BANDS = {
  low: { maxPrice: MODEST - 1 },
  middle: { minPrice: MODEST, maxPrice: GENEROUS },
  high: { minPrice: GENEROUS + 1 },
};
type Band = keyof typeof PRICE_BANDS;

/** Holds the text itself, so that a keystroke does not draw the grid again. */
function SearchBar({ label, onSearch }: { label: string; onSearch: (words: string) => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const words = useDebounced(typed, 200);
  useEffect(() => onSearch(words), [words, onSearch]);
  return <SearchField label={label} value={typed} onChangeText={setTyped} />;
}

function OwnGiftRow({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  return (
    <Box rows>
      <ListRow
        left={<Emoji name="gift" size={32} />}
        title={t`My own gift`}
        subtitle={t`We fetch it, and bring it with your card`}
        onPress={() => editDraft(type, { withPackage: true })}
      />
    </Box>
  );
}

const Shelves = memo(function Shelves({ type, words }: { type: OrderType; words: string }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const tagLabel = useTagLabel();
  const [tag, setTag] = useState<string>();
  const [band, setBand] = useState<Band>();
  const [viewed, setViewed] = useState<Product>();
  const isGift = SERVICES[type].hasCard;
  const shopTags = useTags().data?.filter((name) => !GIFTING_TAGS.includes(name)) ?? [];
  const tags = [...(isGift ? [GIFT_TAG] : []), ...(tag ? [tag] : [])];
  const products = useProducts({ q: words, tags, ...(band && PRICE_BANDS[band]) });
  const occasion = occasionOf(tags, words);

  const [modest, generous] = [money(MODEST), money(GENEROUS)];
  const bands: [Band, string][] = [
    ['low', t`Under ${modest}`],
    ['middle', `${modest} – ${generous}`],
    ['high', t`Over ${generous}`],
  ];

  function clearFilters(): void {
    setTag(undefined);
    setBand(undefined);
  }

  return (
    <>
      <ProductGrid
        query={products}
        onPressProduct={setViewed}
        renderAction={(product) => <AddToBasket type={type} product={product} occasion={occasion} />}
        header={
          <Column gap="xs">
            {SERVICES[type].takesPackage && words === '' && <OwnGiftRow type={type} />}
            <ChipRow>
              <Chip label={t`All`} selected={!tag} onPress={() => setTag(undefined)} />
              {(isGift ? OCCASIONS : shopTags).map((name) => (
                <Chip
                  key={name}
                  label={tagLabel(name)}
                  selected={tag === name}
                  onPress={() => setTag(name)}
                />
              ))}
            </ChipRow>
            <ChipRow>
              {bands.map(([name, label]) => (
                <Chip
                  key={name}
                  label={label}
                  selected={band === name}
                  onPress={() => setBand(band === name ? undefined : name)}
                />
              ))}
            </ChipRow>
          </Column>
        }
        empty={
          <EmptyState
            art="magnifier"
            title={t`No items match`}
            message={t`Try other words, or fewer filters.`}
            action={(tag ?? band) ? { label: t`Clear filters`, onPress: clearFilters } : undefined}
          />
        }
      />
      {viewed ? (
        <ProductSheet type={type} product={viewed} occasion={occasion} onClose={() => setViewed(undefined)} />
      ) : (
        <MakeRoomSheet type={type} />
      )}
    </>
  );
});

export function CatalogueStep({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  const [words, setWords] = useState('');
  const isGift = SERVICES[type].hasCard;
  return (
    <StepScreen
      step="items"
      wide
      scroll={false}
      title={isGift ? t`Choose a gift` : t`Choose your goods`}
      top={<SearchBar label={isGift ? t`Search gifts` : t`Search goods`} onSearch={setWords} />}
      footer={<BasketBar type={type} />}
    >
      <Shelves type={type} words={words} />
    </StepScreen>
  );
}
