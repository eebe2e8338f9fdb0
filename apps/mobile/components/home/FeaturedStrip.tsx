import { nameIn, type Product } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useProducts } from '@/api/products';
import { startOrder } from '@/components/shared/draft/entry';
import { ProductTile, TileSkeleton } from '@/components/shared/product/ProductTile';
import { openSearch } from '@/components/shared/product/search-route';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Column, Row } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';
import { useLang } from '@/lib/i18n';

const FEATURED_COUNT = 10;
const TILE_WIDTH = 150;

function Strip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View style={styles.strip}>{children}</View>
    </ScrollView>
  );
}

export function FeaturedStrip(): ReactElement | null {
  const { t } = useLingui();
  const lang = useLang();
  const products = useProducts({ limit: FEATURED_COUNT });
  const featured = products.data?.filter((product) => product.available > 0);
  if (featured?.length === 0) return null;

  function renderTile(product: Product): ReactElement {
    const name = nameIn(lang, product);
    return (
      <View key={product.id} style={styles.tile}>
        <ProductTile product={product}>
          <Button
            compact
            variant="outline"
            label={t`Add`}
            aria-label={t`Add ${name}`}
            onPress={() => startOrder({ type: 'shop', product })}
          />
        </ProductTile>
      </View>
    );
  }

  const skeleton = (
    <Row role="progressbar" aria-label={t`Loading`} style={styles.clipped}>
      {[0, 1, 2, 3].map((place) => (
        <View key={place} style={styles.tile}>
          <TileSkeleton />
        </View>
      ))}
    </Row>
  );

  return (
    <Column gap="xs">
      <Row between>
        <Heading>{t`Featured`}</Heading>
        <Button
          compact
          variant="quiet"
          label={t`See all`}
          onPress={() => openSearch({ q: '', tags: [] })}
          style={styles.seeAll}
        />
      </Row>
      <QueryView query={products} skeleton={skeleton}>
        {() => <Strip>{featured?.map(renderTile)}</Strip>}
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  scroller: { marginHorizontal: -theme.space.lg },
  strip: { flexDirection: 'row', gap: theme.space.sm, paddingHorizontal: theme.space.lg },
  tile: { width: TILE_WIDTH },
  clipped: { overflow: 'hidden' },
  seeAll: { marginRight: -theme.space.lg },
}));
