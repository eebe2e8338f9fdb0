import { sumOf } from '@errand/core';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';
import type { OrderRecord } from '../orders/record';

/** The part of the audit that holds charges, arrivals and withdrawals against the ledger. */
export async function auditPayments(
  reader: Reader,
  orders: OrderRecord[],
  ledger: Tables['ledger'][],
  same: (what: string, actual: unknown, expected: unknown) => void,
) {
  const on = (account: string) => ledger.filter((line) => line.account === account);
  const arrivals = await reader.selectFrom('arrivals').selectAll().execute();
  const withdrawals = await reader.selectFrom('withdrawals').selectAll().execute();
  const fromBank = arrivals.filter(({ source }) => source === 'bank');

  same(
    'unmatched money',
    sumOf(on('unmatched')),
    sumOf(arrivals.filter(({ status }) => status === 'unmatched')),
  );
  same(
    'money into the bank',
    0 - sumOf(on('bank').filter(({ cause }) => cause === 'topup' || cause === 'unmatched')),
    sumOf(fromBank),
  );
  same(
    'transfers into wallets',
    sumOf(on('wallet').filter(({ cause, method }) => cause === 'topup' && method === 'transfer')),
    sumOf(fromBank.filter(({ status }) => status === 'matched')),
  );
  same(
    'withdrawals that wait',
    sumOf(on('withdrawal')),
    sumOf(withdrawals.filter(({ status }) => status === 'waiting')),
  );

  const pending = await reader.selectFrom('charges').selectAll().where('status', '=', 'pending').execute();
  const timers = await reader.selectFrom('timers').select('key').where('kind', '=', 'charge').execute();
  same(
    'pending payments of orders',
    orders.flatMap(({ pendingPayment }) => pendingPayment?.id ?? []).sort(),
    pending.flatMap(({ id, orderId }) => (orderId ? id : [])).sort(),
  );
  for (const { id } of pending)
    same(
      `charge ${id} has its timer`,
      timers.some(({ key }) => key === id),
      true,
    );
}
