import { formatPhone, isServed, type Supplier } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { changeSupplier } from '@/api/operator';
import { useSupplierAccount } from '@/api/operator-money';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';

import { HoursSheet } from './HoursSheet';
import { ListingBadge } from './ListingBadge';
import { openingWords } from './opening-form';
import { ShopLinkSheet } from './ShopLinkSheet';
import { SupplierSheet } from './SupplierSheet';

export function SupplierFacts({ supplier }: { supplier: Supplier }): ReactElement {
  const { t } = useLingui();
  const areas = useConfig().data?.areas;
  const [editing, setEditing] = useState<Supplier>();
  const [timing, setTiming] = useState<Supplier>();
  const [sharing, setSharing] = useState(false);
  const { money, decimal } = useFormat();
  const owed = useSupplierAccount(supplier.id).totals?.owed;
  const [confirming, setConfirming] = useState<keyof typeof moves>();
  const moves = {
    approve: {
      label: t`Approve`,
      message: t`Approve a supplier once you have checked its quality, origin and packaging. Customers then see its products.`,
      changes: { approved: true },
    },
    suspend: {
      label: t`Suspend`,
      message: t`Its products leave the catalogue at once. Orders already placed go on.`,
      changes: { suspended: true },
    },
    restore: {
      label: t`Lift the suspension`,
      message: supplier.approved
        ? t`Customers see its products again at once.`
        : t`It is then listed as not approved, and its products stay off sale.`,
      changes: { suspended: false },
    },
  };
  const usual = supplier.approved ? 'suspend' : 'approve';
  const offered = supplier.suspended ? 'restore' : usual;
  const close = (): void => setConfirming(undefined);

  return (
    <>
      <ListingBadge supplier={supplier} />
      {areas && !isServed([supplier], areas) && (
        <Banner
          mood="warning"
          title={t`Outside every service area`}
          message={t`Nobody can order from this supplier until an area covers its place.`}
        />
      )}
      <SummaryBox
        lines={[
          { label: t`Origin`, value: supplier.originRegion },
          { label: t`Pick-up place`, value: supplier.placeName },
          { label: t`Phone number`, value: formatPhone(supplier.phone) },
          { label: t`Errand's share of its goods`, value: `${decimal(supplier.sharePercent)}%` },
        ]}
      />
      <Row wrap>
        <Button
          compact
          variant={offered === 'suspend' ? 'danger' : 'primary'}
          label={moves[offered].label}
          onPress={() => setConfirming(offered)}
        />
        <Button compact variant="outline" label={t`Edit`} onPress={() => setEditing(supplier)} />
      </Row>
      <Box rows>
        <ListRow
          icon="time-outline"
          title={t`Hours`}
          subtitle={openingWords(supplier)}
          onPress={() => setTiming(supplier)}
        />
        <ListRow
          icon="link-outline"
          title={t`The shop's link`}
          subtitle={t`Where it sees its orders`}
          onPress={() => setSharing(true)}
        />
        <ListRow
          icon="cash-outline"
          title={t`Owed to it`}
          subtitle={owed === undefined ? undefined : money(owed)}
          onPress={() => router.push(`/operator/supplier-accounts/${supplier.id}`)}
        />
      </Box>
      {timing && <HoursSheet supplier={timing} onClose={() => setTiming(undefined)} />}
      {sharing && <ShopLinkSheet supplierId={supplier.id} onClose={() => setSharing(false)} />}
      {editing && <SupplierSheet supplier={editing} onClose={() => setEditing(undefined)} />}
      {confirming && (
        <ActionSheet
          title={supplier.name}
          message={moves[confirming].message}
          confirmLabel={moves[confirming].label}
          danger={confirming === 'suspend'}
          action={() => changeSupplier(supplier.id, moves[confirming].changes)}
          onDone={close}
          onClose={close}
        />
      )}
    </>
  );
}
