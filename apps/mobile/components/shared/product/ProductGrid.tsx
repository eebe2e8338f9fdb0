import type { Product } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PagedQuery } from '@/api/paging';
import { PagedList } from '@/components/ui/PagedList';
import { Column, Row } from '@/components/ui/Stack';

import { ProductTile, TileSkeleton } from './ProductTile';

const ROOMY_TILE_WIDTH = 220;

interface Props {
  query: PagedQuery<Product>;
  empty: ReactNode;
  header?: ReactNode;
  /** A button or a stepper for each tile. */
  renderAction?: (product: Product) => ReactNode;
  /** Replaces opening the product's page. */
  onPressProduct?: (product: Product) => void;
}

/** Two columns on a phone, and more where there is room. Fills a `<Screen scroll={false}>`. */
export function ProductGrid({ renderAction, onPressProduct, ...list }: Props): ReactElement {
  const { t } = useLingui();
  const [columns, setColumns] = useState(2);
  const skeleton = (
    <Row role="progressbar" aria-label={t`Loading`}>
      {Array.from({ length: columns }, (_, column) => (
        <Column key={column} grow gap="lg">
          <TileSkeleton />
          <TileSkeleton />
        </Column>
      ))}
    </Row>
  );

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen hidden under another has no width, and must keep its place in the list.
        if (layout.width > 0) setColumns(Math.max(2, Math.floor(layout.width / ROOMY_TILE_WIDTH)));
      }}
    >
      <PagedList
        {...list}
        columns={columns}
        skeleton={skeleton}
        keyOf={(product) => product.id}
        renderItem={(product) => (
          <ProductTile product={product} onPress={onPressProduct && (() => onPressProduct(product))}>
            {renderAction?.(product)}
          </ProductTile>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
