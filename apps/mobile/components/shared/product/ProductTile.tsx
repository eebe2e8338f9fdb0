import { nameIn, type Product } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Picture';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';

interface Props {
  product: Product;
  /** Replaces opening the product's page. */
  onPress?: () => void;
  /** A button or a stepper, drawn under the price. */
  children?: ReactNode;
}

/** The occasion that was being browsed goes along, for the card. */
export function openProduct({ id }: Product, occasion?: string): void {
  router.push({ pathname: '/product/[id]', params: { id, ...(occasion && { occasion }) } });
}

export function ProductTile({ product, onPress, children }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const lang = useLang();
  return (
    <View style={styles.tile}>
      <Tappable role="link" onPress={onPress ?? (() => openProduct(product))} style={styles.face}>
        <Picture source={product.photos[0]} />
        <Column gap="xxs">
          <Text numberOfLines={2}>{nameIn(lang, product)}</Text>
          <Text variant="strong">{money(product.price)}</Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {product.supplier.name}
          </Text>
        </Column>
        {product.available === 0 && (
          <View style={styles.soldOut}>
            <Badge label={t`Sold out`} mood="warning" />
          </View>
        )}
      </Tappable>
      {children}
    </View>
  );
}

export function TileSkeleton(): ReactElement {
  return (
    <Column>
      <Skeleton square />
      <Skeleton width="80%" />
      <Skeleton width="50%" />
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Growing lines up the buttons of tiles whose names differ in length.
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: theme.space.sm },
  face: { gap: theme.space.sm },
  soldOut: { position: 'absolute', top: theme.space.sm, left: theme.space.sm },
}));
