import { cityDayStart, cityWeekStart, sumOf } from '@errand/core';
import type { CourierAccount, CourierBalance, CourierEntry, Page, PageQuery } from '@errand/core';
import type { Change } from '../db/commit';
import type { Reader } from '../db/database';
import { newestFirst } from '../db/paging';
import type { Cause } from '../db/tables';
import { isoTime } from '../db/values';
import { Refusal } from '../http/refusal';
import { holdUser, readUser } from '../people/users';
import type { Parts } from '../services';
import { balanceOf, linesOf } from './balances';
import { TILL, courierAccount, moving, post } from './postings';

type Part = keyof CourierAccount['unsettled'];

const ENTRIES: Partial<Record<Cause, { kind: CourierEntry['kind']; part: Part }>> = {
  payment: { kind: 'cash_taken', part: 'cash' },
  collection: { kind: 'collection_kept', part: 'cash' },
  collection_handed: { kind: 'collection_handed', part: 'cash' },
  goods_paid: { kind: 'goods_paid', part: 'goods' },
  goods_returned: { kind: 'goods_returned', part: 'goods' },
  earned: { kind: 'fee_earned', part: 'earned' },
  tip: { kind: 'tip', part: 'earned' },
};

function entryFor(cause: Cause): NonNullable<(typeof ENTRIES)[Cause]> {
  return ENTRIES[cause] ?? { kind: 'adjustment', part: 'adjusted' };
}

/** The API counts what a courier owes as positive, and the ledger what they are owed. */
function owed(amount: number): number {
  return 0 - amount;
}

type Earnings = Pick<CourierAccount, 'earnedToday' | 'earnedThisWeek'>;

async function earnings(reader: Reader, courierId: string, now: number): Promise<Earnings> {
  const week = await linesOf(reader, courierAccount(courierId))
    .select(['cause', 'amount', 'at'])
    .where('cause', 'in', ['earned', 'tip'])
    .where('at', '>=', cityWeekStart(now))
    .execute();
  const total = (lines: typeof week): Earnings['earnedToday'] => ({
    amount: sumOf(lines),
    jobs: lines.filter(({ cause }) => cause === 'earned').length,
  });
  const today = cityDayStart(now);
  return { earnedToday: total(week.filter(({ at }) => at >= today)), earnedThisWeek: total(week) };
}

export async function readCourierAccount(
  { db: { read }, clock }: Pick<Parts, 'db' | 'clock'>,
  courierId: string,
  query: PageQuery,
): Promise<CourierAccount> {
  const { name } = await readUser(read, courierId);
  const lines = linesOf(read, courierAccount(courierId));
  const settlements = await lines
    .select(['id', 'amount', 'at'])
    .where('cause', '=', 'courier_settled')
    .orderBy('id')
    .execute();
  const last = settlements.at(-1);
  const since = await lines
    .select((eb) => ['cause', eb.fn.sum<number>('amount').as('amount')])
    .where('id', '>', last?.id ?? '')
    .groupBy('cause')
    .execute();
  const part = (wanted: Part): number =>
    owed(sumOf(since.filter(({ cause }) => entryFor(cause).part === wanted)));
  const net = owed(await balanceOf(read, courierAccount(courierId)));
  const [cash, goods, earned] = [part('cash'), part('goods'), part('earned')];

  const entries = lines.selectAll().where('cause', '!=', 'courier_settled');
  const page = await newestFirst(entries, query, ({ id, orderId, cause, amount, note, at }): CourierEntry => {
    const settlement = settlements.find((later) => later.id > id);
    return {
      id,
      orderId: orderId ?? undefined,
      kind: entryFor(cause).kind,
      amount: owed(amount),
      reason: note ?? undefined,
      at: isoTime(at),
      settledAt: settlement && isoTime(settlement.at),
    };
  });
  return {
    name,
    net,
    unsettled: { cash, goods, earned, adjusted: net - cash - goods - earned },
    ...(await earnings(read, courierId, clock.now())),
    lastSettlement: last && { net: last.amount, at: isoTime(last.at) },
    ...page,
  };
}

/** Everyone with a line since their last settlement, whether or not they are still a courier. */
export function courierBalances(reader: Reader, query: PageQuery): Promise<Page<CourierBalance>> {
  const owing = reader
    .selectFrom('ledger')
    .select((eb) => {
      const courier = eb.selectFrom('users').whereRef('users.id', '=', 'ownerId');
      const balance = eb.fn.sum<number>('amount').as('balance');
      return [
        'ownerId as id',
        balance,
        courier.select('name').as('name'),
        courier.select('phone').as('phone'),
      ];
    })
    .where('account', '=', 'courier')
    .groupBy('ownerId')
    .having((eb) =>
      eb.or([
        eb(eb.fn.sum('amount'), '!=', 0),
        eb(
          eb.fn.max('id'),
          '>',
          eb.fn.max(eb.case().when('cause', '=', 'courier_settled').then(eb.ref('id')).else('').end()),
        ),
      ]),
    );
  return newestFirst(
    owing,
    query,
    ({ id, name, phone, balance }) => ({
      courierId: id,
      name: name ?? '',
      phone: phone ?? undefined,
      net: owed(balance),
    }),
    'ownerId',
  );
}

/** Refuses if the account has moved since the operator saw it, so that no entry is settled unseen. */
export async function settleCourier(
  change: Change,
  courierId: string,
  seenNet: number,
  byUserId: string,
): Promise<void> {
  await holdUser(change, courierId);
  await readUser(change.sql, courierId);
  const account = courierAccount(courierId);
  const net = owed(await balanceOf(change.sql, account));
  if (net !== seenNet) throw new Refusal('wrong_amount', { amount: net });
  await post(change, { cause: 'courier_settled', byUserId, lines: moving(net, TILL, account) });
}
