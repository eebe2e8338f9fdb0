// The one list of what waits for an operator.
import type { Need, OperatorDay } from '@errand/core';
import { sql } from 'kysely';
import { flagsOf, settlementOf } from '../orders/standing';
import { mapReadable } from '../orders/store';
import type { Services } from '../services';

/** Of each source. As these are dealt with, the next ones appear. */
const SHOWN = 20;
const limit = SHOWN + 1;

async function ofKind(kind: Need['kind'], rows: Promise<Omit<Need, 'kind'>[]>): Promise<Need[]> {
  return (await rows).map((row) => ({ kind, ...row }));
}

async function flaggedOrders(services: Services): Promise<Need[]> {
  const rows = services.db.read
    .selectFrom('orders')
    .select(['id', 'record'])
    .where('flagged', '=', sql.lit(1));
  return mapReadable(services, await rows.orderBy('id', 'desc').limit(limit).execute(), (order) => ({
    kind: flagsOf(order)[0] ?? 'report',
    id: order.id,
    name: order.customer?.name ?? '',
  }));
}

async function collectedCash(services: Services): Promise<Need[]> {
  const rows = services.db.read
    .selectFrom('orders')
    .select(['id', 'record'])
    .where('settlementStatus', 'in', ['disputed', 'held'])
    .orderBy('settlementStatus')
    .orderBy('id');
  return mapReadable(services, await rows.limit(limit).execute(), (order) => ({
    kind: 'collected',
    id: order.id,
    name: order.customer?.name ?? '',
    amount: settlementOf(order)?.left,
  }));
}

async function goodsOut(services: Services): Promise<Need[]> {
  const rows = services.db.read
    .selectFrom('orders')
    .select(['id', 'record'])
    .where('goodsOut', '=', sql.lit(1))
    .orderBy('courierId');
  return mapReadable(services, await rows.limit(limit).execute(), (order) => ({
    kind: 'goods_out',
    id: order.id,
    name: order.courier?.name ?? '',
  }));
}

export async function listNeeds(services: Services): Promise<Pick<OperatorDay, 'needs' | 'moreNeeds'>> {
  const { read } = services.db;
  const expected = read
    .selectFrom('charges')
    .innerJoin('users', 'users.id', 'userId')
    .select((eb) => ['charges.id', 'name', eb('amount', '-', eb.ref('received')).as('amount')])
    .where('expiresAt', '>', services.clock.now())
    .where('status', '=', 'pending')
    .orderBy('expiresAt');
  const unmatched = read
    .selectFrom('arrivals')
    .select(['id', 'memo as name', 'amount'])
    .where('status', '=', 'unmatched')
    .orderBy('id');
  const withdrawals = read
    .selectFrom('withdrawals')
    .innerJoin('users', 'users.id', 'userId')
    .select(['withdrawals.id', 'users.name', 'amount'])
    .where('status', '=', 'waiting')
    .orderBy('withdrawals.id');
  const users = read.selectFrom('users');
  const applicants = users.select(['id', 'name']).where('courierAppliedAt', 'is not', null).orderBy('id');
  const deleted = read
    .selectFrom('ledger')
    .select((eb) => ['ownerId as id', sql.lit('').as('name'), eb.fn.sum<number>('amount').as('amount')])
    .where('account', 'in', ['wallet', 'courier'])
    .where('ownerId', 'in', users.select('users.id').where('deletedAt', 'is not', null))
    .groupBy(['account', 'ownerId'])
    .having((eb) => eb.fn.sum('amount'), '!=', sql.lit(0));

  const sources = await Promise.all([
    flaggedOrders(services),
    ofKind('transfer_expected', expected.limit(limit).execute()),
    ofKind('transfer_unmatched', unmatched.limit(limit).execute()),
    ofKind('withdrawal', withdrawals.limit(limit).execute()),
    collectedCash(services),
    goodsOut(services),
    ofKind('applicant', applicants.limit(limit).execute()),
    ofKind('deleted_account', deleted.limit(limit).execute()),
  ]);
  return {
    needs: sources.flatMap((needs) => needs.slice(0, SHOWN)),
    moreNeeds: sources.some((needs) => needs.length > SHOWN),
  };
}
