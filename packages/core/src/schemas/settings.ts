import * as z from 'zod';
import { fault } from '../wording/inputFaults';
import { percentField } from './catalogue';
import { readOr, requiredTextField, textField } from './fields';

function codeField(name: 'bank_bin' | 'bank_account', shape: RegExp): z.ZodType<string, string> {
  const read = (typed: string): string | undefined =>
    shape.exec(typed.replace(/[\s.-]/g, '').toUpperCase())?.[0];
  return z.string().max(40).transform(readOr(name, read));
}

export const bankAccountSchema = z.object({
  bankBin: codeField('bank_bin', /^\d{6}$/),
  account: codeField('bank_account', /^[\dA-Z]{1,19}$/),
  name: requiredTextField(80).describe("The account holder's."),
});

const webAddressField = z.url({ protocol: /^https?$/, ...fault('web_address') }).max(500);

export const helpSchema = z.object({
  hotline: z.string().optional(),
  termsUrl: z.string().optional(),
  privacyUrl: z.string().optional(),
});

export const settingsSchema = helpSchema.extend({
  bank: z.object({ bankBin: z.string(), account: z.string(), name: z.string() }).optional(),
  feeSharePercent: z.number().describe("Errand's share of fees."),
});
export type Settings = z.output<typeof settingsSchema>;

/** Null clears a setting. */
export const settingsPatchSchema = z.object({
  bank: bankAccountSchema.nullish(),
  feeSharePercent: percentField.optional(),
  hotline: textField(30)
    .regex(/^\+?[\d ().-]{3,}$/, fault('invalid'))
    .nullish(),
  termsUrl: webAddressField.nullish(),
  privacyUrl: webAddressField.nullish(),
});
export type SettingsPatch = z.input<typeof settingsPatchSchema>;
