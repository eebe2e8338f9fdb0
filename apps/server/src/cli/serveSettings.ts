import { CARD_ENTRIES } from '@errand/core';
import * as z from 'zod';
import { isLoopback } from '../http/outbound';
import { settingsSchema } from './settings';

const endpointUrl = z
  .url({ protocol: /^https?$/, error: 'must look like https://service.example.com/path', abort: true })
  .refine(
    (url) => new URL(url).protocol === 'https:' || isLoopback(new URL(url)),
    'must use https, except on loopback',
  )
  .refine((url) => !new URL(url).username && !new URL(url).password, 'must not hold a user name or password');

const secret = z.string().regex(/^[ -~]+$/, 'must be printable ASCII');

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const shape = settingsSchema.extend({
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine(
      (proxies) => proxies.every((entry) => proxy.safeParse(entry).success && !entry.endsWith('/0')),
      "must list the proxies' addresses, such as loopback or 10.0.0.0/24",
    )
    .default(['loopback']),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must look like smtps://user:password@mail.example.com',
    })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^(.*<)?[^\s<>@]+@[^\s<>@]+>?$/, 'must look like Errand <codes@example.com>')
    .optional(),
  SMS_URL: endpointUrl.optional(),
  SMS_SECRET: secret.optional(),
  SMS_TEXTS_FILE: z.string().optional(),
  SMS_SIGN_UPS_PER_HOUR: z.coerce.number('must be a whole number').int().min(0).optional(),
  GATEWAY_URL: endpointUrl.optional(),
  GATEWAY_SECRET: secret.optional(),
  GATEWAY_TAKES: z
    .string()
    .transform((list) => list.toLowerCase().split(/\s*,\s*/))
    .pipe(z.array(z.enum(CARD_ENTRIES, 'must be card, page or card,page')))
    .optional(),
  BANK_SECRET: secret.optional(),
});
export type ServeSettings = z.output<typeof shape>;

const NEEDS: [given: keyof ServeSettings, needed: keyof ServeSettings][] = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['MAIL_FROM', 'SMTP_URL'],
  ['SMS_SECRET', 'SMS_URL'],
  ['GATEWAY_URL', 'GATEWAY_SECRET'],
  ['GATEWAY_SECRET', 'GATEWAY_URL'],
  ['GATEWAY_TAKES', 'GATEWAY_URL'],
];

function whatIsMissing(settings: ServeSettings): string[] {
  const lacks = (name: keyof ServeSettings): boolean => settings[name] === undefined;
  return [
    ...(lacks('PUBLIC_URL') ? ['PUBLIC_URL is missing: the address that people open'] : []),
    ...(lacks('SMTP_URL') && lacks('SMS_URL')
      ? ['SMTP_URL or SMS_URL is missing: one of them sends sign-in codes']
      : []),
    ...NEEDS.flatMap(([given, needed]) =>
      !lacks(given) && lacks(needed) ? [`${needed} is missing: ${given} needs it`] : [],
    ),
  ];
}

export const serveSettingsSchema = shape.superRefine(
  (settings, context) => whatIsMissing(settings).forEach((message) => context.addIssue(message)),
  // Also when a value is wrong, so that one start names everything.
  { when: () => true },
);
