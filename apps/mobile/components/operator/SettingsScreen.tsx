import { bankAccountSchema, bankName, settingsPatchSchema, type Settings } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { changeSettings, useSettings } from '@/api/operator';
import { BankField } from '@/components/shared/payment/BankField';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { toast } from '@/lib/toast';

import { typedPercent } from './typed-numbers';

interface SheetProps {
  settings: Settings;
  onClose: () => void;
}

function BankSheet({ settings: { bank }, onClose }: SheetProps): ReactElement {
  const { t } = useLingui();
  const [removing, setRemoving] = useState(false);
  const { form, error } = useSchemaForm({
    schema: bankAccountSchema,
    defaultValues: bank ?? { bankBin: '', account: '', name: '' },
    onSubmit: async (typed) => {
      await changeSettings({ bank: typed });
      toast.show(t`Settings saved`);
      onClose();
    },
  });
  return (
    <FormSheet form={form} error={error} title={t`Bank account`} submitLabel={t`Save`} onClose={onClose}>
      <Text tone="muted">{t`Customers send their transfers here. Try it with a small top-up of your own.`}</Text>
      <form.AppField name="bankBin">
        {({ state, handleChange }) => (
          <BankField value={state.value} onChange={handleChange} missing={!state.meta.isValid} />
        )}
      </form.AppField>
      <form.AppField name="account">
        {(field) => (
          <field.TextField label={t`Account number`} autoCapitalize="characters" autoCorrect={false} />
        )}
      </form.AppField>
      <form.AppField name="name">
        {(field) => <field.TextField label={t`Account name`} autoCapitalize="characters" />}
      </form.AppField>
      {bank && (
        <Button compact variant="danger" label={t`Stop taking transfers`} onPress={() => setRemoving(true)} />
      )}
      {removing && (
        <ActionSheet
          danger
          title={t`Stop taking transfers?`}
          message={t`The account is removed. You can still confirm transfers that are on their way.`}
          confirmLabel={t`Remove the account`}
          action={() => changeSettings({ bank: null })}
          onDone={onClose}
          onClose={() => setRemoving(false)}
        />
      )}
    </FormSheet>
  );
}

const emptyClears = (typed: string): string | null => typed.trim() || null;

/** People leave the `https://` out. */
const asAddress = (typed: string): string | null =>
  emptyClears(typed)?.replace(/^(?=[\w-]+\.[\w.-]+(?:\/|$))/, 'https://') ?? null;

const { hotline, termsUrl, privacyUrl } = settingsPatchSchema.shape;
const termsSchema = z.object({
  feeSharePercent: typedPercent,
  hotline: z.preprocess(emptyClears, hotline),
  termsUrl: z.preprocess(asAddress, termsUrl),
  privacyUrl: z.preprocess(asAddress, privacyUrl),
});

function TermsSheet({ settings, onClose }: SheetProps): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema: termsSchema,
    defaultValues: {
      feeSharePercent: String(settings.feeSharePercent),
      hotline: settings.hotline ?? '',
      termsUrl: settings.termsUrl ?? '',
      privacyUrl: settings.privacyUrl ?? '',
    },
    onSubmit: async (typed) => {
      await changeSettings(typed);
      toast.show(t`Settings saved`);
      onClose();
    },
  });
  const link = {
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
    placeholder: 'https://',
  } as const;
  return (
    <FormSheet form={form} error={error} title={t`Share and help`} submitLabel={t`Save`} onClose={onClose}>
      <form.AppField name="feeSharePercent">
        {(field) => (
          <field.TextField
            label={t`Errand's share of fees`}
            hint={t`For new orders. It never changes what the customer pays.`}
            inputMode="decimal"
            suffix="%"
          />
        )}
      </form.AppField>
      <form.AppField name="hotline">
        {(field) => (
          <field.TextField
            label={t`Hotline`}
            hint={t`Everyone sees this and the two links under Help, in Profile.`}
            inputMode="tel"
          />
        )}
      </form.AppField>
      <form.AppField name="termsUrl">
        {(field) => <field.TextField {...link} label={t`Terms of use`} />}
      </form.AppField>
      <form.AppField name="privacyUrl">
        {(field) => <field.TextField {...link} label={t`Privacy policy`} />}
      </form.AppField>
    </FormSheet>
  );
}

function SettingRows({ settings }: { settings: Settings }): ReactElement {
  const { t } = useLingui();
  const { decimal } = useFormat();
  const [editing, setEditing] = useState<'bank' | 'terms'>();
  const close = (): void => setEditing(undefined);
  const { bank } = settings;
  const rows = [
    [t`Errand's share of fees`, `${decimal(settings.feeSharePercent)}%`],
    [t`Hotline`, settings.hotline],
    [t`Terms of use`, settings.termsUrl],
    [t`Privacy policy`, settings.privacyUrl],
  ] as const;
  return (
    <Box rows>
      <ListRow
        title={t`Bank account`}
        subtitle={bank ? [bankName(bank.bankBin), bank.account, bank.name].join(' · ') : t`Not set`}
        onPress={() => setEditing('bank')}
      />
      {rows.map(([title, value]) => (
        <ListRow
          key={title}
          title={title}
          subtitle={value ?? t`Not set`}
          onPress={() => setEditing('terms')}
        />
      ))}
      {editing === 'bank' && <BankSheet settings={settings} onClose={close} />}
      {editing === 'terms' && <TermsSheet settings={settings} onClose={close} />}
    </Box>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen title={t`Settings`}>
      <QueryView query={useSettings()}>{(settings) => <SettingRows settings={settings} />}</QueryView>
    </Screen>
  );
}
