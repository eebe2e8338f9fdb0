import { estimateField, LIMITS, unaskedCeiling, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { openStep } from '@/components/shared/draft/steps';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { useFormat } from '@/lib/format';

import { itemsSchema } from '../step-schemas';
import { StepFooter } from '../StepFooter';
import { StepScreen } from '../StepScreen';
import { AMOUNT_INPUT, amountUnderstood } from '../understood';
import { useDraftForm, type DraftForm } from '../use-draft-form';

/** In a narrower window the quantity goes under the field, which would be too short to read beside it. */
const SIDE_BY_SIDE_PX = 375;

function ShoppingList({ form, rows }: { form: DraftForm; rows: number }): ReactElement {
  const { t } = useLingui();
  const [added, setAdded] = useState<number>();
  const narrow = useWindowDimensions().width < SIDE_BY_SIDE_PX;

  function addRow(): void {
    if (rows >= LIMITS.orderLines) return;
    setAdded(rows);
    form.setFieldValue('list', (list) => [...list, { text: '', qty: 1 }]);
  }

  function removeRow(index: number): void {
    form.setFieldValue('list', (list) => list.filter((_, other) => other !== index));
  }

  return (
    <Column gap="md">
      {Array.from({ length: rows }, (_, index) => {
        const number = index + 1;
        const name = t`Item ${number}`;
        return (
          <Row key={index} style={narrow ? styles.stacked : styles.row}>
            <Column grow={!narrow}>
              <form.AppField name={`list[${index}].text`}>
                {(field) => (
                  <field.TextField
                    label={name}
                    placeholder={index === 0 ? t`Iced milk coffee, less sugar` : undefined}
                    autoFocus={index === added}
                    onSubmitEditing={number === rows && field.state.value ? addRow : undefined}
                  />
                )}
              </form.AppField>
            </Column>
            <form.AppField name={`list[${index}].qty`}>
              {(field) => (
                <Column style={[styles.quantity, narrow ? styles.below : styles.beside]}>
                  <Stepper
                    name={name}
                    value={field.state.value}
                    min={rows > 1 ? 0 : 1}
                    max={LIMITS.quantity}
                    onChange={(qty) => (qty === 0 ? removeRow(index) : field.handleChange(qty))}
                  />
                </Column>
              )}
            </form.AppField>
          </Row>
        );
      })}
      {rows < LIMITS.orderLines && (
        <Button compact variant="outline" icon="add" label={t`Add another item`} onPress={addRow} />
      )}
    </Column>
  );
}

function Estimate({ form }: { form: DraftForm }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const cashLimit = money(LIMITS.cashEstimate);
  return (
    <form.AppField name="estimate">
      {(field) => {
        const estimate = estimateField.safeParse(field.state.value).data;
        const ceiling = estimate && money(unaskedCeiling(estimate));
        return (
          <>
            <field.TextField
              label={t`Estimated cost of the goods`}
              suffix="₫"
              {...AMOUNT_INPUT}
              hint={amountUnderstood(field.state.value)}
            />
            {estimate !== undefined && estimate > LIMITS.cashEstimate && (
              <Banner
                mood="warning"
                title={t`Cash covers goods up to ${cashLimit}`}
                message={t`You can pay for this order by wallet, card or transfer.`}
              />
            )}
            <Banner
              title={
                ceiling
                  ? t`The courier may spend up to ${ceiling} without asking`
                  : t`The courier may spend up to 20% more without asking`
              }
              message={t`Anything over 20% more needs your approval. You pay what the receipt says.`}
            />
          </>
        );
      }}
    </form.AppField>
  );
}

export function ListStep({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  const schema = useMemo(() => itemsSchema(type), [type]);
  const form = useDraftForm(type, schema);
  return (
    <StepScreen
      step="items"
      title={t`What should we buy?`}
      footer={
        <StepFooter form={form} schema={schema} onReady={() => openStep('stops')} label={t`Continue`} />
      }
    >
      <form.Subscribe selector={({ values }) => values.list.length}>
        {(rows) => <ShoppingList form={form} rows={rows} />}
      </form.Subscribe>
      <Estimate form={form} />
    </StepScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { alignItems: 'flex-start' },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  quantity: { width: 112 },
  // Level with the field, under its label.
  beside: { paddingTop: theme.type.label.lineHeight + theme.space.xs + theme.space.xxs },
  below: { alignSelf: 'flex-end' },
}));
