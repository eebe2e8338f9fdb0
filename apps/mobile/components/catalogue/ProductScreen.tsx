import { nameIn, type Product } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { isRefusal } from '@/api/errors';
import { useProduct } from '@/api/products';
import { productFacts } from '@/components/shared/product/product-facts';
import { TileSkeleton } from '@/components/shared/product/ProductTile';
import { openSearch } from '@/components/shared/product/search-route';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';
import { shareText } from '@/lib/share';
import { useNow } from '@/lib/use-now';
import { useUser } from '@/stores/session';

import { OrderBar } from './OrderBar';
import { PhotoPager } from './PhotoPager';

function ShareButton({ product }: { product: Product }): ReactElement {
  const { t } = useLingui();
  const site = useConfig().data?.publicUrl;
  const name = nameIn(useLang(), product);
  const price = useFormat().money(product.price);
  const supplier = product.supplier.name;
  const words = t`${name} from ${supplier}, ${price} on Errand`;
  return (
    <IconButton
      icon="share-outline"
      label={t`Share`}
      disabled={!site}
      onPress={() => void shareText(`${words}\n${site}/product/${product.id}`)}
    />
  );
}

function ProductFacts({ product }: { product: Product }): ReactElement {
  const { money } = useFormat();
  const lang = useLang();
  const name = nameIn(lang, product);
  const description = nameIn(lang, { name: product.description, nameEn: product.descriptionEn });
  const now = useNow(60_000);
  return (
    <View style={styles.page}>
      <View style={styles.half}>
        <PhotoPager photos={product.photos} name={name} />
      </View>
      <Column gap="md" style={styles.half}>
        <Column gap="xs">
          <Heading variant="title">{name}</Heading>
          <Text variant="heading">{money(product.price)}</Text>
        </Column>
        {Boolean(description) && <Text>{description}</Text>}
        <SummaryBox lines={productFacts(product, now)} />
      </Column>
    </View>
  );
}

export function ProductScreen(): ReactElement {
  const { t } = useLingui();
  const { id, occasion } = useLocalSearchParams<{ id: string; occasion?: string }>();
  const query = useProduct(id);
  const mayOrder = useUser()?.role === 'customer';
  const product = query.data;

  if (isRefusal(query.error))
    return (
      <Screen title={t`Product`}>
        <EmptyState
          art="basket"
          title={t`This product is no longer on sale`}
          action={{ label: t`See other products`, onPress: () => openSearch({ q: '', tags: [] }) }}
        />
      </Screen>
    );
  return (
    <Screen
      title={t`Product`}
      right={product && <ShareButton product={product} />}
      footer={product && mayOrder && <OrderBar product={product} occasion={occasion} />}
    >
      <QueryView query={query} skeleton={<TileSkeleton />}>
        {(loaded) => <ProductFacts product={loaded} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: { flexDirection: { xs: 'column', md: 'row' }, gap: theme.space.lg },
  half: { flexGrow: { xs: 0, md: 1 }, flexBasis: { xs: 'auto', md: 0 } },
}));
