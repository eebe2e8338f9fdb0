import { addressInputSchema, type Address } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { useAddresses, useRemoveAddress, useSaveAddress } from '@/api/addresses';
import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { PlaceField } from '@/components/shared/places/PlaceField';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Box } from '@/components/ui/Box';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';

const schema = addressInputSchema.pick({ label: true, directions: true }).extend({
  place: addressInputSchema
    .pick({ lat: true, lng: true })
    .extend({ placeName: addressInputSchema.shape.text }),
});

function AddressSheet({ address, onClose }: { address?: Address; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const save = useSaveAddress(address?.id);
  const place: ChosenPlace | null = address
    ? { placeName: address.text, lat: address.lat, lng: address.lng }
    : null;
  const { form, error } = useSchemaForm({
    schema,
    defaultValues: { label: address?.label ?? '', place, directions: address?.directions ?? '' },
    onSubmit: async ({ label, directions, place: { placeName, lat, lng } }) => {
      await save.mutateAsync({ label, directions, text: placeName, lat, lng });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      error={error}
      title={address ? t`Edit address` : t`Add an address`}
      submitLabel={t`Save`}
      onClose={onClose}
    >
      <form.AppField name="label">
        {(field) => <field.TextField label={t`Name it`} placeholder={t`Home, Office, Mum's`} />}
      </form.AppField>
      <form.AppField name="place">
        {({ state, handleChange }) => (
          <PlaceField
            label={t`Address`}
            value={state.value}
            onChange={handleChange}
            missing={!state.meta.isValid}
          />
        )}
      </form.AppField>
      <form.AppField name="directions">
        {(field) => (
          <field.TextField label={t`Directions (optional)`} placeholder={t`Alley, floor, landmark`} />
        )}
      </form.AppField>
    </FormSheet>
  );
}

export function SavedAddresses(): ReactElement {
  const { t } = useLingui();
  const addresses = useAddresses();
  const removal = useRemoveAddress();
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState<Address>();
  const [leaving, setLeaving] = useState<Address>();
  const close = (): void => setLeaving(undefined);

  function renderAddress(address: Address): ReactElement {
    const name = address.label;
    const details = [address.text, address.directions].filter(Boolean).join('\n');
    const actions = (
      <Row gap="xxs">
        <IconButton icon="create-outline" label={t`Edit ${name}`} onPress={() => setEditing(address)} />
        <IconButton icon="trash-outline" label={t`Remove ${name}`} onPress={() => setLeaving(address)} />
      </Row>
    );
    return (
      <ListRow key={address.id} icon="bookmark-outline" title={name} subtitle={details} right={actions} />
    );
  }

  return (
    <Column>
      <Heading>{t`Saved addresses`}</Heading>
      <Box rows>
        <QueryView query={addresses} skeleton={<SkeletonRows count={1} />}>
          {(saved) => saved.map(renderAddress)}
        </QueryView>
        <ListRow
          icon="add"
          tone="tint"
          title={t`Add an address`}
          right={null}
          onPress={() => setAdding(true)}
        />
      </Box>
      {adding && <AddressSheet onClose={() => setAdding(false)} />}
      {editing && <AddressSheet address={editing} onClose={() => setEditing(undefined)} />}
      {leaving && (
        <ActionSheet
          danger
          title={t`Remove this address?`}
          message={leaving.text}
          confirmLabel={t`Remove address`}
          action={() => removal.mutateAsync(leaving.id)}
          onDone={close}
          onClose={close}
        />
      )}
    </Column>
  );
}
