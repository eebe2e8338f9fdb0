import { deliveryFee, LIMITS, SERVICES, type OrderType, type PackageSize } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { openStep } from '@/components/shared/draft/steps';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Emoji } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { PhotoField } from '@/components/ui/PhotoField';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/lib/format';
import { discardPhoto } from '@/lib/photo-files';

import { itemsSchema } from '../step-schemas';
import { StepFooter } from '../StepFooter';
import { StepScreen } from '../StepScreen';
import { weightUnderstood } from '../understood';
import { useDraftForm, type DraftForm } from '../use-draft-form';
import { useRememberedPickup } from '../use-remembered-pickup';

function PackageFields({ form }: { form: DraftForm }): ReactElement {
  const { t } = useLingui();
  const extra = useFormat().money(deliveryFee(0, 'L') - deliveryFee(0));
  const limit = LIMITS.weightKg;
  const sizes: [PackageSize, number, string, string][] = [
    ['S', 24, t`Small (S)`, t`Documents, keys, a phone`],
    ['M', 34, t`Medium (M)`, t`A shoebox, a bag of clothes`],
    ['L', 46, t`Large (L)`, t`A carton, a rice cooker. Adds ${extra}`],
  ];

  return (
    <>
      <form.AppField name="size">
        {(field) => (
          <ChoiceList
            label={t`Size`}
            value={field.state.value}
            onChange={field.handleChange}
            choices={sizes.map(([value, side, label, hint]) => ({
              value,
              label,
              hint,
              left: (
                <Column center style={styles.art}>
                  <Emoji name="package" size={side} />
                </Column>
              ),
            }))}
          />
        )}
      </form.AppField>
      <form.AppField name="weight">
        {(field) => (
          <field.TextField
            label={t`Weight`}
            testID="weight"
            suffix="kg"
            inputMode="decimal"
            hint={weightUnderstood(field.state.value) ?? t`A guess is fine. Up to ${limit} kg.`}
          />
        )}
      </form.AppField>
    </>
  );
}

function PackagePhoto({ form }: { form: DraftForm }): ReactElement {
  const { t } = useLingui();
  return (
    <form.AppField name="photo">
      {(field) => (
        <PhotoField
          label={t`Photo (optional)`}
          hint={t`It helps the courier know what to expect.`}
          value={field.state.value}
          onChange={(uri) => {
            if (field.state.value) discardPhoto(field.state.value);
            field.handleChange(uri ?? null);
          }}
        />
      )}
    </form.AppField>
  );
}

function CollectionFields({ form }: { form: DraftForm }): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <Box rows>
        <ListRow
          left={<Emoji name="scooter" size={36} />}
          title={t`A courier starts at your place`}
          subtitle={t`Hand over a bill or goods, if there are any`}
        />
        <ListRow
          left={<Emoji name="banknote" size={36} />}
          title={t`They collect from the payer`}
          subtitle={t`You follow the trip and see the amount taken`}
        />
        <ListRow
          left={<Emoji name="purse" size={36} />}
          title={t`The money comes back to you`}
          subtitle={t`To your wallet, or handed over in person`}
        />
      </Box>
      <form.AppField name="withPackage">
        {(field) => (
          <>
            <SwitchRow
              label={t`Send a package too`}
              hint={t`For goods that are paid on delivery`}
              value={field.state.value}
              onChange={field.handleChange}
            />
            {field.state.value && (
              <>
                <PackageFields form={form} />
                <PackagePhoto form={form} />
              </>
            )}
          </>
        )}
      </form.AppField>
    </>
  );
}

export function PackageStep({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  const schema = useMemo(() => itemsSchema(type), [type]);
  const form = useDraftForm(type, schema);
  const { collects, hasCard } = SERVICES[type];
  useRememberedPickup(type);
  return (
    <StepScreen
      step="items"
      title={collects ? t`Collect cash` : hasCard ? t`My own gift` : t`Your package`}
      footer={
        <StepFooter form={form} schema={schema} onReady={() => openStep('stops')} label={t`Continue`} />
      }
    >
      {collects ? <CollectionFields form={form} /> : <PackageFields form={form} />}
      {!collects && !hasCard && <PackagePhoto form={form} />}
      {hasCard && (
        <Button
          variant="quiet"
          label={t`Choose from the shops instead`}
          onPress={() => form.setFieldValue('withPackage', false)}
        />
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create((theme) => ({ art: { width: theme.size.control } }));
