import { resolve } from 'node:path';
import * as z from 'zod';

const path = z.string().transform((given) => resolve(given));

export const postgresUrlSetting = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must look like postgres://user:password@host:5432/database',
});

export const settingsSchema = z.object({
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://errand.example.com', abort: true })
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must be an address without a path')
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: path.prefault('data'),
  DATABASE_URL: postgresUrlSetting.optional(),
  CITY_OSM_FILE: z.string().optional(),
  WEB_DIR: path.optional(),
});
export type Settings = z.output<typeof settingsSchema>;

/** Reads the environment through a schema. An empty value counts as unset; no value is repeated in the error. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const given = Object.entries(process.env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  throw new Error(error.issues.map(({ path, message }) => `${[...path, message].join(' ')}.`).join(' '));
}

export function readSettings(): Settings {
  return readEnvironment(settingsSchema);
}
