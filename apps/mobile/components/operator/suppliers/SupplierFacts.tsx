import { formatPhone, isServed, type Supplier } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { changeSupplier } from '@/api/operator';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { SummaryBox } from '@/components/ui/SummaryBox';

import { ListingBadge } from './ListingBadge';
import { SupplierSheet } from './SupplierSheet';

export function SupplierFacts({ supplier }: { supplier: Supplier }): ReactElement {
  const { t } = useLingui();
  const areas = useConfig().data?.areas;
  const [editing, setEditing] = useState<Supplier>();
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
      message: t`Once it is approved, customers see its products again.`,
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
