import { nameIn, type Product } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useSupplier, useSupplierProducts } from '@/api/operator';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Picture } from '@/components/ui/Picture';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';

import { AddButton } from '../AddButton';
import { ProductSheet } from './ProductSheet';
import { SupplierFacts } from './SupplierFacts';
import { closeProductForm, openProductForm, useProductForm } from './unsaved-product';

export function SupplierScreen(): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const lang = useLang();
  const { id } = useLocalSearchParams<{ id: string }>();
  const supplier = useSupplier(id);
  const products = useSupplierProducts(id);
  const editing = useProductForm(id);

  function renderProduct(product: Product): ReactElement {
    const { stock } = product;
    const reserved = stock - product.available;
    const facts = [
      product.hidden && t`Hidden`,
      money(product.price),
      t`${stock} in stock`,
      reserved > 0 && t`${reserved} reserved`,
    ];
    return (
      <ListRow
        title={nameIn(lang, product)}
        subtitle={facts.filter(Boolean).join(' · ')}
        left={<Picture source={product.photos[0]} size={56} />}
        onPress={() => openProductForm(id, product)}
      />
    );
  }

  return (
    <Screen scroll={!supplier.data} title={supplier.data?.name ?? t`Supplier`}>
      <QueryView query={supplier}>
        {(loaded) => (
          <PagedList
            query={products}
            onRefresh={supplier.refetch}
            keyOf={(product) => product.id}
            renderItem={renderProduct}
            empty={
              <EmptyState
                art="basket"
                title={t`No products yet`}
                message={t`Add the first one, with a photo and its stock.`}
              />
            }
            header={
              <>
                <SupplierFacts supplier={loaded} />
                <Row between>
                  <Heading>{t`Products`}</Heading>
                  <AddButton label={t`Add a product`} onPress={() => openProductForm(id)} />
                </Row>
              </>
            }
          />
        )}
      </QueryView>
      {editing && (
        <ProductSheet supplierId={id} product={editing.product} onClose={() => closeProductForm(id)} />
      )}
    </Screen>
  );
}
