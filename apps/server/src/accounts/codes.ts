import { randomInt } from 'node:crypto';
import { TIMINGS } from '@errand/core';
import type { Lang } from '@errand/core';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import { Refusal } from '../http/refusal';
import { sendMessage } from '../people/messages';
import type { Account } from '../people/users';
import { SMS_SIGN_UPS_PER_HOUR } from '../ports/codePolicy';
import { digest, hasSignature, sign } from '../secrets';
import type { Services } from '../services';
import { countAttempt, uncountAttempt } from './attempts';
import type { Allowance } from './attempts';

const GUESSES_PER_CODE = 5;
const HOUR_MS = 60 * 60_000;

function storeCode(services: Services, account: Account, code: string): Promise<unknown> {
  return commit(services, ({ sql, now }) => {
    const fresh = {
      codeHash: sign(services.secret, `code ${account.value} ${code}`),
      guesses: 0,
      sentAt: now,
    };
    return sql
      .insertInto('signInCodes')
      .values({ account: account.value, ...fresh })
      .onConflict((conflict) => conflict.column('account').doUpdateSet(fresh))
      .execute();
  });
}

async function allowancesFor(
  { db }: Services,
  { method, value }: Account,
  network: string,
  signUpsPerHour: number,
): Promise<Allowance[]> {
  const allowances: Allowance[] = [
    { key: `last code to ${value}`, most: 1, perMs: TIMINGS.codeResendMs, refusal: 'resend_too_soon' },
    { key: `codes to ${value}`, most: 10, perMs: TIMINGS.dayMs, refusal: 'too_many_codes' },
    // A mobile carrier puts many people behind one address.
    { key: `codes from ${network}`, most: 500, perMs: HOUR_MS, refusal: 'rate_limited' },
  ];
  const known = db.read.selectFrom('users').select('id').where('phone', '=', value);
  if (method !== 'phone' || (await known.executeTakeFirst())) return allowances;
  // Addresses and numbers are plentiful, so only this bounds the bill. It never locks out those who have an account.
  return [
    ...allowances,
    { key: 'codes to new numbers', most: signUpsPerHour, perMs: HOUR_MS, refusal: 'rate_limited' },
  ];
}

export async function issueCode(
  services: Services,
  account: Account,
  lang: Lang,
  network: string,
): Promise<void> {
  const { codes, senders } = services;
  if (codes.kind === 'any') return;
  if (codes.kind === 'fixed') return void (await storeCode(services, account, codes.code));
  if (!senders[account.method]) throw new Refusal('sign_in_method_off');

  const signUpsPerHour = codes.smsSignUpsPerHour ?? SMS_SIGN_UPS_PER_HOUR;
  const allowances = await allowancesFor(services, account, network, signUpsPerHour);
  const apply = (change: typeof countAttempt): Promise<void> =>
    commit(services, async (transaction) => {
      for (const allowance of allowances) await change(transaction, allowance);
    });
  await apply(countAttempt);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await sendMessage(services, { ...account, lang }, { kind: 'code', code });
  } catch (error) {
    services.reportError(error, 'sending a sign-in code');
    await apply(uncountAttempt);
    throw new Refusal('code_not_sent');
  }
  // Only now: an unsent code is not counted, so if it could be guessed at, an outage would give endless guesses.
  await storeCode(services, account, code);
}

/**
 * Spends the code. A repeat under the same `retryKey` succeeds again, since only the device whose reply was lost knows
 * that key. A refusal is returned, not thrown, so that the wrong guess is committed.
 */
export async function spendCode(
  { codes, secret }: Services,
  { sql, now }: Change,
  account: Account,
  code: string,
  retryKey: string | undefined,
): Promise<Refusal | undefined> {
  if (codes.kind === 'any') return undefined;
  const stored = sql.updateTable('signInCodes').where('account', '=', account.value);
  const live = await stored
    .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
    .where('guesses', '<', GUESSES_PER_CODE)
    .where('sentAt', '>', now - TIMINGS.codeMs)
    .returning('codeHash')
    .executeTakeFirst();
  const [signature, spentBy] = live?.codeHash?.split(' ') ?? [];
  const spender = retryKey && digest(retryKey);
  if (!signature || (spentBy && spentBy !== spender)) return new Refusal('code_expired');
  if (!hasSignature(secret, `code ${account.value} ${code}`, signature)) return new Refusal('wrong_code');
  await stored.set({ codeHash: spender ? `${signature} ${spender}` : null, guesses: 0 }).execute();
  return undefined;
}
