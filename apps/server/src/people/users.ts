import { foldText } from '@errand/core';
import type { Lang, RolePatch, User } from '@errand/core';
import type { OperandValueExpression } from 'kysely';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { isoTime, newId, optionalIsoTime } from '../db/values';
import type { Change } from '../db/commit';
import { Refusal, found } from '../http/refusal';
import type { SignInMethod } from '../ports/codePolicy';

export type UserRow = Tables['users'];

/** What a person signs in with: a number in E.164, or an e-mail address in lower case. */
export interface Account {
  method: SignInMethod;
  value: string;
}

export function accountOf({ phone, email = '' }: { phone?: string; email?: string }): Account {
  return phone ? { method: 'phone', value: phone } : { method: 'email', value: email };
}

export function presentUser(row: UserRow): User {
  return {
    id: row.id,
    role: row.role,
    name: row.name,
    phone: row.phone ?? undefined,
    email: row.email ?? undefined,
    contactPhone: row.contactPhone ?? undefined,
    lang: row.lang,
    notices: row.notices === 1,
    vehicle: row.vehicle ?? undefined,
    courierAppliedAt: optionalIsoTime(row.courierAppliedAt),
    courierDeclinedAt: optionalIsoTime(row.courierDeclinedAt),
    createdAt: isoTime(row.createdAt),
  };
}

export function phoneToCall(user: UserRow): string | undefined {
  return user.contactPhone ?? user.phone ?? undefined;
}

const selectUser = prepared((sql, { id }: { id: string }) =>
  sql.selectFrom('users').selectAll().where('id', '=', id),
);

export async function readUser(reader: Reader, id: string): Promise<UserRow> {
  const [user] = await selectUser(reader, { id });
  return found(user);
}

/** Takes the lock that guards a user's orders, charges and wallet. `id` may be a subquery. */
export function holdUser(
  { sql, lock }: Change,
  id: OperandValueExpression<Tables, 'users', 'id'>,
): Promise<void> {
  return lock(() => sql.selectFrom('users').select('id').where('id', '=', id));
}

/** Holds and reads a user whose account has not been deleted. */
export async function lockUser(change: Change, id: string): Promise<UserRow> {
  await holdUser(change, id);
  const user = await readUser(change.sql, id);
  if (user.deletedAt !== null) throw new Refusal('not_found');
  return user;
}

export async function updateUser({ sql }: Change, id: string, patch: Partial<UserRow>): Promise<UserRow> {
  const update = sql
    .updateTable('users')
    .set({ ...patch, id, foldedName: patch.name && foldText(patch.name) });
  return found(
    await update.where('id', '=', id).where('deletedAt', 'is', null).returningAll().executeTakeFirst(),
  );
}

/** A new account is always a customer. */
export async function findOrAddUser({ sql, now }: Change, account: Account, lang: Lang): Promise<UserRow> {
  await sql
    .insertInto('users')
    .values({
      id: newId(),
      role: 'customer',
      name: '',
      foldedName: '',
      [account.method]: account.value,
      lang,
      notices: 1,
      balance: 0,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return sql
    .selectFrom('users')
    .selectAll()
    .where(account.method, '=', account.value)
    .executeTakeFirstOrThrow();
}

export async function refuseIfLastOperator({ sql }: Change, user: UserRow): Promise<void> {
  if (user.role !== 'operator') return;
  const other = sql
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'operator')
    .where('id', '!=', user.id);
  if (!(await other.executeTakeFirst())) throw new Refusal('last_operator');
}

export async function setRole(change: Change, id: string, { role, vehicle }: RolePatch): Promise<UserRow> {
  const user = await lockUser(change, id);
  if (role !== 'operator') await refuseIfLastOperator(change, user);
  if (role === 'courier') {
    await change.sql
      .insertInto('couriers')
      .values({ userId: id, online: 0, heardAt: 0, heading: 0, reported: 0, stars: 0, reviews: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    const courier = await change.sql
      .deleteFrom('couriers')
      .where('userId', '=', id)
      .returning('jobId')
      .executeTakeFirst();
    if (courier?.jobId) throw new Refusal('courier_busy');
  }
  const declined = role === user.role && user.courierAppliedAt !== null;
  change.notify(id, { kind: declined ? 'application_declined' : 'role' });
  return updateUser(change, id, {
    role,
    vehicle,
    courierAppliedAt: null,
    courierDeclinedAt: declined ? change.now : null,
  });
}

export async function operatorIds(reader: Reader): Promise<string[]> {
  const operators = await reader.selectFrom('users').select('id').where('role', '=', 'operator').execute();
  return operators.map(({ id }) => id);
}
