import { readFile } from 'node:fs/promises';
import { LANGS } from '@errand/core';
import * as z from 'zod';
import { BLANK, MESSAGE_TEXTS } from '../ports/messageTexts';
import type { MessageKind, SmsTexts } from '../ports/messageTexts';
import { failWith } from './failure';

/** Without it a message is of no use. A customer can open the app, so her links may be left out. */
const NEEDED: Partial<Record<MessageKind, string>> = {
  code: '{code}',
  shop_new: '{link}',
  receiver_link: '{link}',
};

function textSchema(kind: MessageKind): z.ZodType<string> {
  const known: string[] = MESSAGE_TEXTS[kind].en[1].match(BLANK) ?? [];
  const needed = NEEDED[kind] ?? '';
  return z
    .string()
    .refine((text) => text.includes(needed), `must hold ${needed}`)
    .refine(
      (text) => (text.match(BLANK) ?? []).every((blank) => known.includes(blank)),
      `may hold only ${known.join(', ')}`,
    );
}

const fileSchema = z.strictObject(
  Object.fromEntries(
    (Object.keys(MESSAGE_TEXTS) as MessageKind[]).map((kind) => [
      kind,
      z.partialRecord(z.enum(LANGS), textSchema(kind)).optional(),
    ]),
  ),
);

export async function readSmsTexts(path: string): Promise<SmsTexts> {
  const given = await readFile(path, 'utf8')
    // Trimming also removes a byte-order mark.
    .then((text): unknown => JSON.parse(text.trim()))
    .catch(failWith('Cannot read SMS_TEXTS_FILE'));
  const { data, error } = fileSchema.safeParse(given);
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`.trim());
  throw new Error(`SMS_TEXTS_FILE: ${faults.join(' ')}`);
}
