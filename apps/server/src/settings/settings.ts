import { PAYMENT_METHODS } from '@errand/core';
import type { PaymentMethod, Settings, settingsPatchSchema } from '@errand/core';
import type * as z from 'zod';
import type { Reader, Transaction } from '../db/database';
import { prepared } from '../db/prepared';
import type { Parts } from '../services';

const KEY = 'settings';
const DEFAULTS: Settings = { feeSharePercent: 0 };

const selectSettings = prepared((sql) => sql.selectFrom('meta').select('value').where('key', '=', KEY));

/** What operators set in the console. */
export async function readSettings(reader: Reader): Promise<Settings> {
  const [row] = await selectSettings(reader, {});
  return row ? { ...DEFAULTS, ...(JSON.parse(row.value) as Settings) } : DEFAULTS;
}

export function helpOf({
  hotline,
  termsUrl,
  privacyUrl,
}: Settings): Omit<Settings, 'bank' | 'feeSharePercent'> {
  return { hotline, termsUrl, privacyUrl };
}

export async function changeSettings(
  { sql, lock }: Transaction,
  patch: z.output<typeof settingsPatchSchema>,
): Promise<Settings> {
  const blank = sql.insertInto('meta').values({ key: KEY, value: '{}' });
  await blank.onConflict((conflict) => conflict.doNothing()).execute();
  await lock(() => sql.selectFrom('meta').select('key').where('key', '=', KEY));
  const value = JSON.stringify(
    { ...(await readSettings(sql)), ...patch },
    (_, given: unknown) => given ?? undefined,
  );
  await sql.updateTable('meta').set({ value }).where('key', '=', KEY).execute();
  return JSON.parse(value) as Settings;
}

/** Cards need a gateway, and transfers a bank account. */
export function paymentMethodsOn({ gateway }: Pick<Parts, 'gateway'>, { bank }: Settings): PaymentMethod[] {
  const offered = { wallet: true, card: gateway, transfer: bank, cash: true };
  return PAYMENT_METHODS.filter((method) => offered[method]);
}
