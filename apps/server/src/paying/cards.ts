import { LIMITS, cardBrand, hasCardExpired } from '@errand/core';
import type { CardInput } from '@errand/core';
import type { Change } from '../db/commit';
import type { Reader } from '../db/database';
import { flag, newId } from '../db/values';
import { Refusal, invalidField } from '../http/refusal';
import { GATEWAY_TIMEOUT_MS } from '../ports/gateway';
import type { CardGateway, ChargeRequest } from '../ports/gateway';
import { addCharge } from './charges';
import type { Bill, ChargeRow } from './charges';

/** Long enough that nobody voids a charge while its own call may still be answered. */
export const IN_FLIGHT_MS = GATEWAY_TIMEOUT_MS + 10_000;

type CardToCharge = Partial<Pick<ChargeRow, 'brand' | 'last4' | 'saveCard'>> & Pick<ChargeRequest, 'card'>;

async function cardToCharge(
  { sql, now }: Change,
  { takes }: CardGateway,
  userId: string,
  card: CardInput | undefined,
): Promise<CardToCharge> {
  if (!card) {
    if (!takes.includes('page')) throw invalidField('card', 'required');
    return {};
  }
  if ('number' in card) {
    if (!takes.includes('card')) throw new Refusal('payment_method_off');
    if (hasCardExpired(card, now)) throw new Refusal('card_expired');
    return { card, brand: cardBrand(card.number), last4: card.number.slice(-4), saveCard: flag(card.save) };
  }
  const saved = await sql
    .selectFrom('savedCards')
    .selectAll()
    .where('id', '=', card.savedId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!saved) throw new Refusal('not_found', { savedId: card.savedId });
  return { card: { token: saved.token }, brand: saved.brand, last4: saved.last4 };
}

/** The same card again, or the gateway's page again, is a repeat and no other way to pay. */
export async function isChargeOn(
  reader: Reader,
  charge: ChargeRow,
  card: CardInput | undefined,
): Promise<boolean> {
  if (!card || 'number' in card) return charge.last4 === (card?.number.slice(-4) ?? '');
  const saved = reader
    .selectFrom('savedCards')
    .select('last4')
    .where('id', '=', card.savedId)
    .where('userId', '=', charge.userId);
  return charge.last4 === (await saved.executeTakeFirst())?.last4;
}

export interface OpenedCardCharge extends Pick<ChargeRequest, 'card'> {
  charge: ChargeRow;
}

/** Records a charge as pending. The gateway hears of it only after this has committed. */
export async function openCardCharge(
  change: Change,
  gateway: CardGateway | undefined,
  bill: Bill,
  input: CardInput | undefined,
): Promise<OpenedCardCharge> {
  if (!gateway) throw new Refusal('payment_method_off');
  const { card, ...described } = await cardToCharge(change, gateway, bill.userId, input);
  const charge = await addCharge(change, { ...bill, ...described });
  change.setTimer('charge', charge.id, change.now + IN_FLIGHT_MS);
  return { charge, card };
}

export async function saveCard(
  { sql }: Change,
  { userId, brand, last4 }: ChargeRow,
  token: string,
): Promise<void> {
  await sql
    .insertInto('savedCards')
    .values({ id: newId(), userId, token, brand, last4 })
    .onConflict((conflict) => conflict.columns(['userId', 'brand', 'last4']).doUpdateSet({ token }))
    .execute();
  const mine = sql.selectFrom('savedCards').select('id').where('userId', '=', userId);
  await sql
    .deleteFrom('savedCards')
    .where('userId', '=', userId)
    .where('id', 'not in', mine.orderBy('id', 'desc').limit(LIMITS.savedCards))
    .execute();
}
