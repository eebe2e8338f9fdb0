import { cardBrand, hasCardExpired } from '@errand/core';
import type { CardInput, Charge, PaymentResult } from '@errand/core';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';
import { flag, newId } from '../db/values';
import type { Change } from '../db/commit';
import { Refusal, found, invalidField } from '../http/refusal';
import { GATEWAY_TIMEOUT_MS } from '../ports/gateway';
import type { ChargeRequest } from '../ports/gateway';

export type ChargeRow = Tables['charges'];

/** Long enough that nobody asks about a charge while its own call may still be answered. */
export const IN_FLIGHT_MS = 3 * GATEWAY_TIMEOUT_MS;

interface CardToCharge extends Pick<ChargeRow, 'brand' | 'last4' | 'saveCard'> {
  card: ChargeRequest['card'];
}

async function cardToCharge({ sql, now }: Change, userId: string, card: CardInput): Promise<CardToCharge> {
  if ('number' in card) {
    if (hasCardExpired(card, now)) throw new Refusal('card_expired');
    return { card, brand: cardBrand(card.number), last4: card.number.slice(-4), saveCard: flag(card.save) };
  }
  const saved = await sql
    .selectFrom('savedCards')
    .selectAll()
    .where('id', '=', card.savedId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!saved) throw new Refusal('not_found');
  return { card: { token: saved.token }, brand: saved.brand, last4: saved.last4, saveCard: 0 };
}

/** Records a charge as pending. The gateway hears of it only after this has committed. */
export async function openCharge(
  change: Change,
  charge: Pick<ChargeRow, 'userId' | 'orderId' | 'amount'>,
  input: CardInput | undefined,
): Promise<ChargeRequest> {
  if (!input) throw invalidField('card', 'required');
  const { card, ...described } = await cardToCharge(change, charge.userId, input);
  const id = newId();
  await change.sql
    .insertInto('charges')
    .values({
      ...charge,
      ...described,
      id,
      status: 'pending',
      createdAt: change.now,
    })
    .execute();
  change.setTimer('charge', id, change.now + IN_FLIGHT_MS);
  return { key: id, amount: charge.amount, card };
}

/** What a repeated request must match. A card's number and code are never hashed. */
export function withoutCardSecrets(body: { card?: CardInput }): unknown {
  return body.card && 'number' in body.card ? { ...body, card: body.card.number.slice(-4) } : body;
}

export async function readCharge(reader: Reader, userId: string, id: string): Promise<Charge> {
  const charge = reader.selectFrom('charges').selectAll().where('id', '=', id).where('userId', '=', userId);
  const { status, error, confirmUrl } = found(await charge.executeTakeFirst());
  return { id, status, error: error ?? undefined, confirmUrl: confirmUrl ?? undefined };
}

export function resultOf({ id, status, error, confirmUrl }: Charge): PaymentResult {
  if (status === 'failed') throw new Refusal(error ?? 'payment_failed');
  return { id, status, confirmUrl };
}
