import type { Supplier } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useSuppliers } from '@/api/operator';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

import { AddButton } from '../AddButton';
import { ListingBadge } from './ListingBadge';
import { SupplierSheet } from './SupplierSheet';

function openSupplier({ id }: Supplier): void {
  router.push(`/operator/suppliers/${id}`);
}

export function SuppliersScreen(): ReactElement {
  const { t } = useLingui();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      scroll={false}
      title={t`Suppliers`}
      right={<AddButton label={t`Add a supplier`} onPress={() => setAdding(true)} />}
    >
      <PagedList
        query={useSuppliers()}
        keyOf={(supplier) => supplier.id}
        renderItem={(supplier) => (
          <ListRow
            title={supplier.name}
            subtitle={supplier.placeName}
            right={<ListingBadge supplier={supplier} />}
            onPress={() => openSupplier(supplier)}
          />
        )}
        empty={
          <EmptyState
            art="store"
            title={t`No suppliers yet`}
            message={t`Gifts and shopping need an approved supplier with products.`}
          />
        }
      />
      {adding && <SupplierSheet onAdded={openSupplier} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
