import { cardBrand, needsCardCode, SANDBOX_CARDS } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';

import { afterEdit, formatCardNumber, formatExpiry, type CardForm } from './card-form';

function TestCards({ form }: { form: CardForm }): ReactElement {
  const { t } = useLingui();
  const cards = [
    [t`Succeeds`, SANDBOX_CARDS.succeeds],
    [t`Declined`, SANDBOX_CARDS.declined],
    [t`No funds`, SANDBOX_CARDS.noFunds],
    [t`Bank confirms`, SANDBOX_CARDS.asksBank],
    [t`Reply lost`, SANDBOX_CARDS.replyLost],
  ] as const;

  function fill(number: string): void {
    form.setFieldValue('number', formatCardNumber(number));
    form.setFieldValue('expiry', `12/${(new Date().getFullYear() + 3) % 100}`);
    form.setFieldValue('cvc', '123');
  }

  return (
    <Column gap="xxs">
      <Text variant="small" tone="muted">{t`This demo charges no real card. Fill in a test card:`}</Text>
      <ChipRow>
        {cards.map(([label, number]) => (
          <Chip key={number} label={label} onPress={() => fill(number)} />
        ))}
      </ChipRow>
    </Column>
  );
}

function brandOf(typed: string): string | undefined {
  const brand = cardBrand(typed.replace(/\D/g, ''));
  return brand === 'Card' ? undefined : brand;
}

export function CardFields({ form }: { form: CardForm }): ReactElement {
  const { t } = useLingui();
  const needsCode = useStore(form.store, ({ values }) => needsCardCode(values.number));
  const demo = useConfig().data?.demo;
  return (
    <Column gap="md">
      {demo && <TestCards form={form} />}
      <form.AppField name="number">
        {(field) => (
          <field.TextField
            label={t`Card number`}
            format={(typed) => afterEdit(field.state.value, typed, formatCardNumber)}
            suffix={brandOf(field.state.value)}
            inputMode="numeric"
            autoComplete="cc-number"
          />
        )}
      </form.AppField>
      <Row gap="md" style={styles.pair}>
        <Column grow>
          <form.AppField name="expiry">
            {(field) => (
              <field.TextField
                label={t`Expiry`}
                placeholder={t`MM/YY`}
                format={(typed) => afterEdit(field.state.value, typed, formatExpiry)}
                inputMode="numeric"
                autoComplete="cc-exp"
              />
            )}
          </form.AppField>
        </Column>
        <Column grow>
          <form.AppField name="cvc">
            {(field) => (
              <field.TextField
                label={t`Security code`}
                hint={needsCode ? undefined : t`If your card has one`}
                inputMode="numeric"
                autoComplete="cc-csc"
                maxLength={4}
              />
            )}
          </form.AppField>
        </Column>
      </Row>
      <form.AppField name="save">
        {(field) => (
          <SwitchRow
            label={t`Save this card`}
            hint={t`Errand never keeps its number or code`}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
    </Column>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
