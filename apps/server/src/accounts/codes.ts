import { randomInt } from 'node:crypto';
import { TIMINGS } from '@errand/core';
import type { Lang } from '@errand/core';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import { Refusal } from '../http/refusal';
import { hasSignature, sign } from '../secrets';
import type { Services } from '../services';
import { allowAttempt } from './attempts';
import { codeMessage } from './codeMessage';
import type { Account } from '../people/users';

const GUESSES_PER_CODE = 5;
const SENDS_PER_ACCOUNT = { most: 10, perMs: TIMINGS.dayMs };
// A mobile carrier puts many people behind one address.
const SENDS_PER_ADDRESS = { most: 100, perMs: 60 * 60_000 };

/** False when the last code is younger than `waitMs`. */
async function storeCode(
  change: Change,
  account: Account,
  codeHash: string,
  waitMs: number,
): Promise<boolean> {
  const fresh = { codeHash, guesses: 0, sentAt: change.now };
  const stored = await change.sql
    .insertInto('signInCodes')
    .values({ account: account.value, ...fresh })
    .onConflict((conflict) =>
      conflict
        .column('account')
        .doUpdateSet(fresh)
        .where('signInCodes.sentAt', '<=', waitMs ? change.now - waitMs : Number.MAX_SAFE_INTEGER),
    )
    .returning('account')
    .executeTakeFirst();
  return stored !== undefined;
}

export async function issueCode(
  services: Services,
  account: Account,
  lang: Lang,
  address: string,
): Promise<void> {
  const { codes, secret, senders } = services;
  if (codes.kind === 'any') return;
  const code = codes.kind === 'fixed' ? codes.code : String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = sign(secret, `code ${account.value} ${code}`);
  if (codes.kind === 'fixed') {
    await commit(services, (change) => storeCode(change, account, codeHash, 0));
    return;
  }

  const send = senders[account.method];
  if (!send) throw new Refusal('sign_in_method_off');
  await commit(services, async (change) => {
    if (!(await storeCode(change, account, codeHash, TIMINGS.codeResendMs)))
      throw new Refusal('resend_too_soon');
    if (!(await allowAttempt(change, `codes to ${account.value}`, SENDS_PER_ACCOUNT)))
      throw new Refusal('too_many_codes');
    if (!(await allowAttempt(change, `codes from ${address}`, SENDS_PER_ADDRESS)))
      throw new Refusal('rate_limited');
  });
  await send(codeMessage(account.value, code, lang)).catch(async (error: unknown) => {
    services.reportError(error, 'sending a sign-in code');
    // A code that never left must not make the person wait for the next. It still counts towards the day's.
    await commit(services, ({ sql }) =>
      sql
        .deleteFrom('signInCodes')
        .where('account', '=', account.value)
        .where('codeHash', '=', codeHash)
        .execute(),
    );
    throw new Refusal('code_not_sent');
  });
}

/** Spends the code. A refusal is returned, not thrown, so that the wrong guess is committed. */
export async function spendCode(
  { codes, secret }: Services,
  { sql, now }: Change,
  account: Account,
  code: string,
): Promise<Refusal | undefined> {
  if (codes.kind === 'any') return undefined;
  const stored = sql.updateTable('signInCodes').where('account', '=', account.value);
  const live = await stored
    .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
    .where('guesses', '<', GUESSES_PER_CODE)
    .where('sentAt', '>', now - TIMINGS.codeMs)
    .returning('codeHash')
    .executeTakeFirst();
  if (!live?.codeHash) return new Refusal('code_expired');
  if (!hasSignature(secret, `code ${account.value} ${code}`, live.codeHash)) return new Refusal('wrong_code');
  await stored.set({ codeHash: null }).execute();
  return undefined;
}
